import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { Figures } from '@margenfox/contract';
import { wordProfit, WORDS } from './wording.ts';

const COMPLETE: Figures = {
  revenue: '4000.00',
  profit: '1234.50',
  margin: '36.73',
  roi: '123.45',
  units: 3,
  coveredUnits: 3,
  uncostedUnits: 0,
  estimatedUnits: 0,
  waitingUnits: 0,
};

function inBothLanguages(changes: Partial<Figures>): string[] {
  return [WORDS.de, WORDS.en].map(words =>
    wordProfit(words, { ...COMPLETE, ...changes }),
  );
}

test("a profit is written in the language's own way", () => {
  assert.deepEqual(inBothLanguages({}), [
    '1.234,50\u00a0€ Gewinn',
    '€1,234.50 profit',
  ]);
});

test('a loss keeps its sign', () => {
  assert.deepEqual(inBothLanguages({ profit: '-0.72' }), [
    '-0,72\u00a0€ Gewinn',
    '-€0.72 profit',
  ]);
});

test('a profit on estimated fees says so', () => {
  assert.deepEqual(inBothLanguages({ estimatedUnits: 1 }), [
    'ca. 1.234,50\u00a0€ Gewinn',
    'about €1,234.50 profit',
  ]);
});

test('with one unit uncosted, no partial profit is named', () => {
  assert.deepEqual(inBothLanguages({ uncostedUnits: 1 }), [
    'Gewinn unvollständig: 1 Einheit ohne Einkaufspreis',
    'Profit incomplete: 1 unit without purchase price',
  ]);
});

test("while units wait for Amazon's figures, no partial profit is named", () => {
  assert.deepEqual(inBothLanguages({ waitingUnits: 2 }), [
    'Gewinn unvollständig: Für 2 Einheiten fehlen Amazons Zahlen noch',
    "Profit incomplete: Amazon's figures for 2 units are still to come",
  ]);
});
