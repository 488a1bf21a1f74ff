import type { Language } from '@margenfox/contract';
import { de, type Texts } from './texts/de.ts';
import { en } from './texts/en.ts';

export type { Texts };
export const TEXTS: Record<Language, Texts> = { de, en };
