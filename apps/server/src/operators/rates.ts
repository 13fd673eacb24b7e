import { bpsToFraction, fractionToBps } from '@voucher/core';
import type { Rates } from '@voucher/core/api';
import type { Context } from '../platform/context';
import type { Settings } from '../platform/settings';
import { settings } from '../platform/tables';
import { logAction } from './action-log';
import type { Operator } from './guard';

export function ratesOf({ discountRateBps, feeRateBps }: Settings): Rates {
  return { discountRate: bpsToFraction(discountRateBps), feeRate: bpsToFraction(feeRateBps) };
}

function describeChange(fromBps: number, toBps: number): string {
  return `${fromBps / 100}% → ${toBps / 100}%`;
}

export function setRates(
  { db, clock }: Context,
  { operatorId }: Operator,
  rates: Rates,
): Promise<Rates> {
  const discountRateBps = fractionToBps(rates.discountRate);
  const feeRateBps = fractionToBps(rates.feeRate);
  return db.transaction(async (transaction) => {
    const [before] = await transaction.select().from(settings).for('update');
    const [after] = await transaction
      .update(settings)
      .set({ discountRateBps, feeRateBps })
      .returning();
    const details = {
      discountRate: describeChange(before!.discountRateBps, discountRateBps),
      feeRate: describeChange(before!.feeRateBps, feeRateBps),
    };
    await logAction(transaction, { operatorId, action: 'setRates', details, at: clock.now() });
    return ratesOf(after!);
  });
}
