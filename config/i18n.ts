import AsyncStorage from '@react-native-async-storage/async-storage';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import en from '@/locales/en';
import { inAmericanSpelling } from '@/locales/en/american';
import es from '@/locales/es';

import { deviceLanguages } from './deviceLocale';
import { SPELLS_AMERICAN } from './region';

/** Each language under its own name. */
export const LANGUAGES = { en: 'English', es: 'Español' } as const;
export type Language = keyof typeof LANGUAGES;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const STORAGE_KEY = 'weekboard/language';

function isLanguage(code: string | null): code is Language {
  return code !== null && Object.keys(LANGUAGES).includes(code);
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: { translation: SPELLS_AMERICAN ? inAmericanSpelling(en) : en }, es: { translation: es } },
  lng: deviceLanguages().find(isLanguage) ?? 'en',
  fallbackLng: 'en',
  initAsync: false,
  // React already keeps text as text; `skipOnVariables` stops a title such as "{{count}}" from being filled in.
  interpolation: { escapeValue: false, skipOnVariables: true },
});

export function currentLanguage(): Language {
  return isLanguage(i18n.language) ? i18n.language : 'en';
}

export async function setLanguage(language: Language): Promise<void> {
  await i18n.changeLanguage(language);
  await AsyncStorage.setItem(STORAGE_KEY, language);
}

/** Switches to the language chosen earlier. Unreadable storage leaves the device's language. */
export async function restoreLanguage(): Promise<void> {
  const stored = await AsyncStorage.getItem(STORAGE_KEY).catch(() => null);
  if (isLanguage(stored)) await i18n.changeLanguage(stored);
}
