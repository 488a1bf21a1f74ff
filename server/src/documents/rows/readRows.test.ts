import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readText } from '../../../../dev/testing/documents/summary.ts';

const TABLE = `
  Item     Qty    Price    Amount
  Mug        2     5.00     10.00
  Total                     10.00`;

for (const title of [
  'Gutschrift',
  'Credit note',
  'Avoir',
  'Nota di credito',
  'Factura rectificativa',
]) {
  test(`a page titled "${title}" is refused`, () => {
    assert.throws(() => readText(`${title} 17${TABLE}`), {
      failure: 'creditNote',
    });
  });
}

test('a currency named only in the heading is refused', () => {
  assert.throws(() => readText(`Currency: CHF${TABLE}`), {
    failure: 'otherCurrency',
  });
});

test('prices in dollars are refused', () => {
  assert.throws(() => readText('2 x Mug   $10.00'), {
    failure: 'otherCurrency',
  });
});

test('prices in euros are read when the total is repeated in zloty', () => {
  const document = readText(
    '2 x Mug   10,00 €\nTotal   10,00 €\nEquals   43,10 PLN',
  );
  assert.equal(document.lines.length, 1);
});

test('the invoice date is preferred to earlier dates on the page', () => {
  const heading =
    'Date de livraison : 01/03/2026\nDate de facture : 4 mars 2026';
  assert.equal(readText(heading + TABLE).date, '2026-03-04');
});

test('the month comes first when another date proves it', () => {
  const heading = 'Invoice date: 03/04/2026\nDue: 03/18/2026';
  assert.equal(readText(heading + TABLE).date, '2026-03-04');
});

test('the buyer is not taken for the supplier', () => {
  const heading = 'Bill to\nSam Trading Ltd\n\nMugs & More Ltd';
  assert.equal(readText(heading + TABLE).supplier, 'Mugs & More Ltd');
});
