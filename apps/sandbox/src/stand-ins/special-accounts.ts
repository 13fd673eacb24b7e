/** At any bank, these numbers stand for the accounts that a top-up cannot use. */
export const SPECIAL_ACCOUNTS = {
  someoneElses: '9990000001',
  empty: '9990000002',
  closed: '9990000003',
  missing: '9990000004',
} as const;

/** What any other account holds when the bank first hears of it. */
export const OPENING_BALANCE_WON = 5_000_000;
