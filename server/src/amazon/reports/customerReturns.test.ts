import assert from 'node:assert/strict';
import { test } from 'node:test';
import { mapKeys } from 'es-toolkit';
import { assertHas } from '../../../../dev/testing/claims/assertHas.ts';
import {
  readLine,
  readText,
  reportText,
} from '../../../../dev/testing/claims/reports.ts';
import { REPLACEMENTS_REPORT, RETURNS_REPORT } from './customerReturns.ts';

const LINE = {
  'return-date': '2026-03-14T07:49:55+00:00',
  'order-id': '302-1',
  sku: 'FROTHER',
  fnsku: 'X001',
  'product-name': '"Milchschäumer 3" hoch',
  quantity: '2',
  'detailed-disposition': 'SELLABLE',
  'customer-comments': 'Zu laut',
};
const ROW = {
  at: new Date('2026-03-14T07:49:55Z'),
  orderRef: '302-1',
  sku: 'FROTHER',
  fnsku: 'X001',
  units: 2,
  amazonAtFault: false,
};

test("a return is read past a quote in the title, and without the buyer's comment", async () => {
  assert.deepEqual(await readLine(RETURNS_REPORT, LINE), ROW);
});

test("only damage by Amazon or the carrier is Amazon's fault", async () => {
  const faults = {
    DAMAGED: true,
    Carrier_Damaged: true,
    CUSTOMER_DAMAGED: false,
    DEFECTIVE: false,
    EXPIRED: false,
    '': false,
  };
  for (const [disposition, amazonAtFault] of Object.entries(faults)) {
    assertHas(
      await readLine(RETURNS_REPORT, {
        ...LINE,
        'detailed-disposition': disposition,
      }),
      { amazonAtFault },
    );
  }
});

test('other line ends give the same return', async () => {
  for (const lineEnd of ['\r\n', '\r', '\n\n', '\n\uFEFF']) {
    const text = reportText(RETURNS_REPORT, LINE).replaceAll('\n', lineEnd);
    assert.deepEqual(await readText(RETURNS_REPORT, text), [ROW]);
  }
});

test('other spellings of the headers give the same return', async () => {
  for (const separator of [' ', '_', '']) {
    const line = mapKeys(LINE, (_cell, header) =>
      header.toUpperCase().replaceAll('-', separator),
    );
    assert.deepEqual(await readLine(RETURNS_REPORT, line), ROW);
  }
});

test('other forms of the date give the same return', async () => {
  for (const date of [
    '2026-03-14T08:49:55+01:00',
    '2026-03-14 07:49:55',
    '14.03.2026 07:49:55 UTC',
  ]) {
    assert.deepEqual(
      await readLine(RETURNS_REPORT, { ...LINE, 'return-date': date }),
      ROW,
    );
  }
});

test('a date that could be March or April is a named error', async () => {
  await assert.rejects(
    readLine(RETURNS_REPORT, { ...LINE, 'return-date': '03/04/2026' }),
    /unambiguous date, found "03\/04\/2026"/,
  );
});

test('a translated header is a named error, not an empty report', async () => {
  const text = reportText(RETURNS_REPORT, LINE).replace('quantity', 'Menge');
  await assert.rejects(
    readText(RETURNS_REPORT, text),
    /lacks the columns quantity/,
  );
});

test('a return without a quantity is a named error', async () => {
  await assert.rejects(
    readLine(RETURNS_REPORT, { ...LINE, quantity: '' }),
    /whole number/,
  );
});

test('a replacement belongs to the original order', async () => {
  const line = {
    'shipment-date': '2026-03-14T07:49:55+00:00',
    sku: 'FROTHER',
    quantity: '1',
    'replacement-amazon-order-id': '302-2',
    'original-amazon-order-id': '302-1',
  };
  assert.deepEqual(await readLine(REPLACEMENTS_REPORT, line), {
    at: ROW.at,
    orderRef: '302-1',
    replacementOrderRef: '302-2',
    sku: 'FROTHER',
    units: 1,
  });
});
