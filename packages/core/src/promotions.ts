import { shareRoundedDown } from './money';

export const BENEFIT_TYPES = ['PercentOff', 'AmountOff'] as const;
export const MAX_PERCENT_OFF = 90;

export interface Benefit {
  benefitType: (typeof BENEFIT_TYPES)[number];
  value: number;
}

export interface Quote<Offer extends Benefit> {
  promotion: Offer | null;
  promoDiscount: number;
  /** What leaves the balance, and what the merchant earns. */
  amount: number;
}

function discountOn(price: number, { benefitType, value }: Benefit): number {
  if (benefitType === 'PercentOff') return shareRoundedDown(price, value * 100);
  return price > value ? value : 0;
}

/** Applies the one running promotion that saves the most. */
export function quotePrice<Offer extends Benefit>(
  price: number,
  running: readonly Offer[],
): Quote<Offer> {
  let best: Quote<Offer> = { promotion: null, promoDiscount: 0, amount: price };
  for (const promotion of running) {
    const promoDiscount = discountOn(price, promotion);
    if (promoDiscount > best.promoDiscount)
      best = { promotion, promoDiscount, amount: price - promoDiscount };
  }
  return best;
}
