import type {
  CaseMessage,
  CaseState,
  CaseType,
  FindingState,
  Market,
  Standing,
} from '@margenfox/contract';
import type { Generated, JSONColumnType } from 'kysely';
import type { InboundItem } from '../../amazon/inbound.ts';
import type {
  CustomerReturn,
  Replacement,
} from '../../amazon/reports/customerReturns.ts';
import type { LedgerEntry } from '../../amazon/reports/ledger.ts';
import type { Reimbursement } from '../../amazon/reports/reimbursements.ts';
import type { SupportStatus } from '../../amazon/support.ts';
import type { Payment } from '../../losses/payments.ts';

export type LossKind = 'return' | 'finding';

interface OfSeller {
  sellerId: string;
}

interface LossesTable extends OfSeller {
  id: Generated<string>;
  kind: LossKind;
  /** Stays the same from one check to the next. */
  key: string;
  /** Losses that finds and payments offset together: an order and SKU, or an FNSKU. */
  pool: string;
  caseType: CaseType;
  asin: string;
  sku: string;
  market: Market;
  orderRef: string | null;
  wasReplaced: Generated<boolean>;
  fnsku: string | null;
  refs: Generated<string[]>;
  occurredOn: string;
  costedOn: string;
  claimableFrom: string;
  deadline: string;
  owedUnits: number;
  payments: JSONColumnType<Payment[]>;
  state: Generated<FindingState>;
}

export interface ClaimTables {
  customerReturns: CustomerReturn & OfSeller;
  replacements: Replacement & OfSeller;
  reimbursements: Reimbursement & OfSeller;
  reimbursementNotices: { ref: string; due: boolean } & OfSeller;
  ledgerEntries: LedgerEntry & OfSeller;
  inboundItems: InboundItem & OfSeller;
  losses: LossesTable;
  /** A view: each loss with its product, its prices per unit and its case. */
  lossDetails: LossesTable & {
    productId: string;
    title: string;
    imageUrl: string | null;
    packSize: number | null;
    unitCost: string | null;
    /** For a return: net sale price less fees. */
    unitPayout: string | null;
    caseId: string | null;
  };
  cases: OfSeller & {
    id: Generated<string>;
    lossId: string;
    reference: string;
    externalCaseId: string | null;
    state: Generated<CaseState>;
    standing: Standing;
    units: number;
    unitCost: string | null;
    unitPayout: string | null;
    /** Payments on the loss from before the claim, which are not the case's. */
    earlierPayments: string[];
    handedOverAt: Date | null;
    closedBySeller: Generated<boolean>;
    amazonStatus: SupportStatus | null;
    amazonUpdatedAt: Date | null;
    reimbursed: string | null;
    unitsInKind: Generated<number>;
    tooLow: Generated<boolean>;
    shortfall: string | null;
    /** What had been reimbursed when the last follow-up was made. */
    followedUpAmount: string | null;
    createdAt: Date;
    updatedAt: Date;
  };
  caseMessages: {
    id: Generated<string>;
    position: Generated<number>;
    caseId: string;
    /** `facts` is the service's own answer; `contact` came from Amazon's record. */
    kind: 'claim' | 'answer' | 'facts' | 'followUp' | 'contact';
    author: CaseMessage['author'];
    body: string;
    at: Date;
    handedOver: Generated<boolean>;
    sent: Generated<boolean>;
    contactRef: string | null;
  };
  automation: OfSeller & {
    autoOpenApproved: Generated<boolean>;
    dailyLimit: Generated<number>;
    used: Generated<number>;
    countedDay: string | null;
    countedUntil: Date | null;
  };
}
