/** The money rules, written a second time on purpose: the model imports nothing from the product. */

const HOUR_MS = 3_600_000;

/** A shop's promotion. */
export interface Offer {
  id: string;
  benefitType: 'PercentOff' | 'AmountOff';
  value: number;
  lastDay: number;
}

/** Korean days, numbered. */
export function dayOf(instant: Date): number {
  return Math.floor((instant.getTime() + 9 * HOUR_MS) / (24 * HOUR_MS));
}

/** What a face value costs at the bank, and what giving it up pays back. */
export function cashFor(face: number, discountBps: number): number {
  return Math.floor((face * (10_000 - discountBps) + 5000) / 10_000);
}

export function feeOn(sales: number, feeBps: number): number {
  return Math.floor((sales * feeBps) / 10_000);
}

export function runningAt(now: Date, offers: Offer[]): Offer[] {
  return offers.filter(({ lastDay }) => lastDay >= dayOf(now));
}

export function amountFor(price: number, offers: Offer[], now: Date): number {
  const amounts = runningAt(now, offers).map(({ benefitType, value }) =>
    benefitType === 'PercentOff' ? Math.ceil((price * (100 - value)) / 100) : price - value,
  );
  return Math.min(price, ...amounts.filter((amount) => amount > 0));
}
