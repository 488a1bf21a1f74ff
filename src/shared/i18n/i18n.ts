import { languageSchema, type Language } from '@margenfox/contract';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { findBestLanguageTag } from 'react-native-localize';
import { usePreferences, type Preferences } from '../services/preferences';
import { de } from './de';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function languageOf({ language }: Preferences): Language {
  if (language !== 'system') {
    return language;
  }
  return findBestLanguageTag(languageSchema.options)?.languageTag ?? 'en';
}

i18next.use(initReactI18next).init({
  lng: languageOf(usePreferences.getState()),
  resources: { de: { translation: de }, en: { translation: en } },
  // Text is never rendered as markup.
  interpolation: { escapeValue: false },
});

usePreferences.subscribe(preferences => {
  if (i18next.language !== languageOf(preferences)) {
    i18next.changeLanguage(languageOf(preferences));
  }
});
