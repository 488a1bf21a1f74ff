import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  linesOf,
  readText,
} from '../../../../dev/testing/documents/summary.ts';

test('the codes on a receipt mean what its legend says', () => {
  const document = readText(`
    Tee        2,14 A
    Tasse      5,95 B
    SUMME      8,09
    A   7%     2,00    0,14
    B  19%     5,00    0,95`);
  assert.deepEqual(linesOf(document), [
    '1 | Tee | 2.00 | 0.07',
    '1 | Tasse | 5.00 | 0.19',
  ]);
});

test('lines without a rate are matched to the bases of the VAT summary', () => {
  const document = readText(`
    Désignation    Qté     Prix    Montant
    Miel             2    10,00      20,00
    Bougie           5     3,00      15,00
    Confiture        4     5,50      22,00
    Total HT                         57,00
    TVA 20 %      15,00     3,00
    TVA 5,5 %     42,00     2,31`);
  assert.deepEqual(linesOf(document), [
    '2 | Miel | 20.00 | 0.055',
    '5 | Bougie | 15.00 | 0.2',
    '4 | Confiture | 22.00 | 0.055',
  ]);
});

test('rates stay open when two lines fit the same base', () => {
  const document = readText(`
    Désignation    Qté     Prix    Montant
    Miel             2    10,00      20,00
    Bougie           5     4,00      20,00
    Total HT                         40,00
    TVA 20 %      20,00     4,00
    TVA 5,5 %     20,00     1,10`);
  assert.deepEqual(linesOf(document), [
    '2 | Miel | 20.00 | null',
    '5 | Bougie | 20.00 | null',
  ]);
});

test('a discount of 10 % is not taken for the VAT rate', () => {
  const document = readText(`
    Descrizione    Q.tà    Prezzo    Sconto    Importo    IVA
    Moka             10     10,00       10%      90,00     22`);
  assert.deepEqual(linesOf(document), ['10 | Moka | 90.00 | 0.22']);
});

test('a gross price with an unknown rate is kept whole', () => {
  const document = readText(`
    2 x Tasse                11,90
    Summe inkl. MwSt.        11,90`);
  assert.deepEqual(linesOf(document), ['2 | Tasse | 11.90 | null']);
});

test('net prices stay as they are under a total that includes VAT', () => {
  const document = readText(`
    2 x Tasse                10,00
    MwSt. 19%                 1,90
    Summe inkl. MwSt.        11,90`);
  assert.deepEqual(linesOf(document), ['2 | Tasse | 10.00 | 0.19']);
});

test('a rate column is told from a column of tax amounts', () => {
  const document = readText(`
    Item      Qty    Price       Net      VAT    VAT %
    Hammer      5    20.00    100.00    23.00    23.00`);
  assert.deepEqual(linesOf(document), ['5 | Hammer | 100.00 | 0.23']);
});

test('lines are matched to the tax where the summary prints no bases', () => {
  const document = readText(`
    2 x Miel       20,00
    5 x Bougie     15,00
    Total HT       35,00
    TVA 20 %        3,00
    TVA 5,5 %       1,10`);
  assert.deepEqual(linesOf(document), [
    '2 | Miel | 20.00 | 0.055',
    '5 | Bougie | 15.00 | 0.2',
  ]);
});

test('a rate whose tax covers only part of the order is not applied to all of it', () => {
  const document = readText(`
    2 x Tasse            11,90
    1 x Tee              10,70
    Summe                22,60
    inkl. 19% MwSt.       1,90`);
  assert.deepEqual(linesOf(document), [
    '2 | Tasse | 11.90 | null',
    '1 | Tee | 10.70 | null',
  ]);
});
