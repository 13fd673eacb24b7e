export const LANGUAGES = ['ko', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

const GROUPED = new Intl.NumberFormat('ko-KR');

/** 15,000원 or ₩15,000 */
export function formatWon(amountWon: number, language: Language): string {
  const figure = GROUPED.format(amountWon);
  return language === 'ko' ? `${figure}원` : `₩${figure}`;
}
