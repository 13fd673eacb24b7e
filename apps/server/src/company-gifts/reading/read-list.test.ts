import { strToU8, unzipSync, zipSync } from 'fflate';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import { describe, expect, test } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { readList } from './read-list';

const HEADER = '이름,휴대폰 번호,금액,메시지';
const CLEAN = `${HEADER}\n홍길동,010-2345-6789,50000,새해 복 많이 받으세요\n김똠방,010-3456-7890,30000,\n`;
const PEOPLE = [
  {
    name: '홍길동',
    phone: '01023456789',
    amount: 50_000,
    message: '새해 복 많이 받으세요',
    problem: null,
  },
  { name: '김똠방', phone: '01034567890', amount: 30_000, message: '', problem: null },
];
const CELLS = [
  ['이름', '휴대폰 번호', '금액', '메시지'],
  ['홍길동', 1023456789, 50_000, '새해 복 많이 받으세요'],
  ['김똠방', '010-3456-7890', '30,000원', null],
];

const read = async (file) => (await readList(Buffer.from(file))).recipients;
const workbook = (sheets) =>
  writeExcelFile(Object.entries(sheets).map(([sheet, data]) => ({ sheet, data }))).toBuffer();
const refusalOf = (file) => readList(Buffer.from(file)).catch((error) => error);

describe('a list reads the same as a clean one', () => {
  test.each([
    ['clean', CLEAN],
    ['in CP949', iconv.encode(CLEAN, 'cp949')],
    ['in UTF-8 with a byte order mark', `\uFEFF${CLEAN}`],
    ["as Excel's Unicode text", iconv.encode(CLEAN.replaceAll(',', '\t'), 'utf16')],
    ['with decomposed Hangul', CLEAN.normalize('NFD')],
    ['with mixed line ends', CLEAN.replace('\n', '\r\n').replace(/\n$/, '\r')],
    ['with semicolons', CLEAN.replaceAll(',', ';').replace('50000', '50,000원')],
    [
      'with tabs',
      CLEAN.replaceAll(',', '\t').replace('50000', '50,000').replace('30000', '30,000'),
    ],
    ['under a title', `2027년 설 선물, 본사,,\n\n(단위: 원)\n${CLEAN}`],
    ['with empty rows and a total', `${CLEAN.replaceAll('\n', '\n,,,\n\n')}합계,,80000,`],
    ['with the header printed again', CLEAN.replace('김', `${HEADER}\n김`)],
    ['with quoted amounts', CLEAN.replace('50000', '"50,000원"').replace('30000', '3만원')],
    ['without leading zeros', CLEAN.replace('010-2345-6789', '1023456789')],
    ['with numbers kept as text', CLEAN.replace('010-2345-6789', '="01023456789"')],
    ['with English headers', CLEAN.replace(HEADER, 'Full Name,Phone_Number,AMOUNT (KRW),Message')],
    [
      'with other columns, in another order',
      '순번,지급액(원),성 명,부서,연락처,메세지\n1,50000,홍길동,총무,01023456789,새해 복 많이 받으세요\n2,30000,김똠방,영업,+82 10 3456 7890\n3,,,,,',
    ],
  ])('%s', async (_, file) => {
    expect(await read(file)).toMatchObject(PEOPLE);
  });

  test('as XLSX, behind a cover sheet and under a title', async () => {
    const file = await workbook({ 안내: [['읽어 주세요']], 명단: [['설 선물'], [], ...CELLS] });
    expect(await read(file)).toMatchObject(
      PEOPLE.map((person, at) => ({ ...person, row: at + 4 })),
    );
  });

  test.each(['홍길동', '이준', '김똠방', '최민서', '정하윤', '남궁옥순'])(
    'when %s is the only Korean in a CP949 or UTF-8 file',
    async (name) => {
      for (const encoding of ['cp949', 'utf8']) {
        const file = iconv.encode(`name,phone,amount\r\n${name},01023456789,1000\r\n`, encoding);
        expect(await read(file)).toMatchObject([{ name, problem: null }]);
      }
    },
  );

  test('with any three syllables as its one name', async () => {
    const syllable = fc.integer({ min: 0xac00, max: 0xd7a3 }).map(String.fromCharCode);
    const lists = fc.record({
      name: fc.string({ unit: syllable, minLength: 3, maxLength: 3 }),
      header: fc.constantFrom('name,phone,amount', '이름,휴대폰,금액'),
      encoding: fc.constantFrom('cp949', 'utf8', 'utf16'),
    });
    await fc.assert(
      fc.asyncProperty(lists, async ({ name, header, encoding }) => {
        const file = iconv.encode(`${header}\r\n${name},01023456789,1000\r\n`, encoding);
        expect(await read(file)).toMatchObject([{ name, problem: null }]);
      }),
      { seed: 1, numRuns: 300 },
    );
  });

  test.each(['cp949', 'utf8'])(
    'in %s, when it is too long to be judged whole',
    async (encoding) => {
      for (const title of ['', '1', '12']) {
        const text = `${title}\n${HEADER}\n${`홍길동,,1000,${'복'.repeat(100)}\n`.repeat(1000)}`;
        expect((await read(iconv.encode(text, encoding))).at(-1).name).toBe('홍길동');
      }
    },
  );
});

test('a CP949 name that is also valid UTF-8 is marked, when nothing else tells the two apart', async () => {
  const list = (header) => iconv.encode(`${header}\n탁철,01023456789,1000`, 'cp949');
  expect(await read(list('name,phone,amount'))).toMatchObject([{ problem: 'garbled' }]);
  expect(await read(list(HEADER))).toMatchObject([{ name: '탁철', problem: null }]);
});

