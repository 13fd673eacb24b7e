import { LANGUAGES, type Language } from '@voucher/core';
import { getLocales } from 'expo-localization';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { i18n } from '@/locales';
import { usePreferences } from './preferences';

/** The first of the device's languages that the app speaks. */
function deviceLanguage(): Language {
  const [known = 'en'] = getLocales().flatMap(({ languageCode }) =>
    LANGUAGES.filter((language) => language === languageCode),
  );
  return known;
}

export async function applyLanguage(): Promise<void> {
  const choice = usePreferences.getState().language;
  const language = choice === 'device' ? deviceLanguage() : choice;
  if (Platform.OS === 'web') document.documentElement.lang = language;
  if (language !== i18n.language) await i18n.changeLanguage(language);
}

export async function chooseLanguage(language: Language | 'device'): Promise<void> {
  usePreferences.setState({ language });
  await applyLanguage();
}

/** The language on screen. */
export function useLanguage(): Language {
  return useTranslation().i18n.language as Language;
}
