import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  gapOf,
  linesOf,
  readText,
} from '../../../../dev/testing/documents/summary.ts';

test('27,80 and 1.250 are read with a decimal comma', () => {
  const document = readText(`
    Artikel     Menge    Preis    Betrag
    Kerze           1    27,80     27,80
    Docht       1.250     0,02     25,00`);
  assert.deepEqual(linesOf(document), [
    '1 | Kerze | 27.80 | null',
    '1250 | Docht | 25.00 | null',
  ]);
});

test('27.80 and 1.250 are read with a decimal point', () => {
  const document = readText(`
    Artikel     Menge    Preis    Betrag
    Kerze           1    27.80     27.80
    Wachs       1.250     8.00     10.00`);
  assert.deepEqual(linesOf(document), [
    '1 | Kerze | 27.80 | null',
    '1.25 | Wachs | 10.00 | null',
  ]);
});

test('thousands set off by a space stay in the amount', () => {
  const document = readText(`
    Désignation    Qté      Prix      Montant
    Lampe           10    123,45     1 234,50`);
  assert.deepEqual(linesOf(document), ['10 | Lampe | 1234.50 | null']);
});

test('an amount on the row below its item is found', () => {
  const document = readText(`
    Artikel     Menge    Preis    Betrag
    Kerze          10     5,00
    Rabatt 10%                     45,00
    Summe                          45,00`);
  assert.deepEqual(linesOf(document), ['10 | Kerze | 45.00 | null']);
  assert.equal(document.otherCharges, null);
});

test('an item at the foot of a page is found', () => {
  const document = readText(
    `Kaffeemaschine    109,99
     Zitrone             0,65`,
    `Butter              1,54
     SUMME             112,18`,
  );
  assert.equal(linesOf(document)[1], '1 | Zitrone | 0.65 | null');
  assert.equal(gapOf(document), '0.00');
});

test('a discount row with a reference and a trailing minus comes off its item', () => {
  const document = readText(`
    7310021 Pfanne          20.99
    0000355 /7310021         2.00-
    TOTAL                   18.99`);
  assert.deepEqual(linesOf(document), ['1 | 7310021 Pfanne | 18.99 | null']);
});

test('a discount on the whole order does not come off the last item', () => {
  const document = readText(`
    Pfanne      20,00
    Topf        30,00
    Rabatt 10%  -5,00
    Summe       45,00`);
  assert.equal(linesOf(document)[1], '1 | Topf | 30.00 | null');
  assert.equal(document.otherCharges?.toFixed(2), '-5.00');
});

test('a quantity row belongs to the item above or below that it multiplies to', () => {
  const document = readText(`
    Seife              5,98
      2 Stk x 2,99
    Kamm               1,49
      3 x 1,10
    Schwamm            3,30
    SUMME             10,77`);
  assert.deepEqual(linesOf(document), [
    '2 | Seife | 5.98 | null',
    '1 | Kamm | 1.49 | null',
    '3 | Schwamm | 3.30 | null',
  ]);
});

test('a pack size in a title is not a quantity', () => {
  const document = readText(`
    Batterien 10 Stk    4,99
    SUMME               4,99`);
  assert.deepEqual(linesOf(document), ['1 | Batterien 10 Stk | 4.99 | null']);
});

test('a deposit on a receipt is a charge', () => {
  const document = readText(`
    Limonade    1,29
    Pfand       0,25
    SUMME       1,54`);
  assert.deepEqual(linesOf(document), ['1 | Limonade | 1.29 | null']);
  assert.equal(document.otherCharges?.toFixed(2), '0.25');
});

test('a lone price is per unit when only that makes the total', () => {
  const document = readText(`
    Teapot       9.50
    Qty: 4
    Total       38.00`);
  assert.deepEqual(linesOf(document), ['4 | Teapot | 38.00 | null']);
});

test('a product called Total does not end the table', () => {
  const document = readText(`
    Item              Qty    Price    Amount
    Total Care          6     2.00     12.00
    Floss               2     1.50      3.00`);
  assert.equal(document.lines.length, 2);
});

test('an amount carried over to the next page is not a line', () => {
  const document = readText(
    `Artikel     Menge    Preis    Betrag
     Kerze           2     5,00     10,00
     Übertrag                       10,00`,
    `Übertrag                       10,00
     Docht           3     1,00      3,00
     Summe                          13,00`,
  );
  assert.equal(document.lines.length, 2);
  assert.equal(gapOf(document), '0.00');
});

test('an EAN comes from the rows of its item, never from a GLN or an article number', () => {
  const document = readText(`
    GLN 4012345000009
    Nr.         Artikel     Menge    Preis    Betrag
    96385074    Kerze           2     5,00     10,00
    17          Docht           3     1,00      3,00
                EAN 4006381333931`);
  assert.deepEqual(
    document.lines.map(line => line.ean),
    [null, '4006381333931'],
  );
});

test('an amount on a row of its own belongs to the name above it', () => {
  const document = readText(`
    Auriculares
    Cantidad: 2
    Precio unitario: 15,95 €
    31,90 €
    Cable
    Cantidad: 1
    7,50 €
    Total: 39,40 €`);
  assert.deepEqual(linesOf(document), [
    '2 | Auriculares | 31.90 | null',
    '1 | Cable | 7.50 | null',
  ]);
});

test('the first item under a column named Subtotal is not a total', () => {
  const document = readText(`
    Concepto    Cantidad    Precio    Subtotal
    Sartén            10      8,50       85,00
    Olla               2      9,50       19,00`);
  assert.equal(document.lines.length, 2);
});
