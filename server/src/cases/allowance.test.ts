import assert from 'node:assert/strict';
import { test } from 'node:test';
import { countAt } from './allowance.ts';

const BERLIN = 'Europe/Berlin';
const UNUSED = { used: 0, countedDay: null, countedUntil: null };

/** What still counts at `now` of two cases that were opened in Berlin. */
function stillUsed(openedAt: string, now: string, zoneNow = BERLIN): number {
  const count = { ...countAt(new Date(openedAt), BERLIN, UNUSED), used: 2 };
  return countAt(new Date(now), zoneNow, count).used;
}

test("the count resets at midnight in the user's time zone", () => {
  assert.equal(stillUsed('2026-01-10T12:00Z', '2026-01-10T22:59:59Z'), 2);
  assert.equal(stillUsed('2026-01-10T12:00Z', '2026-01-10T23:00:00Z'), 0);
});

test('the day on which the clocks go forward ends after 23 hours', () => {
  assert.equal(stillUsed('2026-03-28T23:00Z', '2026-03-29T21:59:59Z'), 2);
  assert.equal(stillUsed('2026-03-28T23:00Z', '2026-03-29T22:00:00Z'), 0);
});

test('the day on which the clocks go back ends after 25 hours', () => {
  assert.equal(stillUsed('2026-10-24T22:00Z', '2026-10-25T22:59:59Z'), 2);
  assert.equal(stillUsed('2026-10-24T22:00Z', '2026-10-25T23:00:00Z'), 0);
});

test('a move to a zone where it is already tomorrow gives no second allowance', () => {
  assert.equal(
    stillUsed('2026-01-10T12:00Z', '2026-01-10T12:05Z', 'Pacific/Auckland'),
    2,
  );
});

test('after a move west the count lasts until midnight there', () => {
  assert.equal(
    stillUsed('2026-01-10T12:00Z', '2026-01-11T04:59Z', 'America/New_York'),
    2,
  );
  assert.equal(
    stillUsed('2026-01-10T12:00Z', '2026-01-11T05:00Z', 'America/New_York'),
    0,
  );
});

test('a move to a zone where it is still yesterday gives no second allowance', () => {
  assert.equal(
    stillUsed('2026-01-10T01:00Z', '2026-01-10T01:05Z', 'America/New_York'),
    2,
  );
});
