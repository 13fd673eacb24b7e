import type { Resident, TownShop } from '../town';
import { dayOf, feeOn } from './arithmetic';
import { add, type Tally } from './tally';

interface Sale {
  shop: TownShop;
  amount: number;
  day: number;
}

async function countSpending(
  { wallets, problems }: Tally,
  { user, payments }: Resident,
): Promise<Sale[]> {
  const sales: Sale[] = [];
  for (const [id, { shop, amount, isCancelled }] of payments) {
    const { status, approvedAt } = await user.call('GET /payments/:id', { params: { id } });
    if (!(isCancelled ? ['Cancelled'] : ['Approved', 'Declined']).includes(status))
      problems.push(`Payment ${id} is ${status}, and was ${isCancelled ? '' : 'not '}cancelled`);
    if (status !== 'Approved') continue;
    add(wallets, user.id, -amount);
    sales.push({ shop, amount, day: dayOf(new Date(approvedAt!)) });
  }
  return sales;
}

/** A sale belongs to the first run after its day, and the fee is rounded once for each run. */
function countSettlements({ scheme, banks }: Tally, shop: TownShop, sales: Sale[]): void {
  const runDays = [...scheme.settlementDays.keys()];
  const runs = new Map<number, number>();
  for (const { amount, day } of sales.filter((sale) => sale.shop === shop))
    add(
      runs,
      runDays.find((runDay) => runDay > day)!,
      amount,
    );
  for (const [runDay, total] of runs)
    add(banks, shop.owner.id, total - feeOn(total, scheme.settlementDays.get(runDay)!));
}

export async function countPayments(tally: Tally): Promise<void> {
  const { residents, shops } = tally.town;
  const sales = await Promise.all(residents.map((resident) => countSpending(tally, resident)));
  for (const shop of shops) countSettlements(tally, shop, sales.flat());
}
