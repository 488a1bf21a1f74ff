import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { PeriodQuery } from '@margenfox/contract';
import { assertFields } from '../../../dev/testing/sales/assertFields.ts';
import { resolvePeriod, type Period } from './period.ts';

/** Already 1 April in Berlin. */
const NOW = new Date('2026-03-31T22:30:00Z');
const SELLER = {
  timeZone: 'Europe/Berlin',
  historyFrom: new Date('2026-01-10T12:00:00Z'),
};

function named(
  period: PeriodQuery['period'],
  timeZone = SELLER.timeZone,
): Period {
  return resolvePeriod({ period }, { ...SELLER, timeZone }, NOW);
}

function custom(from: string, to?: string): Period {
  return resolvePeriod({ period: 'custom', from, to }, SELLER, NOW);
}

test("today is the day in the user's time zone", () => {
  assertFields(named('today'), { from: '2026-04-01', to: '2026-04-01' });
  assertFields(named('today', 'Atlantic/Canary'), {
    from: '2026-03-31',
    to: '2026-03-31',
  });
});

test('7 and 30 days include today', () => {
  assertFields(named('7d'), { from: '2026-03-26', to: '2026-04-01' });
  assertFields(named('30d'), { from: '2026-03-03', to: '2026-04-01' });
});

test('this month runs from its first day to today', () => {
  assertFields(named('month'), { from: '2026-04-01', to: '2026-04-01' });
  assertFields(named('month', 'Atlantic/Canary'), {
    from: '2026-03-01',
    to: '2026-03-31',
  });
});

test('the day on which the clocks go forward has 23 hours', () => {
  assert.deepEqual(custom('2026-03-29', '2026-03-29').span, {
    from: new Date('2026-03-28T23:00:00Z'),
    to: new Date('2026-03-29T22:00:00Z'),
  });
});

test('a day that is imported only in part counts as missing', () => {
  assertFields(custom('2026-01-10', '2026-01-31'), {
    missingBefore: '2026-01-11',
  });
  assertFields(custom('2026-01-11', '2026-01-31'), { missingBefore: null });
});

test('before anything is imported even today is missing', () => {
  const seller = { ...SELLER, historyFrom: null };
  assertFields(resolvePeriod({ period: 'today' }, seller, NOW), {
    missingBefore: '2026-04-02',
  });
});

test('a custom period needs both its days, in order', () => {
  assert.throws(() => custom('2026-03-02'), /needs from and to/);
  assert.throws(() => custom('2026-03-02', '2026-03-01'), /in that order/);
});

test('a custom period spans at most 731 days', () => {
  assertFields(custom('2024-01-01', '2025-12-31'), { to: '2025-12-31' });
  assert.throws(() => custom('2024-01-01', '2026-01-01'), /at most 731 days/);
});
