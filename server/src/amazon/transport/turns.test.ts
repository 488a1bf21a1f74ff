import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { sql } from 'kysely';
import { z } from 'zod';
import { addTestSeller, startServer } from '../../../../dev/testing/harness.ts';
import { HOUR } from '../../../../dev/testing/sales/seller.ts';
import { createAmazonConnector } from './connector.ts';
import { bookTurn, type TurnRequest } from './turns.ts';

const ONE_AN_HOUR = { perSecond: 1 / 3600, burst: 2 };

const stack = await startServer();
const { db, amazonSettings } = stack.context;
const { sellerId } = await addTestSeller(stack);
const other = await addTestSeller(stack);
beforeEach(() => sql`delete from amazon_turns`.execute(db));

async function hoursToWait(
  request?: Partial<TurnRequest>,
): Promise<number | null> {
  const waitMs = await bookTurn(db, {
    sellerId,
    operation: 'createReport',
    rate: ONE_AN_HOUR,
    nowOrNever: false,
    ...request,
  });
  return waitMs === null ? null : Math.round(waitMs / HOUR);
}

async function callFromNewServer(): Promise<unknown> {
  const pace = { ...amazonSettings.pace, rateOf: () => ONE_AN_HOUR };
  const connector = createAmazonConnector({
    ...stack.context,
    amazonSettings: { ...amazonSettings, pace },
  });
  const client = await connector.clientFor(sellerId);
  return client.call({
    operation: 'getMarketplaceParticipations',
    answer: z.unknown(),
    nowOrNever: true,
  });
}

test('of calls made at once, the burst goes first and the rest at the rate', async () => {
  const waits = await Promise.all([1, 2, 3, 4, 5].map(() => hoursToWait()));
  assert.deepEqual(waits.toSorted(), [0, 0, 1, 2, 3]);
});

test('a call that cannot wait books no later turn', async () => {
  assert.equal(await hoursToWait({ nowOrNever: true }), 0);
  assert.equal(await hoursToWait({ nowOrNever: true }), 0);
  assert.equal(await hoursToWait({ nowOrNever: true }), null);
  assert.equal(await hoursToWait(), 1);
});

test('each seller and each operation has a bucket of its own', async () => {
  await Promise.all([hoursToWait(), hoursToWait()]);
  assert.equal(await hoursToWait({ sellerId: other.sellerId }), 0);
  assert.equal(await hoursToWait({ operation: 'getReport' }), 0);
});

test('a long rest refills no more than the burst', async () => {
  await hoursToWait();
  await sql`update amazon_turns set refilled_at = now() - interval '1 day'`.execute(
    db,
  );
  const waits = await Promise.all([1, 2, 3].map(() => hoursToWait()));
  assert.deepEqual(waits.toSorted(), [0, 0, 1]);
});

test('copies of the server draw on one bucket', async () => {
  await callFromNewServer();
  await callFromNewServer();
  await assert.rejects(callFromNewServer(), { fault: 'throttled' });
});
