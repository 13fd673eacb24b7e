import { sumOf, type Draw, type LotKind } from '@voucher/core';
import { bulkWrite } from '../platform/bulk-write';
import type { Books } from '../platform/operation';
import { entries, lots, type Account, type Movement } from './tables';

/** The only code that writes entries, lots and balances. */

interface LotChange {
  used?: number;
  reserved?: number;
  refunded?: number;
}

/** One entry of a movement, with what it does to its lot. Build legs with the functions below. */
export interface Leg {
  account: Account;
  ownerId: string | null;
  amount: number;
  lotId?: string;
  lotChange?: LotChange;
  opens?: LotKind;
}

const changeBalances = bulkWrite<{ id: string; amount: number }>(
  'change balances',
  { id: 'uuid', amount: 'bigint' },
  (given) => `update wallets set balance = balance + change.amount
     from (select id, sum(amount)::bigint amount from ${given} group by id) change
     where user_id = change.id`,
);

const changeLots = bulkWrite<LotChange & { id: string }>(
  'change lots',
  { id: 'uuid', used: 'bigint', reserved: 'bigint', refunded: 'bigint' },
  (given) => `update lots set used = lots.used + coalesce(change.used, 0),
       reserved = lots.reserved + coalesce(change.reserved, 0), refunded = lots.refunded + coalesce(change.refunded, 0)
     from (select id, sum(used)::bigint used, sum(reserved)::bigint reserved, sum(refunded)::bigint refunded
           from ${given} group by id) change
     where lots.id = change.id`,
);

/** An entry in an account that has no lots. A positive amount adds to it. */
export function leg(
  account: Exclude<Account, 'wallet'>,
  ownerId: string | null,
  amount: number,
): Leg {
  return { account, ownerId, amount };
}

export function openLot(userId: string, lot: { id: string; kind: LotKind; face: number }): Leg {
  return { account: 'wallet', ownerId: userId, amount: lot.face, lotId: lot.id, opens: lot.kind };
}

/** Takes face value out of a top-up's lot for a cancel or a refund, which do not count as use. */
export function refundLot(userId: string, lotId: string, face: number): Leg {
  return {
    account: 'wallet',
    ownerId: userId,
    amount: -face,
    lotId,
    lotChange: { refunded: face },
  };
}

function drawLegs(
  account: 'wallet' | 'reserved',
  sign: 1 | -1,
): (userId: string, draws: readonly Draw[]) => Leg[] {
  return (userId, draws) =>
    draws.map(({ lotId, amount }) => ({
      account,
      ownerId: userId,
      amount: sign * amount,
      lotId,
      lotChange: account === 'wallet' ? { used: -sign * amount } : { reserved: sign * amount },
    }));
}

export const takeFromLots = drawLegs('wallet', -1);
export const returnToLots = drawLegs('wallet', 1);
export const reserve = drawLegs('reserved', 1);
export const releaseReserved = drawLegs('reserved', -1);

/** Posts one movement of a record. The database refuses the same movement of the same record twice. */
export function post(
  books: Books,
  recordId: string,
  movement: Movement,
  legs: readonly Leg[],
): void {
  if (sumOf(legs, ({ amount }) => amount) !== 0)
    throw new Error(`The entries of a ${movement} do not sum to zero.`);

  const createdAt = books.now;
  legs.forEach(({ account, ownerId, amount, lotId, lotChange, opens }, line) => {
    if (amount === 0) return;
    books.insert(entries, { recordId, movement, line, account, ownerId, lotId, amount, createdAt });
    if (!lotId) return;
    // A lot changes only under its wallet's lock.
    const { userId } = books.wallet(ownerId!);
    if (opens) books.insert(lots, { id: lotId, userId, kind: opens, face: amount, createdAt });
    if (lotChange) books.writeBulk(changeLots, { id: lotId, ...lotChange });
    if (account === 'wallet') books.writeBulk(changeBalances, { id: userId, amount });
  });
}