test.each([
  [',010-2345-6789,50000', 'noName'],
  ['12345,010-2345-6789,50000', 'badName'],
  ['???,010-2345-6789,50000', 'garbled'],
  ['홍\0길동,010-2345-6789,50000', 'garbled'],
  ['홍길동,,50000', 'noPhone'],
  ['홍길동,02-345-6789,50000', 'notMobile'],
  ['홍길동,010-234-5678,50000', 'wrongLength'],
  ['홍길동,1.02346E+09,50000', 'roundedPhone'],
  ['홍길동,010-2345-6789,50.000', 'unclearAmount'],
  ['홍길동,010-2345-6789,50,000원', 'splitAmount'],
  ['홍길동,010-2345-6789,50000,감사합니다, 사장 드림', 'extraCells'],
  [`홍길동,010-2345-6789,50000,${'복'.repeat(101)}`, 'longMessage'],
])('the row %j is marked %s', async (line, problem) => {
  expect(await read(`제목\n\n${HEADER}\n${line}`)).toMatchObject([{ row: 4, problem }]);
});

test('a repeated person is sent once, and rows that disagree about a number not at all', async () => {
  const lines = [
    '홍길동,010-2345-6789,50000',
    '김철수,010-3456-7890,50000',
    '홍 길동,1023456789,5만원',
    '김철수,010-3456-7890,70000',
  ];
  expect(await read([HEADER, ...lines].join('\n'))).toMatchObject([
    { problem: null },
    { problem: 'conflicting', otherRow: 5 },
    { problem: 'repeated', otherRow: 2 },
    { problem: 'conflicting', otherRow: 3 },
  ]);
});

test("a company's own remarks are not sent as the message", async () => {
  const list = await readList(
    Buffer.from('이름,전화번호,금액,비고\n홍길동,01023456789,1000,퇴사 예정'),
  );
  expect(list).toMatchObject({ recipients: [{ message: '' }], ignoredColumns: ['비고'] });
});

describe('a file is refused with its cause', () => {
  test.each([
    ['', 'LIST_NO_HEADER', {}],
    ['홍길동,01023456789,1000', 'LIST_NO_HEADER', {}],
    [HEADER, 'LIST_EMPTY', {}],
    ['제목\n이름;금액\n홍길동;1000', 'LIST_MISSING_COLUMN', { row: 2, column: 'phone' }],
    ['이름,전화번호,휴대폰,금액', 'LIST_TWO_COLUMNS', { first: '전화번호', second: '휴대폰' }],
    ['이름,휴대폰,금액(만원)\n홍길동,01023456789,5', 'LIST_NOT_IN_WON', { row: 1 }],
    [`설 선물\n(단위: 천원)\n${CLEAN}`, 'LIST_NOT_IN_WON', { row: 2, note: '(단위: 천원)' }],
    [CLEAN.replace('\n', '\n,,(만원),\n'), 'LIST_NOT_IN_WON', { row: 2, note: '(만원)' }],
    [CLEAN.replace('새해', '"새해'), 'LIST_OPEN_QUOTE', { row: 2 }],
    ['%PDF-1.7\n', 'LIST_UNREADABLE', {}],
    ['\x01\x02\x03\0\0\0\x04', 'LIST_UNREADABLE', {}],
  ])('%j: %s', async (file, code, details) => {
    expect(await refusalOf(file)).toMatchObject({
      refusal: { code, ...(Object.keys(details).length && { details }) },
    });
  });

  test('a stray quotation mark does not swallow the rows below it', async () => {
    const file = `${CLEAN.replace('새해', '"새해')}이영희,010-4567-8901,1000,"감사합니다"`;
    expect(await refusalOf(file)).toMatchObject({
      refusal: { code: 'LIST_OPEN_QUOTE', details: { row: 2 } },
    });
  });

  test('two sheets that each hold a list', async () => {
    expect(await refusalOf(await workbook({ 본사: CELLS, 지사: CELLS }))).toMatchObject({
      refusal: { code: 'LIST_TWO_SHEETS', details: { first: '본사', second: '지사' } },
    });
  });

  test('an XLSX that is cut short', async () => {
    const file = await workbook({ 명단: CELLS });
    expect(await refusalOf(file.subarray(0, file.length / 2))).toMatchObject({
      refusal: { code: 'LIST_UNREADABLE' },
    });
  });

  test('an XLSX that unpacks to something huge', async () => {
    const parts = unzipSync(await workbook({ 명단: CELLS }));
    parts['xl/sharedStrings.xml'] = new Uint8Array(151 * 1024 * 1024);
    expect(await refusalOf(zipSync(parts, { level: 1 }))).toMatchObject({
      refusal: { code: 'LIST_TOO_LARGE' },
    });
  });

  test('an XLSX with one cell in the far corner', async () => {
    const parts = unzipSync(await workbook({ 명단: CELLS }));
    const sheet = Buffer.from(parts['xl/worksheets/sheet1.xml']).toString();
    const corner = '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row></sheetData>';
    parts['xl/worksheets/sheet1.xml'] = strToU8(sheet.replace('</sheetData>', corner));
    expect(await refusalOf(zipSync(parts))).toMatchObject({ refusal: { code: 'LIST_TOO_LARGE' } });
  });

  test('one row more than 100,000', async () => {
    const rows = (count) => `${HEADER}\n${'홍길동,,1000,\n'.repeat(count)}`;
    expect(await read(rows(100_000))).toHaveLength(100_000);
    expect(await refusalOf(rows(100_001))).toMatchObject({ refusal: { code: 'LIST_TOO_LONG' } });
  });
});
