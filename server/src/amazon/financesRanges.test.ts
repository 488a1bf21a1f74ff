import assert from 'node:assert/strict';
import { test } from 'node:test';
import { z } from 'zod';
import { collect, fakeAmazon } from '../../../dev/testing/sales/fakeAmazon.ts';
import { dayOf, later } from '../time.ts';
import { fetchPostings } from './finances.ts';
import { AmazonError } from './transport/amazonError.ts';

const rangeSchema = z.object({ postedAfter: z.date(), postedBefore: z.date() });

/** The ranges answered by an Amazon that fails on any longer than `days`. */
async function rangesRead(
  from: string,
  to: string,
  days: number,
): Promise<string[]> {
  const ranges: string[] = [];
  const amazon = fakeAmazon(({ query }) => {
    const { postedAfter, postedBefore } = rangeSchema.parse(query);
    if (postedBefore > later(postedAfter, { days })) {
      throw new AmazonError('unavailable', 'InternalFailure');
    }
    ranges.push(
      `${dayOf(postedAfter, 'utc')} to ${dayOf(postedBefore, 'utc')}`,
    );
    return { payload: { transactions: null } };
  });
  await collect(
    fetchPostings(amazon, { from: new Date(from), to: new Date(to) }),
  );
  return ranges;
}

test('a range of over 180 days is never asked for in one piece', async () => {
  assert.deepEqual(await rangesRead('2026-01-01', '2026-07-02', 365), [
    '2026-01-01 to 2026-04-02',
    '2026-04-02 to 2026-07-02',
  ]);
});

test('a range that Amazon fails on is split until it answers, without a gap', async () => {
  assert.deepEqual(await rangesRead('2026-03-01', '2026-03-29', 10), [
    '2026-03-01 to 2026-03-08',
    '2026-03-08 to 2026-03-15',
    '2026-03-15 to 2026-03-22',
    '2026-03-22 to 2026-03-29',
  ]);
});

test('splitting gives up when a few days fail too', async () => {
  await assert.rejects(
    rangesRead('2026-03-01', '2026-03-29', 1),
    /InternalFailure/,
  );
});
