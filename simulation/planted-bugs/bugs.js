/** Each replaces one piece of text in a source file as it loads. Nothing on disk changes. */
export const BUGS = {
  'a missing lock': {
    file: 'platform/transaction.ts',
    right: 'order by user_id for no key update',
    wrong: 'order by user_id',
  },
  'a double refund': {
    file: 'ledger/post.ts',
    right: 'lotChange: { refunded: face }',
    wrong: 'lotChange: {}',
  },
  // The bank's refusal is taken for a payment.
  'a lost payout': {
    file: 'transfers/deliver.ts',
    right: 'concludePayout(books, record, refusal)',
    wrong: 'concludePayout(books, record, null)',
  },
  // The books still balance, so only the model can see this one.
  'a refund at the wrong rate': {
    file: 'top-ups/pay-back.ts',
    right: 'openAction(lot, topUp.discountRateBps,',
    wrong: 'openAction(lot, 1000,',
  },
};

/** @param {{ file: string }} bug */
export function urlOf({ file }) {
  return new URL(`../../apps/server/src/${file}`, import.meta.url);
}
