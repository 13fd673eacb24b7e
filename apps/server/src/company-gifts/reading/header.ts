import { plainText } from '@voucher/core';
import { refuse } from '../../platform/refused';
import { HEADER_SEARCH_ROWS, type SheetRow } from './sheet';

const WHO =
  '(?:받는사람|받는분|받는이|수령인|수령자|수신인|수신자|대상자|직원|사원|임직원|고객|recipients?|employee)';

/** Notes and remarks are left out on purpose: they are the company's own, and a message is sent. */
const TITLES = {
  name: new RegExp(`^(?:${WHO}?(?:이름|성명|성함|(?:full)?name)|${WHO}명?)$`),
  phone: new RegExp(
    `^${WHO}?(?:(?:휴대폰|휴대전화|핸드폰|전화|연락처|폰)(?:번호)?|(?:mobile|cell|phone|mobilephone|cellphone|telephone|tel|hp)(?:number|no)?)$`,
  ),
  amount: /^(?:(?:선물|지급|상품권|충전)?금액|지급액|(?:gift|voucher)?amount)(?:원|won|krw)?$/,
  message: /^(?:선물|축하|gift)?(?:메시지|메세지|문구|인사말|message)$/,
};
export type ColumnName = keyof typeof TITLES;

const REQUIRED = ['name', 'phone', 'amount'] as const;

const LARGER_UNIT =
  /[([:]\s*(?:[십백천만]+\s*원?|1,?0{3,4}\s*(?:원|won|krw)|(?:in )?thousands?[a-z ]*)\s*(?:[)\]]|$)/i;

export interface Header extends SheetRow {
  /** Where each column is. -1 for a message column that is not there. */
  at: Record<ColumnName, number>;
  ignoredColumns: string[];
}

/** Reads `휴대폰 번호 (필수)` and `Phone_Number` alike. */
function columnNamed(title: string): ColumnName | undefined {
  const bare = plainText(title.slice(0, 100))
    .toLowerCase()
    .replace(/\(.*?\)|\[.*?\]|[^\p{L}\d]/gu, '');
  return (Object.keys(TITLES) as ColumnName[]).find((column) => TITLES[column].test(bare));
}

function missingFrom({ cells }: SheetRow): ColumnName[] {
  const named = cells.map(columnNamed);
  return REQUIRED.filter((column) => !named.includes(column));
}

export function isHeader(row: SheetRow): boolean {
  return missingFrom(row).length === 0;
}

/** How many of the needed columns the best of the top rows names. */
export function headerScore(rows: SheetRow[]): number {
  const top = rows.slice(0, HEADER_SEARCH_ROWS);
  return Math.max(0, ...top.map((row) => REQUIRED.length - missingFrom(row).length));
}

export function hasHeader(rows: SheetRow[]): boolean {
  return headerScore(rows) === REQUIRED.length;
}

export function readHeader(rows: SheetRow[]): Header {
  const top = rows.slice(0, HEADER_SEARCH_ROWS);
  const header = top.find(isHeader);
  if (!header) {
    const nearly = top.find((row) => missingFrom(row).length === 1);
    if (!nearly) refuse('LIST_NO_HEADER');
    refuse('LIST_MISSING_COLUMN', { row: nearly.number, column: missingFrom(nearly).join() });
  }

  const named = header.cells.map(columnNamed);
  const indexOf = (column: ColumnName): number => {
    const [first, second] = header.cells.filter((_, index) => named[index] === column);
    if (first && second) refuse('LIST_TWO_COLUMNS', { row: header.number, first, second });
    return named.indexOf(column);
  };
  const at = {
    name: indexOf('name'),
    phone: indexOf('phone'),
    amount: indexOf('amount'),
    message: indexOf('message'),
  };

  // Korean tables often count in thousands, and say so in the header, above it or just under it.
  for (const { number, cells } of top.slice(0, top.indexOf(header) + 2)) {
    const notes = cells.filter((cell, index) =>
      number >= header.number ? index === at.amount : /단위|unit/i.test(cell),
    );
    const note = notes.find((cell) => LARGER_UNIT.test(plainText(cell)));
    if (note) refuse('LIST_NOT_IN_WON', { row: number, note });
  }

  const ignoredColumns = header.cells.filter((title, index) => title.trim() && !named[index]);
  return { ...header, at, ignoredColumns };
}
