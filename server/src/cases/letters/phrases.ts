import type { CaseType } from '@margenfox/contract';
import type { TextLanguage } from '../../format.ts';

export type Label =
  | 'order'
  | 'units'
  | 'refundedOn'
  | 'replacedOn'
  | 'recordedOn'
  | 'references'
  | 'unitCost'
  | 'purchase'
  | 'ourReference';

/** Everything that we say to Amazon, in one market's language. */
export interface Phrases {
  language: TextLanguage;
  subject: string;
  greeting: string;
  whatHappened: Record<CaseType, string>;
  labels: Record<Label, string>;
  askForPayout(amount: string): string;
  askForCost(amount: string): string;
  askWithoutAmount: string;
  factsFollow: string;
  askForRest(paid: string, rest: string): string;
  closing: string;
}
