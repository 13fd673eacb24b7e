import { formatWon, type Language } from '@voucher/core';
import { createContext, useContext } from 'react';

export const LanguageContext = createContext<Language>('ko');

/** Picks the page's language from a table that holds both. */
export function useText<Text>(texts: { ko: Text; en: NoInfer<Text> }): Text {
  return texts[useContext(LanguageContext)];
}

export function useWon(): (amount: number) => string {
  const language = useContext(LanguageContext);
  return (amount) => formatWon(amount, language);
}
