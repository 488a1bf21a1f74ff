import { z } from 'zod';
import { lossSchema } from './losses.ts';
import { decimalSchema, pageQuerySchema, timeSchema } from './wire.ts';

export const MAX_ANSWER_LENGTH = 4000;

const caseStateSchema = z.enum([
  'draft',
  'opened',
  'awaitingReply',
  'answered',
  'reimbursed',
  'rejected',
  'closed',
]);
export type CaseState = z.infer<typeof caseStateSchema>;

export const OPEN_CASE_STATES: CaseState[] = [
  'draft',
  'opened',
  'awaitingReply',
  'answered',
];

/** What an open case waits for, or how a resolved one ended. */
const standingSchema = z.enum([
  'waitsForWindow',
  'waitsForReports',
  'waitsForDesk',
  'waitsForAmazon',
  'sellerToFile',
  'sellerToAnswer',
  'sellerToSend',
  'followInSellerCentral',
  'paid',
  'resolvedUnpaid',
  'refused',
  'nothingOwed',
  'expired',
  'closedBySeller',
]);
export type Standing = z.infer<typeof standingSchema>;

export const NEEDS_SELLER: Standing[] = [
  'sellerToFile',
  'sellerToAnswer',
  'sellerToSend',
];

export const caseMessageSchema = z.object({
  id: z.string(),
  author: z.enum(['seller', 'service', 'marketplace']),
  body: z.string(),
  at: timeSchema,
  /** False while a message of ours has not been filed with Amazon. */
  sent: z.boolean(),
});
export type CaseMessage = z.infer<typeof caseMessageSchema>;

export const caseSchema = lossSchema.extend({
  /** Our short reference, which the claim's subject carries. */
  reference: z.string(),
  findingId: z.string().nullable(),
  returnId: z.string().nullable(),
  orderRef: z.string().nullable(),
  externalCaseId: z.string().nullable(),
  state: caseStateSchema,
  standing: standingSchema,
  /** Units × purchase price. */
  claimed: decimalSchema.nullable(),
  /** For a return: net sale price less fees, which is what its claim asks for. */
  expectedPayout: decimalSchema.nullable(),
  reimbursed: decimalSchema.nullable(),
  unitsInKind: z.int(),
  tooLow: z.boolean(),
  /** What a follow-up would ask for, while one can be sent. */
  shortfall: decimalSchema.nullable(),
  lastMessage: caseMessageSchema.nullable(),
  createdAt: timeSchema,
});
export type Case = z.infer<typeof caseSchema>;

export const caseDetailSchema = caseSchema.extend({
  messages: z.array(caseMessageSchema),
  /** The prepared follow-up for the shortfall. */
  followUp: z.string().nullable(),
  sellerCentralUrl: z.string(),
});
export type CaseDetail = z.infer<typeof caseDetailSchema>;

const caseGroupSchema = z.enum(['open', 'resolved']);
export type CaseGroup = z.infer<typeof caseGroupSchema>;

export const casesQuerySchema = pageQuerySchema.extend({
  group: caseGroupSchema.optional(),
});

const claimableSchema = z.object({
  /** When the oldest report behind the list was read; null before the first check. */
  checkedAt: timeSchema.nullable(),
  /** Whether that was within the last day. If not, nothing can be claimed. */
  current: z.boolean(),
  count: z.int(),
  /** The sum of the amounts that are known. */
  amount: decimalSchema.nullable(),
  withoutAmount: z.int(),
});
export type Claimable = z.infer<typeof claimableSchema>;

export const casesSummarySchema = z.object({
  returns: claimableSchema,
  findings: claimableSchema,
  casesNeedingSeller: z.int(),
  recovered: decimalSchema,
  /** Who takes claims to Amazon. */
  filedBy: z.enum(['desk', 'seller']),
});
export type CasesSummary = z.infer<typeof casesSummarySchema>;

export const caseNumberSchema = z.object({
  externalCaseId: z
    .string()
    .overwrite(text => text.replace(/[\s#]/g, ''))
    .regex(/^\d{8,15}$/, "Expected the digits of Amazon's case number"),
});

export const answerSchema = z.object({
  body: z.string().trim().min(1).max(MAX_ANSWER_LENGTH),
});

/** What the seller pastes into Seller Central, and where. */
export const filingSchema = z.object({ text: z.string(), url: z.string() });
export type Filing = z.infer<typeof filingSchema>;
