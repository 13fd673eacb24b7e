export const LANGUAGES = ['ko', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

/** `Intl.NumberFormat` is slow to start, and on Android each call crosses into Java. */
const THOUSANDS = /\B(?=(\d{3})+$)/g;

/** 15,000원 or ₩15,000 */
export function formatWon(amountWon: number, language: Language): string {
  const figure = String(amountWon).replace(THOUSANDS, ',');
  return language === 'ko' ? `${figure}원` : `₩${figure}`;
}
