import { encodeStoreQr, merchantCodeFor, type MerchantCategory } from '@voucher/core';
import { merchants, promotions } from '@voucher/server/merchants/tables';
import { and, eq, gt, inArray, lte } from 'drizzle-orm';
import type { Sandbox } from '../sandbox';
import type { ShopPlan } from '../shops';

const FIRST_SERIAL = 1_000_001;

const JONGNO = { province: '서울', district: '종로구', lat: 37.57, lng: 126.9996 };
const MAPO = { province: '서울', district: '마포구', lat: 37.5561, lng: 126.9062 };
const SEOUL_JUNG = { province: '서울', district: '중구', lat: 37.5592, lng: 126.9777 };
const BUSAN_JUNG = { province: '부산', district: '중구', lat: 35.0975, lng: 129.0306 };
const JEONJU = { province: '전북', district: '전주시', lat: 35.8125, lng: 127.1472 };
const JEJU = { province: '제주', district: '제주시', lat: 33.5121, lng: 126.5283 };

const percentOff = (value: number): ShopPlan['promotions'] => [
  { title: `장날 ${value}% 할인`, benefitType: 'PercentOff', value },
];
const amountOff = (value: number): ShopPlan['promotions'] => [
  { title: '단골 감사 할인', benefitType: 'AmountOff', value },
];

const SHOPS: [string, MerchantCategory, typeof JONGNO, ShopPlan['promotions']?][] = [
  ['중앙떡집', 'grocery', JONGNO],
  ['햇살청과', 'produce', JONGNO, percentOff(10)],
  ['할매빈대떡', 'restaurant', JONGNO],
  ['우리정육점', 'meat', MAPO, amountOff(2000)],
  ['골목다방', 'cafe', MAPO],
  ['고운한복', 'clothing', SEOUL_JUNG],
  ['만물그릇', 'household', SEOUL_JUNG],
  ['바다수산', 'seafood', BUSAN_JUNG, percentOff(5)],
  ['온기국밥', 'restaurant', JEONJU],
  ['돌담감귤', 'produce', JEJU],
];

/** Made-up shops, with the same codes in every sandbox. */
export const DEMO_SHOPS = SHOPS.map(([name, category, place, offers], index) => ({
  ...place,
  merchantCode: merchantCodeFor(FIRST_SERIAL + index),
  name: `${name} (데모)`,
  category,
  address: `데모시장길 ${index + 1}`,
  lat: place.lat + (index % 3) * 0.0007,
  lng: place.lng + (index % 2) * 0.0009,
  hours: '매일 09:00~20:00',
  description: '체험용으로 만든 가상의 가게예요.',
  promotions: offers,
})) satisfies ShopPlan[];

export interface ListedShop {
  name: string;
  merchantCode: string;
  qrCode: string;
  hasPromotion: boolean;
  province: string;
  district: string;
}

/** The demo shops that are approved, as they stand now. */
export async function listDemoShops({ db, clock }: Sandbox['context']): Promise<ListedShop[]> {
  const now = clock.now();
  const { name, merchantCode, province, district } = merchants;
  const running = and(
    eq(promotions.merchantId, merchants.id),
    lte(promotions.startsAt, now),
    gt(promotions.endsAt, now),
  );
  const codes = DEMO_SHOPS.map((shop) => shop.merchantCode);
  const rows = await db
    .selectDistinctOn([merchantCode], {
      name,
      merchantCode,
      province,
      district,
      promotionId: promotions.id,
    })
    .from(merchants)
    .leftJoin(promotions, running)
    .where(and(eq(merchants.status, 'Approved'), inArray(merchantCode, codes)))
    .orderBy(merchantCode);

  return rows.map(({ promotionId, ...shop }) => ({
    ...shop,
    qrCode: encodeStoreQr(shop),
    hasPromotion: promotionId !== null,
  }));
}
