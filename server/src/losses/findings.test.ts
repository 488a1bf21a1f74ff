import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertHas } from '../../../dev/testing/claims/assertHas.ts';
import {
  arrival,
  entry,
  ORDER,
  reimbursement,
  settlements,
} from '../../../dev/testing/claims/records.ts';
import type { LedgerEntry } from '../amazon/reports/ledger.ts';
import type { Reimbursement } from '../amazon/reports/reimbursements.ts';
import { findFindings, type StockRecords } from './findings.ts';

const TWO_LOSSES = [entry('lostInWarehouse', 1), entry('lostInWarehouse', 5)];
const SHIPMENT = {
  shipmentRef: 'FBA15',
  sku: 'FROTHER',
  fnsku: 'X001',
  asin: 'B0SAMPLE01',
  shipped: 60,
  received: 54,
};
const RECEIPTS = [
  entry('received', 2, { reference: 'FBA15' }),
  entry('received', 6, { reference: 'FBA15' }),
];

function stock(
  ledger: LedgerEntry[],
  more: Partial<StockRecords> = {},
): StockRecords {
  return { ledger, inbound: [], arrivals: [], homeMarket: 'DE', ...more };
}

function owed(records: StockRecords, ...payments: Reimbursement[]): number[] {
  return findFindings(records, settlements(payments)).map(
    finding => finding.owedUnits,
  );
}

test('losses of one FNSKU, type and day are one finding', () => {
  const ledger = [
    entry('lostInWarehouse', 1, { units: 2 }),
    entry('lostInWarehouse', 1),
    entry('damagedInWarehouse', 1),
    entry('lostInWarehouse', 2),
    entry('lostInWarehouse', 1, { fnsku: 'X002' }),
  ];
  assert.deepEqual(owed(stock(ledger)), [3, 1, 1, 1]);
});

test('a loss at 23:30 UTC belongs to the next day in Central Europe', () => {
  const late = entry('lostInWarehouse', 1, {
    at: new Date('2026-03-01T23:30:00Z'),
  });
  assertHas(findFindings(stock([late]), settlements())[0], {
    occurredOn: '2026-03-02',
  });
});

test('a find offsets the oldest loss, once', () => {
  assert.deepEqual(owed(stock([...TWO_LOSSES, entry('found', 9)])), [0, 1]);
});

test('a find offsets neither a later loss nor damage', () => {
  const ledger = [
    entry('damagedInWarehouse', 1),
    entry('found', 2),
    entry('lostInWarehouse', 3),
  ];
  assert.deepEqual(owed(stock(ledger)), [1, 1]);
});

test('a payment without a case number offsets the oldest loss, once', () => {
  assert.deepEqual(
    owed(stock(TWO_LOSSES), reimbursement({ reason: 'lost' })),
    [0, 1],
  );
});

test('a payment with a case number offsets the loss of that case', () => {
  const [, newer] = findFindings(stock(TWO_LOSSES), settlements());
  assert.ok(newer);
  const paid = settlements(
    [reimbursement({ caseNumber: '111' })],
    [{ ...newer, caseNumber: '111' }],
  );
  assert.deepEqual(
    findFindings(stock(TWO_LOSSES), paid).map(finding => finding.owedUnits),
    [1, 0],
  );
});

test('one payment for two losses is shared between them', () => {
  const paid = settlements([reimbursement({ euros: '18.40', cashUnits: 2 })]);
  assert.deepEqual(
    findFindings(stock(TWO_LOSSES), paid).map(
      finding => finding.payments[0]?.euros,
    ),
    ['9.2', '9.2'],
  );
});

test('a payment for damage does not offset a lost unit', () => {
  const ledger = [entry('lostInWarehouse', 1), entry('damagedInWarehouse', 2)];
  assert.deepEqual(
    owed(stock(ledger), reimbursement({ reason: 'damaged' })),
    [1, 0],
  );
});

test('a payment without a reason gives way to a find, and offsets the damage', () => {
  const ledger = [
    entry('lostInWarehouse', 1),
    entry('damagedInWarehouse', 2),
    entry('found', 25),
  ];
  assert.deepEqual(owed(stock(ledger), reimbursement()), [0, 0]);
});

test('a payment for an order offsets no finding', () => {
  assert.deepEqual(
    owed(stock(TWO_LOSSES), reimbursement({ orderRef: ORDER })),
    [1, 1],
  );
});

test('a repayment in kind counts once, though both reports show it', () => {
  const inKind = reimbursement({ euros: '0.00', cashUnits: 0, unitsInKind: 1 });
  assert.deepEqual(
    owed(stock([...TWO_LOSSES, entry('credited', 20)]), inKind),
    [0, 1],
  );
});

test('no more is owed than Amazon counts as unreconciled', () => {
  assert.deepEqual(
    owed(
      stock([entry('lostInWarehouse', 1, { units: 3, unreconciledUnits: 1 })]),
    ),
    [1],
  );
});

test('a find that Amazon has reconciled is not taken off a second time', () => {
  const ledger = [
    entry('lostInWarehouse', 1, { units: 3, unreconciledUnits: 2 }),
    entry('found', 4),
  ];
  assert.deepEqual(owed(stock(ledger)), [2]);
});

test('a return damaged by the carrier is no finding when it is written off', () => {
  const arrivals = [arrival({ amazonAtFault: true })];
  assert.deepEqual(
    owed(stock([entry('damagedUnsellable', 14)], { arrivals })),
    [0],
  );
});

test('an inbound shortage dates from the first receipt and quotes the shipment', () => {
  const [finding] = findFindings(
    stock(RECEIPTS, { inbound: [SHIPMENT] }),
    settlements(),
  );
  assertHas(finding, {
    caseType: 'inboundShortage',
    owedUnits: 6,
    occurredOn: '2026-03-02',
    refs: ['FBA15'],
  });
});

test('a payment for four of six units short leaves two', () => {
  const paid = reimbursement({ reason: 'inbound', cashUnits: 4 });
  assert.deepEqual(owed(stock(RECEIPTS, { inbound: [SHIPMENT] }), paid), [2]);
});

test('a shipment that is complete, over or not counted is not short', () => {
  const inbound = [60, 61, null].map(received => ({ ...SHIPMENT, received }));
  assert.deepEqual(owed(stock(RECEIPTS, { inbound })), []);
});
