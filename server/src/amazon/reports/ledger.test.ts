import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertHas } from '../../../../dev/testing/claims/assertHas.ts';
import {
  readLine,
  type Cells,
} from '../../../../dev/testing/claims/reports.ts';
import { LEDGER_REPORT, type LedgerEntry } from './ledger.ts';

function read(cells: Cells = {}): Promise<LedgerEntry | undefined> {
  return readLine(LEDGER_REPORT, {
    Date: '03/04/2026',
    FNSKU: 'X001',
    ASIN: 'B0SAMPLE01',
    MSKU: 'FROTHER',
    Title: 'Frother, 3"" high',
    'Event Type': 'Adjustments',
    'Reference ID': '2041',
    Quantity: '-3',
    Reason: 'M',
    'Reconciled Quantity': '1',
    'Unreconciled Quantity': '2',
    'Date and Time': '2026-03-04T00:00:00+0100',
    ...cells,
  });
}

function kindsOf(reasons: string, Quantity: string): Promise<unknown[]> {
  return Promise.all(
    [...reasons].map(async Reason => (await read({ Reason, Quantity }))?.kind),
  );
}

test('a quoted ledger line is read with its units and reference', async () => {
  assert.deepEqual(await read(), {
    at: new Date('2026-03-03T23:00:00Z'),
    kind: 'lostInWarehouse',
    fnsku: 'X001',
    asin: 'B0SAMPLE01',
    sku: 'FROTHER',
    title: 'Frother, 3" high',
    reference: '2041',
    units: 3,
    unreconciledUnits: 2,
  });
});

test('reasons M and 5 are losses, and E is damage', async () => {
  assert.deepEqual(await kindsOf('M5E', '-1'), [
    'lostInWarehouse',
    'lostInWarehouse',
    'damagedInWarehouse',
  ]);
});

test('reasons 6, 7, H, K and U are damage to unsellable units', async () => {
  assert.deepEqual(
    await kindsOf('67HKU', '-1'),
    Array(5).fill('damagedUnsellable'),
  );
});

test('reason F is a find, and N a unit credited', async () => {
  assert.deepEqual(await kindsOf('FN', '1'), ['found', 'credited']);
});

test('regrading, merging, disposal and moving out are neither losses nor finds', async () => {
  assert.deepEqual(
    [...(await kindsOf('QOD4', '-1')), ...(await kindsOf('P3', '1'))],
    Array(6).fill(undefined),
  );
});

test('a shipment to a buyer is no loss', async () => {
  assert.equal(await read({ 'Event Type': 'Shipments' }), undefined);
});

test('an empty unreconciled quantity is unknown, not 0', async () => {
  assertHas(await read({ 'Unreconciled Quantity': '' }), {
    unreconciledUnits: null,
  });
});

test('a bare month in the Date column does not disturb the full time', async () => {
  assertHas(await read({ Date: '04/2023' }), {
    at: new Date('2026-03-03T23:00:00Z'),
  });
});

test('a bare month in place of the time is a named error', async () => {
  await assert.rejects(
    read({ 'Date and Time': '04/2023' }),
    /unambiguous date, found "04\/2023"/,
  );
});
