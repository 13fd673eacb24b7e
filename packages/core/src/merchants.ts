import { romanize } from 'es-hangul';
import { DAY_MS, dayAround, later } from './korean-time';
import type { Language } from './languages';
import { shareRoundedDown } from './money';
import { MAX_PERCENT_OFF, type Benefit } from './promotions';
import type { Refusal } from './refusal';
import { plainText, typedDigits } from './text';

// prettier-ignore
export const PROVINCES = [
  '서울', '부산', '대구', '인천', '광주', '대전', '울산', '세종', '경기',
  '강원', '충북', '충남', '전북', '전남', '경북', '경남', '제주',
] as const;

export type Province = (typeof PROVINCES)[number];

export function provinceName(province: string, language: Language): string {
  return language === 'ko'
    ? province
    : romanize(province).replace(/^./, (first) => first.toUpperCase());
}

export const MAX_LICENCE_BYTES = 10 * 1024 * 1024;
/** The kinds of file that an operator's browser can show. */
export const LICENCE_TYPES = ['image/jpeg', 'image/png', 'image/webp', 'application/pdf'];

export const MAX_STAFF = 50;
export const MAX_OPEN_PROMOTIONS = 10;
export const MAX_AMOUNT_OFF_WON = 500_000;

export const MERCHANT_TEXT_LIMITS = {
  name: 50,
  district: 20,
  address: 120,
  hours: 100,
  phone: 30,
  description: 500,
  promotionTitle: 40,
  reason: 300,
} as const;

/** From Marado in the south to Dokdo in the east. */
export const KOREA_BOUNDS = { lat: { min: 33, max: 38.7 }, lng: { min: 124.5, max: 132 } } as const;

export function isInKorea(position: { lat: number; lng: number }): boolean {
  return (['lat', 'lng'] as const).every(
    (axis) => position[axis] >= KOREA_BOUNDS[axis].min && position[axis] <= KOREA_BOUNDS[axis].max,
  );
}

/** A business registration number as typed; null unless it has ten digits and its check digit holds. */
export function readBizRegNo(typed: string): string | null {
  const text = typedDigits(typed);
  if (text?.length !== 10 || text.startsWith('000')) return null;
  const digits = [...text].map(Number);
  const weighted = [1, 3, 7, 1, 3, 7, 1, 3, 5, 1].reduce(
    (sum, weight, at) => sum + weight * digits[at]!,
    Math.floor(digits[8]! / 2),
  );
  return weighted % 10 === 0 ? text : null;
}

/** 1234567891 → 123-45-67891 */
export function formatBizRegNo(bizRegNo: string): string {
  return bizRegNo.replace(/^(\d{3})(\d{2})/, '$1-$2-');
}

/** One line of text, in the form that makes equal names compare equal. */
export function tidyLine(typed: string): string {
  return plainText(typed).replace(/\s+/g, ' ').trim();
}

/** A shop's number may be a landline or a nationwide number, or be left out. */
export function isStorePhone(typed: string): boolean {
  const text = tidyLine(typed);
  return text === '' || /^\d{8,13}$/.test(typedDigits(text.replace(/^\+|[()]/g, '')) ?? '');
}

/** Puts the hyphens into a number that was typed without them. Any other is left as it is. */
export function formatStorePhone(phone: string): string {
  return phone
    .replace(/^(02|050\d|0\d\d)(\d{3,4})(\d{4})$/, '$1-$2-$3')
    .replace(/^(1\d{3})(\d{4})$/, '$1-$2');
}

export function maxBenefit(benefitType: Benefit['benefitType']): number {
  return benefitType === 'PercentOff' ? MAX_PERCENT_OFF : MAX_AMOUNT_OFF_WON;
}

export function isValidBenefit({ benefitType, value }: Benefit): boolean {
  return Number.isInteger(value) && value >= 1 && value <= maxBenefit(benefitType);
}

/** The Korean midnight that ends the last of `days` days, today being the first. */
export function endOfDays(now: Date, days: number): Date {
  return later(dayAround(now).start, days * DAY_MS);
}

export interface CancellableSale {
  status: string;
  approvedAt: Date | null;
  settlementId: string | null;
}

/** An approved payment can be cancelled until the end of the day on which it was approved. */
export function checkSaleCancel(sale: CancellableSale, now: Date): Refusal | null {
  if (sale.status !== 'Approved' || !sale.approvedAt) return { code: 'SALE_NOT_CANCELLABLE' };
  // A server whose clock is ahead may have settled the day already.
  if (sale.settlementId || now >= endOfDays(sale.approvedAt, 1))
    return { code: 'SALE_CANCEL_CLOSED' };
  return null;
}

/** The fee is taken once from the whole settlement, and rounds in the merchant's favour. */
export function splitSettlement(
  grossSales: number,
  feeRateBps: number,
): { fees: number; netPaid: number } {
  const fees = shareRoundedDown(grossSales, feeRateBps);
  return { fees, netPaid: grossSales - fees };
}

export function fullAddress(place: {
  province: string;
  district: string;
  address: string;
}): string {
  return `${place.province} ${place.district} ${place.address}`;
}

export function startOfDay(now: Date): Date {
  return endOfDays(now, 0);
}
