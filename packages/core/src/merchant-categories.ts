export const MERCHANT_CATEGORIES = [
  'produce',
  'meat',
  'seafood',
  'restaurant',
  'cafe',
  'grocery',
  'clothing',
  'household',
  'other',
] as const;
export type MerchantCategory = (typeof MERCHANT_CATEGORIES)[number];
