import { getChoseong } from 'es-hangul';
import type { Language } from './languages';
import { nameKey } from './names';

export interface BankListing {
  code: string;
  ko: string;
  en: string;
  /** Former and everyday names, for search. */
  alias?: string;
}

/** In the order of the picker: the banks that most people use come first. */
export const BANKS: readonly BankListing[] = [
  { code: '011', ko: 'NH농협은행', en: 'NH Bank', alias: 'Nonghyup' },
  { code: '004', ko: 'KB국민은행', en: 'KB Kookmin Bank' },
  { code: '088', ko: '신한은행', en: 'Shinhan Bank' },
  { code: '020', ko: '우리은행', en: 'Woori Bank' },
  { code: '081', ko: '하나은행', en: 'Hana Bank', alias: 'KEB 외환은행' },
  { code: '003', ko: 'IBK기업은행', en: 'IBK', alias: 'Industrial Bank of Korea' },
  { code: '012', ko: '지역농축협', en: 'Local Nonghyup', alias: '단위농협 지역농협' },
  { code: '071', ko: '우체국', en: 'Korea Post' },
  { code: '045', ko: '새마을금고', en: 'MG Saemaul' },
  { code: '090', ko: '카카오뱅크', en: 'KakaoBank', alias: '카뱅' },
  { code: '092', ko: '토스뱅크', en: 'Toss Bank' },
  { code: '089', ko: '케이뱅크', en: 'Kbank', alias: 'K뱅크' },
  { code: '048', ko: '신협', en: 'Credit Union', alias: 'Shinhyup' },
  { code: '007', ko: '수협은행', en: 'Suhyup Bank' },
  { code: '031', ko: 'iM뱅크', en: 'iM Bank', alias: '대구은행 아이엠뱅크 Daegu DGB' },
  { code: '032', ko: '부산은행', en: 'Busan Bank', alias: 'BNK' },
  { code: '039', ko: '경남은행', en: 'Kyongnam Bank', alias: 'BNK' },
  { code: '034', ko: '광주은행', en: 'Kwangju Bank' },
  { code: '037', ko: '전북은행', en: 'Jeonbuk Bank' },
  { code: '035', ko: '제주은행', en: 'Jeju Bank' },
  { code: '023', ko: 'SC제일은행', en: 'SC Bank Korea', alias: 'Standard Chartered' },
  { code: '027', ko: '한국씨티은행', en: 'Citibank Korea', alias: '시티은행' },
  { code: '002', ko: 'KDB산업은행', en: 'KDB', alias: 'Korea Development Bank' },
  { code: '050', ko: '저축은행', en: 'Savings Bank' },
  { code: '064', ko: '산림조합', en: 'Forestry Cooperative' },
];

export function isBankCode(code: string): boolean {
  return BANKS.some((bank) => bank.code === code);
}

/** A newer server may know a bank that this release does not; its code stands in for the name. */
export function bankName(code: string, language: Language): string {
  return BANKS.find((bank) => bank.code === code)?.[language] ?? code;
}

/** Matches a name in either language, a half-typed syllable (구 for 국), or initials (ㄱㅁ). */
export function searchBanks(typed: string): BankListing[] {
  const query = keystrokes(typed);
  return BANKS.filter(({ code, ko, en, alias = '' }) =>
    [code, ko, en, alias, getChoseong(ko)].some((name) => keystrokes(name).includes(query)),
  );
}

function keystrokes(name: string): string {
  return nameKey(name).normalize('NFD');
}
