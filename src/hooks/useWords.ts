import type { Language } from '@margenfox/contract';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { i18n, languageOf } from '../shared/i18n/i18n';
import { usePreferences } from '../shared/services/preferences';
import { FORMATS, type Format } from '../shared/utils/format';

export interface Words {
  t: TFunction;
  format: Format;
  language: Language;
}

/** Texts, numbers and dates in the user's language. */
export function useWords(): Words {
  const { t } = useTranslation(undefined, { i18n });
  const language = usePreferences(languageOf);
  return { t, format: FORMATS[language], language };
}
