import assert from 'node:assert/strict';
import { test } from 'node:test';
import { amountCell, countCell, orEmpty, timeCell } from './cells.ts';

const AMOUNTS = {
  '1141,18': '1141.18',
  '1.141,18': '1141.18',
  '1,141.18': '1141.18',
  '-5,05': '-5.05',
};

for (const [text, amount] of Object.entries(AMOUNTS)) {
  test(`the cell "${text}" is ${amount}`, () => {
    assert.equal(amountCell.parse(text).toFixed(), amount);
  });
}

for (const text of [
  '2026-03-14T08:49:55+01:00',
  '2026-03-14 08:49:55 +0100',
  '14.03.2026 07:49:55 UTC',
  '2026-03-14T07:49:55',
]) {
  test(`the cell "${text}" is 07:49:55 UTC on 14 March`, () => {
    assert.deepEqual(timeCell.parse(text), new Date('2026-03-14T07:49:55Z'));
  });
}

test('an amount that can be read two ways is refused', () => {
  assert.throws(() => amountCell.parse('1.141'), /unambiguous amount/);
});

test('a date that can be read two ways is refused', () => {
  assert.throws(() => timeCell.parse('03/04/2026'), /unambiguous date/);
});

test('a count must be whole', () => {
  assert.throws(() => countCell.parse('1,5'), /whole number/);
});

test('an empty amount is unknown, not 0', () => {
  assert.equal(orEmpty(amountCell).parse(''), null);
});
