import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import {
  makeCii,
  makeUbl,
} from '../../../../dev/testing/documents/eInvoice.ts';
import { BOOKS, PUZZLES } from '../../../../dev/testing/documents/invoice.ts';
import { gapOf, linesOf } from '../../../../dev/testing/documents/summary.ts';
import type { PurchaseDocument } from '../document.ts';
import { parseEInvoice, readEInvoice } from './readEInvoice.ts';

function read(xml: Buffer | string): PurchaseDocument {
  const invoice = parseEInvoice(Buffer.from(xml));
  const document = invoice && readEInvoice(invoice);
  assert.ok(document);
  return document;
}

for (const [syntax, make] of Object.entries({ CII: makeCii, UBL: makeUbl })) {
  describe(syntax, () => {
    test('an invoice gives its heading and its lines', () => {
      const document = read(make());
      assert.equal(document.supplier, 'Spielwaren Nord GmbH');
      assert.equal(document.date, '2026-03-05');
      assert.equal(document.number, 'RE-1042');
      assert.deepEqual(linesOf(document), [
        '12 | Holzpuzzle Bauernhof | 90.00 | 0.19',
        '5 | Malbuch Tiere | 13.90 | 0.07',
      ]);
    });

    test('50 pieces at 2.00 per 100 cost 1.00', () => {
      const line = {
        ...BOOKS,
        quantity: '50',
        price: '2.00',
        baseQuantity: '100',
        amount: '1.00',
      };
      assert.deepEqual(linesOf(read(make({ lines: [line] }))), [
        '50 | Malbuch Tiere | 1.00 | 0.07',
      ]);
    });

    test('a base quantity that repeats the ordered quantity does not divide the cost', () => {
      const line = {
        ...BOOKS,
        quantity: '5',
        price: '10.00',
        baseQuantity: '5',
        amount: '50.00',
      };
      assert.deepEqual(linesOf(read(make({ lines: [line] }))), [
        '5 | Malbuch Tiere | 50.00 | 0.07',
      ]);
    });

    test('a stated amount is kept when price times quantity gives less', () => {
      const line = {
        ...PUZZLES,
        title: 'Kabel',
        quantity: '300',
        price: '304.93',
        baseQuantity: '100',
        amount: '1719.31',
      };
      assert.deepEqual(linesOf(read(make({ lines: [line] }))), [
        '300 | Kabel | 1719.31 | 0.19',
      ]);
    });

    test('charges inside a line are not counted again', () => {
      const line = { ...BOOKS, amount: '38.74', charges: ['7.09', '31.65'] };
      const document = read(make({ lines: [line] }));
      assert.deepEqual(linesOf(document), ['5 | Malbuch Tiere | 38.74 | 0.07']);
      assert.equal(document.otherCharges, null);
    });

    test('an amount with quantity 0 makes no line but counts towards the total', () => {
      const fee = { ...PUZZLES, quantity: '0', amount: '12.00' };
      const document = read(make({ lines: [BOOKS, fee] }));
      assert.equal(document.lines.length, 1);
      assert.equal(document.otherCharges?.toFixed(2), '12.00');
      assert.equal(gapOf(document), '0.00');
    });

    test('freight and discounts on the whole invoice are not spread', () => {
      const document = read(
        make({ lines: [BOOKS], charges: ['6.90', '-2.00'] }),
      );
      assert.deepEqual(linesOf(document), ['5 | Malbuch Tiere | 13.90 | 0.07']);
      assert.equal(document.otherCharges?.toFixed(2), '4.90');
    });

    test('a stated sum that differs from the lines shows as a gap', () => {
      const xml = make().toString().replace('>103.9<', '>110.00<');
      assert.equal(gapOf(read(xml)), '6.10');
    });

    test('a credit note with positive amounts is refused', () => {
      assert.throws(() => read(make({ typeCode: '381' })), {
        failure: 'creditNote',
      });
    });

    test('an invoice with a negative total is a credit note', () => {
      const lines = [{ ...BOOKS, quantity: '-5', amount: '-13.90' }];
      assert.throws(() => read(make({ lines })), { failure: 'creditNote' });
    });

    test('a self-billed invoice is not a credit note', () => {
      assert.equal(read(make({ typeCode: '389' })).lines.length, 2);
    });

    test('an invoice in pounds is refused', () => {
      assert.throws(() => read(make({ currency: 'GBP' })), {
        failure: 'otherCurrency',
      });
    });

    test('identifiers that look like numbers stay as written', () => {
      const document = read(
        make({ number: '0E68', lines: [{ ...BOOKS, ean: '0036000291452' }] }),
      );
      assert.equal(document.number, '0E68');
      assert.equal(document.lines[0]?.ean, '0036000291452');
    });

    test('a UPC is padded to 13 digits', () => {
      const lines = [{ ...BOOKS, ean: '036000291452' }];
      assert.equal(read(make({ lines })).lines[0]?.ean, '0036000291452');
    });

    test('a GTIN with a wrong check digit is dropped', () => {
      const lines = [{ ...BOOKS, ean: '4006381333932' }];
      assert.equal(read(make({ lines })).lines[0]?.ean, null);
    });
  });
}

test('a GROUP line is a subtotal and makes no line', () => {
  const xml = makeCii({ lines: [BOOKS, { ...PUZZLES, status: 'GROUP' }] });
  assert.deepEqual(linesOf(read(xml)), ['5 | Malbuch Tiere | 13.90 | 0.07']);
});

test('character references in a name are decoded', () => {
  const xml = makeCii().toString().replace('Nord', 'S&#252;d');
  assert.equal(read(xml).supplier, 'Spielwaren Süd GmbH');
});
