import { test } from 'node:test';
import { assertHas } from '../../../dev/testing/claims/assertHas.ts';
import {
  draft,
  filed,
  loss,
  message,
  NOW,
  payment,
} from '../../../dev/testing/claims/caseFiles.ts';
import { earlier, later } from '../time.ts';
import { assess, type Assessment } from './assess.ts';
import type { CaseFile } from './caseFile.ts';

const UNDERPAID = loss({
  owedUnits: 0,
  payments: [payment({ euros: '5.00' })],
});

function assessed(file: CaseFile, now = NOW, checkedAt = now): Assessment {
  const seller = {
    canReadCases: true,
    returnsCheckedAt: checkedAt,
    findingsCheckedAt: null,
  };
  return assess(file, seller, { now, hasDesk: true });
}

test('a draft falls due at Central European midnight before day 50', () => {
  assertHas(assessed(draft(), new Date('2026-04-26T21:59:59Z')), {
    state: 'draft',
    standing: 'waitsForWindow',
  });
  assertHas(assessed(draft(), new Date('2026-04-26T22:00:00Z')), {
    state: 'draft',
    standing: 'waitsForDesk',
  });
});

test('a draft expires when day 105 ends', () => {
  assertHas(assessed(draft(), new Date('2026-06-21T21:59:59Z')), {
    standing: 'waitsForDesk',
  });
  assertHas(assessed(draft(), new Date('2026-06-21T22:00:00Z')), {
    state: 'closed',
    standing: 'expired',
  });
});

test('a draft waits once the reports are over a day old', () => {
  assertHas(assessed(draft(), NOW, earlier(NOW, { hours: 24 })), {
    standing: 'waitsForDesk',
  });
  assertHas(assessed(draft(), NOW, earlier(NOW, { hours: 24, seconds: 1 })), {
    standing: 'waitsForReports',
  });
});

test('a follow-up waits on stale reports too', () => {
  const file = filed({
    loss: UNDERPAID,
    followedUpAmount: '5.00',
    messages: [message({ kind: 'followUp' })],
  });
  assertHas(assessed(file), { standing: 'waitsForDesk' });
  assertHas(assessed(file, NOW, earlier(NOW, { days: 2 })), {
    standing: 'waitsForReports',
  });
});

test('a claim that is handed over stays a draft until it has a number', () => {
  assertHas(
    assessed(
      draft({ handedOverAt: NOW, messages: [message({ handedOver: true })] }),
    ),
    { state: 'draft' },
  );
});

test('the price follows the purchases until the hand-over, and then stays', () => {
  const dearer = loss({ unitCost: '12.00' });
  assertHas(assessed(draft({ loss: dearer })), { unitCost: '12.00' });
  assertHas(assessed(draft({ loss: dearer, handedOverAt: NOW })), {
    unitCost: '10.00',
  });
});

test('a price unknown at the hand-over is taken once it is known', () => {
  assertHas(assessed(filed({ unitCost: null })), { unitCost: '10.00' });
});

test('a payment from before the claim is not the money of the case', () => {
  const file = filed({
    earlierPayments: ['paid'],
    loss: loss({ payments: [payment({ caseNumber: null })] }),
  });
  assertHas(assessed(file), { state: 'opened', units: 1, reimbursed: null });
});

test('units paid in the case before we knew its number count as claimed, once', () => {
  const file = filed({
    earlierPayments: ['paid'],
    loss: loss({ payments: [payment({ euros: '35.12', cashUnits: 2 })] }),
  });
  const expected = { units: 3, reimbursed: '35.12', shortfall: '17.56' };
  assertHas(assessed(file), expected);
  assertHas(assessed({ ...file, ...assessed(file) }), expected);
});

test('a case resolved without money is rejected only when the reports have had five days', () => {
  const file = filed({ amazonStatus: 'resolved', amazonUpdatedAt: NOW });
  assertHas(assessed(file, later(NOW, { days: 4 })), {
    state: 'closed',
    standing: 'resolvedUnpaid',
  });
  assertHas(assessed(file, later(NOW, { days: 5 })), {
    state: 'rejected',
    standing: 'refused',
  });
});

test('a late payment turns a rejected case into a reimbursed one', () => {
  const file = filed({
    state: 'rejected',
    amazonStatus: 'resolved',
    loss: loss({ owedUnits: 0, payments: [payment()] }),
  });
  assertHas(assessed(file), { state: 'reimbursed', reimbursed: '17.56' });
});

test('a transferred case is to be followed in Seller Central', () => {
  assertHas(assessed(filed({ amazonStatus: 'elsewhere' })), {
    state: 'opened',
    standing: 'followInSellerCentral',
  });
});

test('a short payment can be followed up for 60 days', () => {
  const file = filed({ loss: UNDERPAID });
  assertHas(assessed(file, later(NOW, { days: 60 })), { shortfall: '12.56' });
  assertHas(assessed(file, later(NOW, { days: 61 })), {
    shortfall: null,
    tooLow: true,
  });
});
