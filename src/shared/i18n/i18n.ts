import { languageSchema, type Language } from '@margenfox/contract';
import { createInstance } from 'i18next';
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

export const i18n = createInstance();

i18n.init({
  lng: languageOf(usePreferences.getState()),
  resources: { de: { translation: de }, en: { translation: en } },
  // Text is never rendered as markup.
  interpolation: { escapeValue: false },
});

usePreferences.subscribe(preferences => {
  if (i18n.language !== languageOf(preferences)) {
    i18n.changeLanguage(languageOf(preferences));
  }
});
