import type { Language } from '@voucher/core';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { FORMATS, type Formats } from '@/utils/format';
import { en } from './en';
import { ko } from './ko';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof ko };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'ko',
  resources: { ko: { translation: ko }, en: { translation: en } },
  initAsync: false,
  // React shows text as text, so escaping here would only garble names.
  interpolation: { escapeValue: false },
});

// Each format can be named in a text, as in `{{shortfall, won}}` or `{{lockedUntil, time}}`.
for (const name of Object.keys(FORMATS.ko) as (keyof Formats)[]) {
  i18n.services.formatter?.add(name, (value, language) =>
    value === undefined ? '' : FORMATS[language as Language][name](value),
  );
}
