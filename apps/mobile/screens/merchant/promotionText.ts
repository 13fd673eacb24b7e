import type { Promotion } from '@voucher/core/api';
import type { TFunction } from 'i18next';

export function benefitText(
  t: TFunction,
  { benefitType, value }: Pick<Promotion, 'benefitType' | 'value'>,
): string {
  return t(`merchant.promotions.benefit.${benefitType}`, { value });
}

/** One that ends at midnight runs through the day before. */
export function lastDayText(t: TFunction, { endsAt }: Pick<Promotion, 'endsAt'>): string {
  return t('merchant.promotions.until', { day: Date.parse(endsAt) - 1 });
}
