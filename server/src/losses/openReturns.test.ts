import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertHas } from '../../../dev/testing/claims/assertHas.ts';
import {
  arrival,
  march,
  ORDER,
  refund,
  reimbursement,
  settlements,
} from '../../../dev/testing/claims/records.ts';
import { findReturns } from './openReturns.ts';

const replacement = refund({ ref: 'second order', itemAmount: null });
const twoUnits = refund({ units: 2, soldUnits: 2, itemAmount: '59.98' });
const repaid = reimbursement({ orderRef: ORDER });

function owed(...records: Parameters<typeof findReturns>): number[] {
  return findReturns(...records).map(loss => loss.owedUnits);
}

test('a refund of shipping alone is no return', () => {
  assert.deepEqual(owed([refund({ itemAmount: '0' })], [], settlements()), []);
});

test('a refund of one and a half of two units expects one back', () => {
  assert.deepEqual(
    owed([{ ...twoUnits, itemAmount: '44.99' }], [], settlements()),
    [1],
  );
});

test('a third of 20.00, rounded down, is a full refund', () => {
  const third = refund({
    itemAmount: '6.66',
    unitPrice: '6.6667',
    soldUnits: 3,
  });
  assert.deepEqual(owed([third], [], settlements()), [1]);
});

test('a refund of a sale without a known price is no return', () => {
  assert.deepEqual(owed([refund({ unitPrice: null })], [], settlements()), []);
});

test('a unit that comes back offsets the oldest refund', () => {
  const refunds = [
    refund({ soldUnits: 2 }),
    refund({ soldUnits: 2, ref: 'later', occurredOn: '2026-03-10' }),
  ];
  assert.deepEqual(owed(refunds, [arrival()], settlements()), [0, 1]);
});

test('a unit that was replaced and then refunded is owed once', () => {
  assert.deepEqual(owed([replacement, refund()], [], settlements()), [1]);
});

test('a replaced unit that came back on either order is not owed', () => {
  for (const orderRef of [ORDER, 'second order']) {
    assert.deepEqual(
      owed([replacement], [arrival({ orderRef })], settlements()),
      [0],
    );
  }
});

test('a replaced unit that was repaid on the replacement order is not owed', () => {
  const paid = settlements([reimbursement({ orderRef: 'second order' })]);
  assert.deepEqual(owed([replacement], [], paid), [0]);
});

test('a unit repaid in kind is not owed', () => {
  const inKind = { ...repaid, euros: '0.00', cashUnits: 0, unitsInKind: 1 };
  assert.deepEqual(owed([refund()], [], settlements([inKind])), [0]);
});

test('a unit repaid in another currency is not owed', () => {
  assert.deepEqual(
    owed([refund()], [], settlements([{ ...repaid, euros: null }])),
    [0],
  );
});

test('the unit that never came back is not called damaged once the damaged one is repaid', () => {
  const [loss] = findReturns(
    [twoUnits],
    [arrival({ amazonAtFault: true })],
    settlements([repaid]),
  );
  assertHas(loss, { owedUnits: 1, caseType: 'notReturned' });
});

test('of two units that came back, the damaged one is owed as damaged', () => {
  const [loss] = findReturns(
    [twoUnits],
    [arrival(), arrival({ amazonAtFault: true })],
    settlements(),
  );
  assertHas(loss, { owedUnits: 1, caseType: 'returnedDamaged' });
});

test('a second payment for the same order and SKU counts, whether or not it names the unit again', () => {
  for (const cashUnits of [0, 1]) {
    const rest = {
      ...repaid,
      ref: 'rest',
      at: march(25),
      euros: '7.56',
      cashUnits,
    };
    const [loss] = findReturns([refund()], [], settlements([repaid, rest]));
    assert.deepEqual(
      loss?.payments.map(payment => payment.euros),
      ['10', '7.56'],
    );
  }
});
