import type { Language } from '@voucher/core';
import { createContext, useContext } from 'react';

export const LanguageContext = createContext<Language>('ko');

/** Picks the page's language from a table that holds both. */
export function useText<Text>(texts: { ko: Text; en: NoInfer<Text> }): Text {
  return texts[useContext(LanguageContext)];
}

export function useWon(): (amount: number) => string {
  return useText({
    ko: (amount: number) => `${amount.toLocaleString('ko')}원`,
    en: (amount: number) => `₩${amount.toLocaleString('en')}`,
  });
}
