import AsyncStorage from '@react-native-async-storage/async-storage';
import { LANGUAGES, type Language } from '@voucher/core';
import { getLocales } from 'expo-localization';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';
import { i18n } from '@/locales';

const CHOICE_KEY = 'language';

export type LanguageChoice = Language | 'device';

export const useLanguageChoice = create<LanguageChoice>(() => 'device');

function knownLanguage(code: string | null): Language | undefined {
  return LANGUAGES.find((language) => language === code);
}

function deviceLanguage(): Language {
  return (
    getLocales()
      .map(({ languageCode }) => knownLanguage(languageCode))
      .find(Boolean) ?? 'en'
  );
}

export async function applyLanguage(): Promise<void> {
  const choice = useLanguageChoice.getState();
  await i18n.changeLanguage(choice === 'device' ? deviceLanguage() : choice);
}

export async function restoreLanguage(): Promise<void> {
  useLanguageChoice.setState(knownLanguage(await AsyncStorage.getItem(CHOICE_KEY)) ?? 'device');
  await applyLanguage();
}

export async function chooseLanguage(choice: LanguageChoice): Promise<void> {
  useLanguageChoice.setState(choice);
  await Promise.all([applyLanguage(), AsyncStorage.setItem(CHOICE_KEY, choice)]);
}

/** The language on screen. */
export function useLanguage(): Language {
  return useTranslation().i18n.language as Language;
}
