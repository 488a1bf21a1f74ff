import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  march,
  ORDER,
  reimbursement,
} from '../../../dev/testing/claims/records.ts';
import type { Reimbursement } from '../amazon/reports/reimbursements.ts';
import { paymentsByPool, returnPool, stockPool } from './payments.ts';

const sale = { orderRef: ORDER, sku: 'FROTHER' };
const filed = { ...sale, pool: returnPool(sale), caseNumber: '111' };
const reversal = reimbursement({
  ref: 'reversal',
  originalRef: 'paid',
  at: march(22),
  euros: '-10.00',
  cashUnits: -1,
});

function poolsOf(details: Partial<Reimbursement>): string[] {
  return [...paymentsByPool([reimbursement(details)], [filed]).keys()];
}

/** Euros, units in cash and units in kind. */
function net(...rows: Reimbursement[]): unknown[] {
  return [...paymentsByPool(rows, []).values()]
    .flat()
    .map(({ euros, cashUnits, unitsInKind }) => [
      euros,
      cashUnits,
      unitsInKind,
    ]);
}

test('a payment without an order is matched by its case number', () => {
  assert.deepEqual(poolsOf({ caseNumber: '111' }), [filed.pool]);
});

test('a payment without a case number is matched by order and SKU', () => {
  assert.deepEqual(poolsOf({ orderRef: ORDER }), [filed.pool]);
});

test('a payment for another order in the same case stays with that order', () => {
  assert.deepEqual(poolsOf({ caseNumber: '111', orderRef: 'other' }), [
    returnPool({ ...sale, orderRef: 'other' }),
  ]);
});

test('a payment for another product in the same case stays with that product', () => {
  assert.deepEqual(poolsOf({ caseNumber: '111', sku: 'LAMP', fnsku: 'X002' }), [
    stockPool({ fnsku: 'X002' }),
  ]);
});

test('a reversal undoes the payment that it names', () => {
  assert.deepEqual(net(reimbursement(), reversal), [['0.00', 0, 0]]);
});

test('a reversal of all the money undoes the units without naming them', () => {
  assert.deepEqual(net(reimbursement(), { ...reversal, cashUnits: 0 }), [
    ['0.00', 0, 0],
  ]);
});

test('a reversal of one unit in three leaves two paid', () => {
  assert.deepEqual(
    net(reimbursement({ euros: '30.00', cashUnits: 3 }), reversal),
    [['20.00', 2, 0]],
  );
});

test('a reversal that names no payment undoes the one before it, not the one after', () => {
  const again = reimbursement({ ref: 'again', at: march(25), euros: '12.00' });
  assert.deepEqual(
    net(reimbursement(), { ...reversal, originalRef: null }, again),
    [
      ['0.00', 0, 0],
      ['12.00', 1, 0],
    ],
  );
});

test('the reversal of a payment that we never saw changes nothing', () => {
  assert.deepEqual(net(reimbursement({ ref: 'other' }), reversal), [
    ['10.00', 1, 0],
  ]);
});

test('a top-up that names the unit again adds money and no unit', () => {
  const topUp = reimbursement({
    ref: 'top-up',
    originalRef: 'paid',
    euros: '7.56',
  });
  assert.deepEqual(net(reimbursement(), topUp), [['17.56', 1, 0]]);
});

test('cash swapped for a unit leaves one unit paid in kind', () => {
  assert.deepEqual(net(reimbursement(), { ...reversal, unitsInKind: 1 }), [
    ['0.00', 0, 1],
  ]);
});
