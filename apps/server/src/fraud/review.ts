import type { Hold } from '@voucher/core/api';
import { eq } from 'drizzle-orm';
import { wallets } from '../ledger/tables';
import { notify } from '../notifications/notify';
import { logActionIn } from '../operators/action-log';
import type { Operator } from '../operators/guard';
import type { Context } from '../platform/context';
import type { Books } from '../platform/operation';
import { refuse } from '../platform/refused';
import { HELD_ACTIONS, type Decision } from './held-actions';
import { readHold } from './queue';
import { holds } from './tables';

const CLEARED = {
  ko: '안전 검토가 끝났어요. 이제 충전, 결제, 선물을 다시 할 수 있어요.',
  en: 'The safety review is over. You can top up, pay and gift again.',
};
const KEPT = {
  ko: '확인할 것이 남아 있어 충전, 결제, 선물은 아직 할 수 없어요. 잔액은 그대로이고, 끝나면 알려 드릴게요.',
  en: "There is more to check, so you can't top up, pay or gift yet. Your balance is safe, and we'll tell you when it's over.",
};

/** A held user can start nothing new, so this is their only open hold. */
function moveHold(
  books: Books,
  { id, user }: Hold,
  change: Partial<typeof holds.$inferInsert>,
): void {
  const fdsHold = change.state === 'kept';
  books.write((db) => db.update(holds).set(change).where(eq(holds.id, id)));
  books.write((db) =>
    db.update(wallets).set({ fdsHold, reviewedAt: books.now }).where(eq(wallets.userId, user.id)),
  );
  notify(books, user.id, { type: 'Notice', text: fdsHold ? KEPT : CLEARED });
}

export async function reviewHold(
  context: Context,
  { operatorId, username }: Operator,
  id: string,
  { decision, keepHold, note }: { decision: Decision; keepHold: boolean; note: string },
): Promise<Hold> {
  const { rule, user } = await readHold(context.db, id);
  const action = await HELD_ACTIONS[rule](context, id);

  await context.runner.run({
    lane: 'reviews',
    names: action.names,
    wallets: [user.id],
    moreWallets: action.moreWallets,
    load: (reader) => Promise.all([readHold(reader.db, id), action.load(reader)]),
    decide(books, [hold, endings]) {
      if (hold.state !== 'waiting') refuse('HOLD_ALREADY_REVIEWED');
      endings[decision](books);
      moveHold(books, hold, {
        state: keepHold ? 'kept' : 'closed',
        decision,
        operatorName: username,
        note,
        reviewedAt: books.now,
      });
      const details = { user: user.name, amount: hold.action.amount, ...(note && { note }) };
      logActionIn(books, { operatorId, action: `${decision}Hold`, subjectId: id, details });
    },
  });
  return readHold(context.db, id);
}

export async function liftHold(
  context: Context,
  { operatorId }: Operator,
  id: string,
  note: string,
): Promise<Hold> {
  const { user } = await readHold(context.db, id);
  await context.runner.run({
    lane: 'reviews',
    wallets: [user.id],
    load: (reader) => readHold(reader.db, id),
    decide(books, hold) {
      if (hold.state !== 'kept') refuse('HOLD_NOT_KEPT');
      moveHold(books, hold, { state: 'closed' });
      logActionIn(books, {
        operatorId,
        action: 'clearHold',
        subjectId: id,
        details: { user: user.name, ...(note && { note }) },
      });
    },
  });
  return readHold(context.db, id);
}
