import { getLocales, type Locale, useLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { useMemo } from 'react';
import { type Language, LANGUAGES } from '@domain/language';
import { en } from './en';
import { ko } from './ko';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const firstSpoken = (locales: Locale[]): Language =>
  locales.flatMap(({ languageCode }) => LANGUAGES.filter((known) => known === languageCode))[0] ?? 'en';

const i18n = createInstance();
void i18n.init({
  lng: firstSpoken(getLocales()),
  resources: { en: { translation: en }, ko: { translation: ko } },
  // React escapes text itself.
  interpolation: { escapeValue: false },
});

export const { t } = i18n;

export const language = (): Language => (i18n.language === 'ko' ? 'ko' : 'en');

/** Follows the phone's language. The root remounts the app on a change, so `t` needs no hook. */
export function usePhoneLanguage(): Language {
  const spoken = firstSpoken(useLocales());
  return useMemo(() => {
    void i18n.changeLanguage(spoken);
    return spoken;
  }, [spoken]);
}
