import { HOUR_MS, checkCardAfterReset, checkCardLimit, maskAccountNumber } from '@voucher/core';
import type { ParsedInput, PaymentCard } from '@voucher/core/api';
import { eq } from 'drizzle-orm';
import { runMoneyCall } from '../confirmation/money-call';
import { notify } from '../notifications/notify';
import { countAttempt, type AttemptLimit } from '../platform/attempts';
import type { Context } from '../platform/context';
import type { Queries } from '../platform/database';
import { newId } from '../platform/ids';
import type { Books } from '../platform/operation';
import { ensure, found, refuse } from '../platform/refused';
import { onWire } from '../platform/wire';
import type { Caller } from '../sign-in/guard';
import { cardFingerprint, cardLock, findCard, loadCards, type CardRow } from './records';
import { cards } from './tables';

/** A refusal shows that a number pays from someone's wallet, so guessing has to be slow. */
export const CARD_TRIES: AttemptLimit = { max: 30, windowMs: HOUR_MS };

async function loadCard(db: Queries, userId: string, id: string): Promise<CardRow> {
  return found((await loadCards(db, userId)).find((card) => card.id === id));
}

export async function addCard(
  context: Context,
  caller: Caller,
  call: ParsedInput<'POST /cards'>['body'],
): Promise<PaymentCard> {
  const { userId } = caller;
  const fingerprint = cardFingerprint(context.keys, call.cardNumber);
  await countAttempt(context, `cards of ${userId}`, CARD_TRIES);

  const { id, made } = await runMoneyCall(context, caller, call, {
    lane: 'cards',
    names: [cardLock(fingerprint)],
    load: ({ db }) => Promise.all([loadCards(db, userId), findCard(db, fingerprint)]),
    decide(books, [owned, registered]) {
      ensure(checkCardAfterReset(books.wallet(userId).passwordResetAt, books.now));
      if (registered?.userId === userId) refuse('CARD_DUPLICATE');
      ensure(checkCardLimit(owned.length));
      if (registered) refuse('CARD_TAKEN');

      const maskedPan = maskAccountNumber(call.cardNumber);
      const card = {
        id: newId(),
        userId,
        maskedPan,
        fingerprint,
        active: true,
        registeredAt: books.now,
      };
      books.insert(cards, card);
      notify(books, userId, {
        type: 'Notice',
        text: {
          ko: `결제 카드(${maskedPan})가 등록됐어요. 본인이 아니라면 설정에서 바로 삭제해 주세요.`,
          en: `Card ${maskedPan} now pays from your balance. If you did not add it, delete it in Settings.`,
        },
      });
      return card;
    },
  });
  return onWire(made ?? (await loadCard(context.db, userId, id)));
}

/** Under the wallet's lock, so that no payment gets through once this has answered. */
function changeCard<Result>(
  { runner }: Context,
  userId: string,
  id: string,
  decide: (books: Books, card: CardRow) => Result,
): Promise<Result> {
  return runner.run({
    lane: 'cards',
    wallets: [userId],
    load: ({ db }) => loadCard(db, userId, id),
    decide,
  });
}

export function switchCard(
  context: Context,
  userId: string,
  id: string,
  active: boolean,
): Promise<PaymentCard> {
  return changeCard(context, userId, id, (books, card) => {
    books.write((db) => db.update(cards).set({ active }).where(eq(cards.id, id)));
    return onWire({ ...card, active });
  });
}

export function deleteCard(context: Context, userId: string, id: string): Promise<void> {
  return changeCard(context, userId, id, (books) =>
    books.write((db) => db.delete(cards).where(eq(cards.id, id))),
  );
}
