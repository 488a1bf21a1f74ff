import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  gapOf,
  linesOf,
  readText,
} from '../../../../dev/testing/documents/summary.ts';

test('an unreadable line shows as a gap', () => {
  const document = readText(`
    Kaffeemaschine    111,53
    Zitrone             O,b5
    SUMME             112,18`);
  assert.equal(gapOf(document), '0.65');
});

test('a misread VAT rate shows as a gap, though the net total agrees', () => {
  const document = readText(`
    Artikel     Menge    Preis    MwSt    Betrag
    Kerze          10    10,00     10%    100,00
    Summe netto                           100,00
    Gesamtbetrag                          119,00`);
  assert.equal(gapOf(document), '9.00');
});

test('a document without a total is not checked', () => {
  assert.equal(gapOf(readText('2 x Tasse    10,00')), null);
});

test('a quantity that price and amount contradict is lowered and left unchecked', () => {
  const document = readText(`
    Artikel     Menge     Preis    Betrag
    Konsole         7    189,00    189,00
    Summe                          189,00`);
  assert.deepEqual(linesOf(document), ['1 | Konsole | 189.00 | null']);
  assert.equal(gapOf(document), null);
});

test('freight named in the small print is not a charge', () => {
  const document = readText(`
    2 x Tasse    10,00
    Summe        10,00
    Versand frei ab 50,00 €`);
  assert.equal(document.otherCharges, null);
});

test('a price per 100 that the page does not state leaves the total unchecked', () => {
  const document = readText(`
    Artikel     Menge     Preis    Betrag
    Schraube      200      4,50      9,00
    Summe                            9,00`);
  assert.deepEqual(linesOf(document), ['200 | Schraube | 9.00 | null']);
  assert.equal(gapOf(document), null);
});

test('a price per 100 that the header states is checked', () => {
  const document = readText(`
    Artikel     Menge   Preis/100    Betrag
    Schraube      200        4,50      9,00
    Summe                              9,00`);
  assert.equal(gapOf(document), '0.00');
});

test('totals side by side under their labels are checked', () => {
  const document = readText(`
    Concepto    Cantidad    Precio    Importe
    Peonza            10      4,00      40,00

    Base imponible    % IVA    Cuota    Total
             40,00       21     8,40    48,40`);
  assert.deepEqual(linesOf(document), ['10 | Peonza | 40.00 | 0.21']);
  assert.equal(gapOf(document), '0.00');
});
