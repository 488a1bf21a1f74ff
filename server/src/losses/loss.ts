import type { CaseType, Market } from '@margenfox/contract';
import type { Balance } from './offsetting.ts';
import type { Payment } from './payments.ts';

/** A return or a finding, as a check works it out. */
export interface FoundLoss extends Balance {
  key: string;
  pool: string;
  caseType: CaseType;
  asin: string;
  sku: string;
  title: string;
  market: Market;
  occurredOn: string;
  costedOn: string;
  orderRef: string | null;
  wasReplaced: boolean;
  fnsku: string | null;
  refs: string[];
}

/** What both checks know of money and cases. */
export interface Settlements {
  paymentsByPool: Map<string, Payment[]>;
  caseNumbersByKey: Map<string, string>;
}
