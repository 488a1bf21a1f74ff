import type { CaseFile, Message } from '../../../server/src/cases/caseFile.ts';
import type { LossDetails } from '../../../server/src/losses/lossView.ts';
import type { Payment } from '../../../server/src/losses/payments.ts';
import { ORDER } from './records.ts';

/** Day 60 after the refund of `loss`. */
export const NOW = new Date('2026-05-07T12:00:00Z');
export const CASE_NUMBER = '11480275301';

/** One unit that was refunded and never came back. It cost 10.00, and Amazon owes 17.56. */
export function loss(details: Partial<LossDetails> = {}): LossDetails {
  return {
    id: 'loss',
    sellerId: 'seller',
    kind: 'return',
    key: 'key',
    pool: 'pool',
    caseType: 'notReturned',
    asin: 'B0SAMPLE01',
    sku: 'FROTHER',
    market: 'DE',
    orderRef: ORDER,
    wasReplaced: false,
    fnsku: null,
    refs: [],
    occurredOn: '2026-03-08',
    costedOn: '2026-03-01',
    claimableFrom: '2026-04-27',
    deadline: '2026-06-21',
    owedUnits: 1,
    payments: [],
    state: 'caseOpened',
    productId: 'product',
    title: 'Frother',
    imageUrl: null,
    packSize: 1,
    unitCost: '10.00',
    unitPayout: '17.56',
    caseId: 'case',
    ...details,
  };
}

export function payment(details: Partial<Payment> = {}): Payment {
  return {
    ref: 'paid',
    at: NOW.toISOString(),
    reason: 'other',
    caseNumber: CASE_NUMBER,
    euros: '17.56',
    cashUnits: 1,
    unitsInKind: 0,
    ...details,
  };
}

export function message(details: Partial<Message> = {}): Message {
  return {
    id: 'message',
    position: 1,
    caseId: 'case',
    kind: 'claim',
    author: 'service',
    body: '',
    at: NOW,
    handedOver: false,
    sent: false,
    contactRef: null,
    ...details,
  };
}

export function draft(details: Partial<CaseFile> = {}): CaseFile {
  return {
    id: 'case',
    sellerId: 'seller',
    lossId: 'loss',
    reference: 'MF-0A1B2C3D',
    externalCaseId: null,
    state: 'draft',
    standing: 'waitsForWindow',
    units: 1,
    unitCost: '10.00',
    unitPayout: '17.56',
    earlierPayments: [],
    handedOverAt: null,
    closedBySeller: false,
    amazonStatus: null,
    amazonUpdatedAt: null,
    reimbursed: null,
    unitsInKind: 0,
    tooLow: false,
    shortfall: null,
    followedUpAmount: null,
    createdAt: NOW,
    updatedAt: NOW,
    loss: loss(),
    messages: [message()],
    ...details,
  };
}

export function filed(details: Partial<CaseFile> = {}): CaseFile {
  return draft({
    externalCaseId: CASE_NUMBER,
    state: 'opened',
    standing: 'waitsForAmazon',
    handedOverAt: NOW,
    messages: [message({ sent: true })],
    ...details,
  });
}
