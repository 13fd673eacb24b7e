import type { HistoryItem } from '@voucher/core/api';
import type { AskedPayment, Resident, TownShop } from '../town';
import { feeOn } from './arithmetic';
import { add, withStatus, type Tally } from './tally';

/** Gives the approved payments, each with the day of its approval. */
export function countPayments(
  tally: Tally,
  { user, payments }: Resident,
  history: HistoryItem[],
): AskedPayment[] {
  // A terminal is not told the id of a payment that the fraud rules decline.
  const listed = history.filter(
    ({ kind, channel, status }) =>
      kind === 'payment' && !(channel === 'Card' && status === 'Declined'),
  );
  return withStatus(tally, payments, listed).flatMap((payment) => {
    const { id, status, amount, isCancelled } = payment;
    if (!(isCancelled ? ['Cancelled'] : ['Approved', 'Declined']).includes(status))
      tally.problems.push(
        `Payment ${id} is ${status}, and was ${isCancelled ? '' : 'not '}cancelled`,
      );
    if (status !== 'Approved') return [];
    add(tally.wallets, user.id, -amount);
    return { ...payment, day: tally.scheme.releaseDays.get(id) ?? payment.day };
  });
}

/** A sale belongs to the first run after its day, and the fee is rounded once for each run. */
export function countSettlements(
  { scheme, banks }: Tally,
  shop: TownShop,
  sales: AskedPayment[],
): void {
  const runDays = [...scheme.settlementDays.keys()];
  const runs = new Map<number, number>();
  for (const { amount, day } of sales.filter((sale) => sale.shop === shop)) {
    const runDay = runDays.find((each) => each > day)!;
    add(runs, runDay, amount);
  }
  for (const [runDay, total] of runs)
    add(banks, shop.owner.id, total - feeOn(total, scheme.settlementDays.get(runDay)!));
}
