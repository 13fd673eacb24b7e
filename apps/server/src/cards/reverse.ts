import { isReversible } from '@voucher/core';
import type { Reversal } from '@voucher/core/api';
import { cancelPayment, loadStoredPayment, payerOf } from '../payments/conclude';
import type { Context } from '../platform/context';
import { findTransaction, transactionLock } from './records';
import { cardTransactions } from './tables';

export function reverse({ runner }: Context, id: string): Promise<Reversal> {
  return runner.run({
    lane: 'cardReversals',
    names: [transactionLock(id)],
    wallets: [],
    async moreWallets(reader) {
      const seen = await findTransaction(reader.db, id);
      return seen?.paymentId ? payerOf(reader, seen.paymentId) : [];
    },
    async load(reader) {
      const seen = await findTransaction(reader.db, id);
      const stored = seen?.paymentId ? await loadStoredPayment(reader, seen.paymentId) : null;
      return { seen, stored };
    },
    decide(books, { seen, stored }): Reversal {
      // It has overtaken its payment, which is declined if it ever comes.
      if (!seen)
        books.insert(cardTransactions, { id, declineReason: 'reversed', createdAt: books.now });
      if (stored?.payment.status === 'Approved') {
        if (!isReversible(stored.payment, books.now)) return { outcome: 'tooLate' };
        cancelPayment(books, stored);
      }
      return { outcome: 'reversed' };
    },
  });
}
