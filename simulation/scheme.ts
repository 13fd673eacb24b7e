import { signInOperator, type Operator } from '@voucher/sandbox/client/operator';
import { dayOf } from './model/arithmetic';
import type { Stage } from './stage';

export interface Rates {
  discountBps: number;
  feeBps: number;
}

/** What all towns share: the operator, with what they have set and run. */
export interface Scheme {
  operator: Operator;
  rates: Rates;
  /** The fee rate at each day's first settlement run, oldest first. Later runs that day find nothing due. */
  settlementDays: Map<number, number>;
  /** When each held record was released. */
  releaseDays: Map<string, number>;
}

export async function foundScheme({ client, sandbox: { context } }: Stage): Promise<Scheme> {
  const operator = await signInOperator({ context, transport: client.transport });
  return {
    operator,
    rates: { discountBps: 1000, feeBps: 0 },
    settlementDays: new Map(),
    releaseDays: new Map(),
  };
}

export async function changeRates(scheme: Scheme, rates: Rates): Promise<void> {
  const body = { discountRate: rates.discountBps / 10_000, feeRate: rates.feeBps / 10_000 };
  await scheme.operator.call('PUT /operator/rates', { body });
  scheme.rates = rates;
}

/** Gives the number of payments that it settled. */
export async function runSettlements({ sandbox }: Stage, scheme: Scheme): Promise<number> {
  const today = dayOf(sandbox.clock.now());
  if (!scheme.settlementDays.has(today)) scheme.settlementDays.set(today, scheme.rates.feeBps);
  return (await scheme.operator.call('POST /operator/settlement-runs')).paymentCount;
}
