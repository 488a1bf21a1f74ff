import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readTypedAmount } from './typedAmount.ts';

const AMOUNTS = {
  '14,99': '14.99',
  '14.99': '14.99',
  '1.299,00 €': '1299',
  '€1,299.50': '1299.5',
  '1\u202f299,5': '1299.5',
  ' EUR 7 ': '7',
  '7 Euro': '7',
  '5,- €': '5',
  '14,': '14',
  ',5': '0.5',
  '0': '0',
  '0,125': '0.125',
  '12,5966': '12.5966',
  '999999': '999999',
};

const FAULTS = {
  ambiguousAmount: ['1.299', '1,299', '129,900 €'],
  notAnAmount: [
    '',
    '€',
    ',',
    '-5',
    '1e3',
    '1,2,3',
    '12.34,56',
    '14 99',
    '14€99',
    '14 € 990',
  ],
  tooManyDecimals: ['1,23456'],
  amountTooLarge: ['999999,01', '1.000.000'],
};

for (const [text, amount] of Object.entries(AMOUNTS)) {
  test(`"${text}" is ${amount}`, () => {
    assert.deepEqual(readTypedAmount(text), { amount, fault: null });
  });
}

for (const [fault, texts] of Object.entries(FAULTS)) {
  for (const text of texts) {
    test(`"${text}" is refused as ${fault}`, () => {
      assert.deepEqual(readTypedAmount(text), { amount: null, fault });
    });
  }
}
