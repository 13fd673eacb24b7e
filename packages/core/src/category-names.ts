import type { Language } from './languages';
import type { MerchantCategory } from './merchant-categories';

/** Here because both the app and the back office show them. */
export const CATEGORY_NAMES: Record<MerchantCategory, Record<Language, string>> = {
  produce: { ko: '과일·채소', en: 'Produce' },
  meat: { ko: '정육', en: 'Meat' },
  seafood: { ko: '수산', en: 'Seafood' },
  restaurant: { ko: '음식점', en: 'Restaurant' },
  cafe: { ko: '카페·간식', en: 'Café and snacks' },
  grocery: { ko: '식료품', en: 'Grocery' },
  clothing: { ko: '의류', en: 'Clothing' },
  household: { ko: '생활용품', en: 'Household' },
  other: { ko: '기타', en: 'Other' },
};
