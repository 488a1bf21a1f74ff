import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertHas } from '../../../../dev/testing/claims/assertHas.ts';
import {
  readLine,
  type Cells,
} from '../../../../dev/testing/claims/reports.ts';
import { REIMBURSEMENTS_REPORT, type Reimbursement } from './reimbursements.ts';

function read(cells: Cells = {}): Promise<Reimbursement | undefined> {
  return readLine(REIMBURSEMENTS_REPORT, {
    'approval-date': '2026-03-14T07:49:55+00:00',
    'reimbursement-id': '7301',
    'case-id': '11480275301',
    'amazon-order-id': '',
    reason: 'Lost_Warehouse',
    sku: 'FROTHER',
    fnsku: 'X001',
    'currency-unit': 'EUR',
    'amount-per-unit': '9.20',
    'amount-total': '18.40',
    'quantity-reimbursed-cash': '2',
    'quantity-reimbursed-inventory': '0',
    'original-reimbursement-id': '',
    ...cells,
  });
}

test('a payment is read with its case, total and units', async () => {
  assert.deepEqual(await read(), {
    at: new Date('2026-03-14T07:49:55Z'),
    ref: '7301',
    originalRef: null,
    caseNumber: '11480275301',
    orderRef: null,
    sku: 'FROTHER',
    fnsku: 'X001',
    reason: 'lost',
    euros: '18.40',
    cashUnits: 2,
    unitsInKind: 0,
  });
});

test('other forms of the amount give the same euros', async () => {
  for (const amount of ['1141.18', '1141,18', '1.141,18', '1,141.18']) {
    assertHas(await read({ 'amount-total': amount }), { euros: '1141.18' });
  }
});

test('an amount that could be one or a thousand is a named error', async () => {
  await assert.rejects(
    read({ 'amount-total': '1.141' }),
    /unambiguous amount, found "1.141"/,
  );
});

test('a reversal keeps its signs and the payment that it undoes', async () => {
  const row = await read({
    reason: 'Reimbursement_Reversal',
    'amount-total': '-18,40',
    'quantity-reimbursed-cash': '-2',
    'original-reimbursement-id': '7300',
  });
  assertHas(row, { euros: '-18.40', cashUnits: -2, originalRef: '7300' });
});

test('złoty are not read as euros, but their units count', async () => {
  assertHas(await read({ 'currency-unit': 'PLN' }), {
    euros: null,
    cashUnits: 2,
  });
});

test('a garbled currency is a named error, not a foreign one', async () => {
  await assert.rejects(read({ 'currency-unit': 'EUR.' }), /currency code/);
});

test('a repayment in kind needs no amount, currency or cash units', async () => {
  const row = await read({
    'currency-unit': '',
    'amount-total': '',
    'quantity-reimbursed-cash': '',
    'quantity-reimbursed-inventory': '2',
  });
  assertHas(row, { euros: '0.00', cashUnits: 0, unitsInKind: 2 });
});

test('a payment for a loss without its units is a named error', async () => {
  await assert.rejects(
    read({ 'quantity-reimbursed-cash': '' }),
    /number of units that were paid for/,
  );
});

test('a fee correction needs no units', async () => {
  assertHas(
    await read({ reason: 'FeeCorrection', 'quantity-reimbursed-cash': '' }),
    { reason: 'other', cashUnits: 0 },
  );
});
