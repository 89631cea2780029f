import 'intl-pluralrules';
import {LANGUAGES, languageSchema, localeOf, type Language} from '@amps/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {currentUser, useSession} from '@store/session';
import {createInstance} from 'i18next';
import moment from 'moment';
import 'moment/locale/fr';
import 'moment/locale/sw';
import {initReactI18next} from 'react-i18next';
import {create} from 'zustand';
import {en} from './en';
import {fr} from './fr';
import {sw} from './sw';
import {SWAHILI_AGES} from './sw/ages';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  fr: 'Français',
  sw: 'Kiswahili',
};

const STORAGE_KEY = 'amps.language';

function deviceLanguage(): Language {
  const {locale} = new Intl.DateTimeFormat().resolvedOptions();
  return LANGUAGES.find(language => locale.split('-')[0] === language) ?? 'en';
}

const useChosenLanguage = create(() => ({language: deviceLanguage()}));

export const i18n = createInstance({
  resources: {en, fr, sw},
  lng: currentLanguage(),
  fallbackLng: 'en',
  ns: Object.keys(en),
  defaultNS: 'common',
  initAsync: false,
  // Strings are drawn as text, never as markup.
  interpolation: {escapeValue: false},
});
void i18n.use(initReactI18next).init();
moment.updateLocale('sw', {relativeTime: SWAHILI_AGES});
// Importing or updating a locale makes it moment's global one.
moment.locale(currentLanguage());

function apply(language: Language): void {
  moment.locale(language);
  useChosenLanguage.setState({language});
  void i18n.changeLanguage(language);
}

/** The choice belongs to the phone, so it holds on the sign-in screens too. */
export function setLanguage(language: Language): void {
  apply(language);
  AsyncStorage.setItem(STORAGE_KEY, language).catch(console.warn);
}

export async function restoreLanguage(): Promise<void> {
  const stored = languageSchema.safeParse(await AsyncStorage.getItem(STORAGE_KEY));
  if (stored.success) apply(stored.data);
}

export function currentLanguage(): Language {
  return useChosenLanguage.getState().language;
}

export function useLanguage(): Language {
  return useChosenLanguage(state => state.language);
}

/** The language with the user's country, which together decide how amounts are written. */
export function currentLocale(): string {
  const country = currentUser()?.country;
  return country ? localeOf(currentLanguage(), country) : currentLanguage();
}

export function useLocale(): string {
  useLanguage();
  useSession(state => state.user?.country);
  return currentLocale();
}

/** For a key that is only known at run time. Null if there is no such string. */
export function textForKey(key: string, values: Record<string, unknown> = {}): string | null {
  const {count} = values;
  const options = {count: typeof count === 'number' ? count : undefined, replace: values};
  return i18n.exists(key, options) ? i18n.t(key, {...options, defaultValue: ''}) : null;
}
