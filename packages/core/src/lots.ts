import { sumOf } from './money';
import type { Refusal } from './refusal';

export type LotKind = 'gift' | 'topUp';

/** One completed top-up or one claimed gift. A balance is the sum of what its lots have left. */
export interface Lot {
  id: string;
  kind: LotKind;
  face: number;
  /** Spent, gifted or reserved. */
  used: number;
  /** The part of `used` that may yet come back: held actions and unclaimed gifts. */
  reserved: number;
  /** Face value given up by a cancel or a refund. */
  refunded: number;
  createdAt: Date;
}

/** What an action takes from one lot. */
export interface Draw {
  lotId: string;
  amount: number;
}

export function leftIn(lot: Pick<Lot, 'face' | 'used' | 'refunded'>): number {
  return lot.face - lot.used - lot.refunded;
}

export function balanceOf(lots: readonly Lot[]): number {
  return sumOf(lots, leftIn);
}

export function ofKind<Item extends Lot>(lots: readonly Item[], kind: LotKind): Item[] {
  return lots.filter((lot) => lot.kind === kind);
}

/** Gifts before top-ups, and within each the oldest first. */
export function inSpendingOrder<Item extends Lot>(lots: readonly Item[]): Item[] {
  return [...lots].sort(
    (a, b) =>
      Number(a.kind === 'topUp') - Number(b.kind === 'topUp') ||
      a.createdAt.getTime() - b.createdAt.getTime() ||
      (a.id < b.id ? -1 : 1),
  );
}

export function checkBalance(balance: number, amount: number): Refusal | null {
  return amount <= balance
    ? null
    : { code: 'INSUFFICIENT_BALANCE', details: { balance, shortfall: amount - balance } };
}

/** Splits an amount over the lots. The caller has checked the balance. */
export function planDraws(lots: readonly Lot[], amount: number): Draw[] {
  const draws: Draw[] = [];
  let owed = amount;
  for (const lot of inSpendingOrder(lots)) {
    const taken = Math.min(owed, leftIn(lot));
    if (taken > 0) draws.push({ lotId: lot.id, amount: taken });
    owed -= taken;
  }
  if (owed > 0) throw new RangeError(`The lots are ${owed} won short.`);
  return draws;
}
