import { checkNotLocked, planDraws } from '@voucher/core';
import type { Authorization, DeclineReason, ParsedInput, Payment } from '@voucher/core/api';
import { eq } from 'drizzle-orm';
import { declineHeldPayment } from '../payments/conclude';
import { decidePurchase, loadPurchase, type PurchaseFacts } from '../payments/pay';
import { payments } from '../payments/tables';
import type { Context } from '../platform/context';
import type { Queries } from '../platform/database';
import type { Books } from '../platform/operation';
import { refuse } from '../platform/refused';
import { alertDecline, reasonFor } from './declines';
import {
  cardFingerprint,
  cardLock,
  findCard,
  findTransaction,
  transactionLock,
  type CardRow,
  type TransactionRow,
} from './records';
import { cardTransactions } from './tables';

type Message = ParsedInput<'POST /card-network/authorize'>['body'];
type Charge = { card: CardRow; facts: PurchaseFacts };

const declined = (reason: DeclineReason): Authorization => ({ outcome: 'declined', reason });

function approved({
  id,
  amount,
  promoDiscount,
}: Pick<Payment, 'id' | 'amount' | 'promoDiscount'>): Authorization {
  return { outcome: 'approved', paymentId: id, amount, promoDiscount };
}

/** A payment that has since been undone must not read as approved again. */
async function answerAgain(db: Queries, seen: TransactionRow): Promise<Authorization> {
  if (seen.declineReason) return declined(seen.declineReason);
  const [payment] = await db.select().from(payments).where(eq(payments.id, seen.paymentId!));
  return payment?.status === 'Approved' ? approved(payment) : declined('reversed');
}

/**
 * A terminal cannot wait for a review, and would never hear of a release. So a held payment ends
 * at once, and only its user stays in the operator's queue.
 */
function declineAtOnce(books: Books, held: Payment, [shop, lots]: PurchaseFacts): Authorization {
  const times = { createdAt: books.now, approvedAt: null, endedAt: null };
  declineHeldPayment(books, {
    payment: { ...held, ...times, settlementId: null },
    shop,
    draws: planDraws(lots, held.amount),
  });
  return declined('underReview');
}

function charge(books: Books, { card, facts }: Charge, message: Message): Authorization {
  const { userId } = card;
  const { price, transactionId: idempotencyKey } = message;
  const decline = (reason: DeclineReason): Authorization => {
    alertDecline(books, card, price, reason);
    return declined(reason);
  };
  if (!card.active) return decline('cardOff');
  if (checkNotLocked(books.wallet(userId), books.now)) return decline('locked');

  try {
    const payment = books.attempt(() =>
      decidePurchase(books, facts, { userId, channel: 'Card', price, idempotencyKey }),
    );
    return payment.status === 'Held' ? declineAtOnce(books, payment, facts) : approved(payment);
  } catch (error) {
    return decline(reasonFor(error));
  }
}

export function authorize({ runner, keys }: Context, message: Message): Promise<Authorization> {
  const { transactionId: id, cardNumber, merchantCode, price } = message;
  const cardPrint = cardFingerprint(keys, cardNumber);
  const fingerprint = keys.fingerprint('cardMessage', `${cardNumber}:${merchantCode}:${price}`);

  return runner.run({
    lane: 'cardPayments',
    names: [transactionLock(id), cardLock(cardPrint)],
    wallets: [],
    async moreWallets({ db }) {
      const card = await findCard(db, cardPrint);
      return card ? [card.userId] : [];
    },
    async load(reader): Promise<{ repeat: Authorization } | Charge | DeclineReason> {
      const [seen, card] = await Promise.all([
        findTransaction(reader.db, id),
        findCard(reader.db, cardPrint),
      ]);
      if (seen?.fingerprint && seen.fingerprint !== fingerprint) refuse('KEY_REUSED');
      if (seen) return { repeat: await answerAgain(reader.db, seen) };
      if (!card) return 'unknownCard';
      return loadPurchase(reader, card.userId, message).then(
        (facts) => ({ card, facts }),
        reasonFor,
      );
    },
    decide(books, loaded) {
      if (typeof loaded !== 'string' && 'repeat' in loaded) return loaded.repeat;
      const answer = typeof loaded === 'string' ? declined(loaded) : charge(books, loaded, message);
      books.insert(cardTransactions, {
        id,
        fingerprint,
        createdAt: books.now,
        ...(answer.outcome === 'approved'
          ? { paymentId: answer.paymentId }
          : { declineReason: answer.reason }),
      });
      return answer;
    },
  });
}
