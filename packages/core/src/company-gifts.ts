import type { Language } from './languages';

export const MAX_LIST_ROWS = 100_000;
export const MAX_LIST_BYTES = 20 * 1024 * 1024;

/** A new occasion warns about people whom the company gifted this recently. */
export const RECENT_GIFT_DAYS = 30;

type Texts = Record<string, Record<Language, string>>;

/** Why a row cannot be sent. The back office and the results file use the same words. */
const ROW_PROBLEMS = {
  noName: { ko: '이름이 없어요', en: 'The name is missing' },
  badName: { ko: '이름이 너무 길거나 이름이 아니에요', en: 'Too long, or not a name' },
  garbled: {
    ko: '글자가 깨졌어요. XLSX로 저장해 주세요',
    en: 'The text is garbled. Save the list as XLSX',
  },
  noPhone: { ko: '휴대폰 번호가 없어요', en: 'The mobile number is missing' },
  notANumber: { ko: '전화번호가 아니에요', en: 'Not a phone number' },
  foreign: { ko: '한국 번호가 아니에요', en: 'Not a Korean number' },
  notMobile: { ko: '휴대폰 번호가 아니에요', en: 'Not a mobile number' },
  wrongLength: {
    ko: '번호의 자릿수가 맞지 않아요',
    en: 'The number has too few or too many digits',
  },
  roundedPhone: {
    ko: '엑셀이 번호를 줄여 썼어요. 셀 서식을 텍스트로 바꿔 주세요',
    en: 'Excel shortened the number. Format the column as text',
  },
  noAmount: { ko: '금액이 없어요', en: 'The amount is missing' },
  badAmount: {
    ko: '금액은 1원부터 10억 원까지 원 단위로 적어 주세요',
    en: 'Write the amount in whole won, from 1 to 1,000,000,000',
  },
  unclearAmount: {
    ko: '금액을 여러 가지로 읽을 수 있어요. 50000처럼 적어 주세요',
    en: 'The amount can be read in more than one way. Write it like 50000',
  },
  splitAmount: {
    ko: '쉼표 때문에 금액이 두 칸으로 나뉘었어요. 쉼표를 빼 주세요',
    en: 'A comma split the amount into two cells. Remove the comma',
  },
  longMessage: { ko: '메시지가 100자를 넘어요', en: 'The message is over 100 characters' },
  extraCells: {
    ko: '머리글보다 칸이 많아요. 쉼표가 든 칸은 큰따옴표로 묶어 주세요',
    en: 'More cells than the header has. Put quotes around a cell that holds a comma',
  },
  repeated: { ko: '{row}행과 같은 사람이에요', en: 'The same person as in row {row}' },
  conflicting: {
    ko: '{row}행과 번호는 같은데 내용이 달라요',
    en: 'Row {row} has the same number with other details',
  },
} as const satisfies Texts;
export type RowProblem = keyof typeof ROW_PROBLEMS;

const ROW_OUTCOMES = {
  ...ROW_PROBLEMS,
  ready: { ko: '보낼 수 있어요', en: 'Ready to send' },
  alreadyGifted: { ko: '이 행사에서 이미 보냈어요', en: 'Already gifted on this occasion' },
  queued: { ko: '보내는 중', en: 'Sending' },
  claimed: { ko: '받음', en: 'Claimed' },
  waiting: { ko: '가입 대기', en: 'Waiting for sign-up' },
  nameMismatch: { ko: '반환: 가입한 이름과 달라요', en: 'Returned: the name does not match' },
  expired: { ko: '반환: 30일 동안 받지 않았어요', en: 'Returned: unclaimed for 30 days' },
} as const satisfies Texts;
export type RowOutcome = keyof typeof ROW_OUTCOMES;

export const ROW_OUTCOME_NAMES = Object.keys(ROW_OUTCOMES) as RowOutcome[];

export function rowOutcomeText(
  row: { outcome: RowOutcome; otherRow: number | null },
  language: Language,
): string {
  return ROW_OUTCOMES[row.outcome][language].replace('{row}', String(row.otherRow));
}

/** The header of the blank list and of the results file. Either can be uploaded as it is. */
export const LIST_HEADERS: Record<Language, string[]> = {
  ko: ['이름', '휴대폰 번호', '금액', '메시지'],
  en: ['Name', 'Mobile number', 'Amount', 'Message'],
};
