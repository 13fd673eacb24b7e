import type { Language } from '@voucher/core';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as announcements from '../announcements/text';
import * as companyGifts from '../company-gifts/text';
import * as fraud from '../fraud/text';
import * as malls from '../malls/text';
import * as merchants from '../merchants/text';
import * as operators from '../operators/text';
import * as settlements from '../settlements/text';
import * as common from './common';
import { FORMATS, type Formats } from './format';

export const FEATURE_TEXTS = {
  common,
  operators,
  companyGifts,
  fraud,
  merchants,
  settlements,
  malls,
  announcements,
};
type Features = typeof FEATURE_TEXTS;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: { [Feature in keyof Features]: Features[Feature]['ko'] } };
  }
}

function textsIn(language: Language): { translation: object } {
  const features = Object.entries(FEATURE_TEXTS).map(([name, texts]) => [name, texts[language]]);
  return { translation: Object.fromEntries(features) };
}

const STORAGE_KEY = 'consoleLanguage';

export function chooseLanguage(language: Language): void {
  localStorage.setItem(STORAGE_KEY, language);
  void i18next.changeLanguage(language);
}

i18next.on('languageChanged', (language) => {
  document.documentElement.lang = language;
});

void i18next.use(initReactI18next).init({
  lng: localStorage.getItem(STORAGE_KEY) ?? (navigator.language.startsWith('ko') ? 'ko' : 'en'),
  resources: { ko: textsIn('ko'), en: textsIn('en') },
  initAsync: false,
  interpolation: { escapeValue: false },
});

// Lets a text say `{{amount, won}}` or `{{at, dateTime}}`.
for (const name of Object.keys(FORMATS.ko) as (keyof Formats)[]) {
  i18next.services.formatter?.add(name, (value, language) =>
    FORMATS[language as Language][name](value as never),
  );
}
