import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import { after, beforeEach, test } from 'node:test';
import type { FeeQuote } from '@margenfox/contract';
import type { AxiosInstance } from 'axios';
import { sql } from 'kysely';
import { addTestSeller, ASIN, reset } from '../../../dev/testing/harness.ts';
import { createTestStack } from '../../../dev/testing/testStack.ts';

const OTHER_ASIN = 'B0SAMPLE07';
const ONE_TURN = { perSecond: 0.0001, burst: 1 };
const UNLIMITED = { perSecond: 1000, burst: 1000 };

const stack = await createTestStack({
  pace: {
    rateOf: operation =>
      operation === 'getItemOffersBatch' ? ONE_TURN : UNLIMITED,
    reportPollMs: 1,
    firstRetryMs: 1,
  },
});
const server = new EventEmitter();
stack.app.addHook('onSend', async () => {
  server.emit('answered');
});
await stack.start();
after(() => stack.stop());
beforeEach(() => reset(stack));

async function quote(api: AxiosInstance, id: string): Promise<FeeQuote> {
  return (await api.get('/fee-quote', { params: { id, price: '2.00' } })).data;
}

test('with the one turn used, a quote shows its product and waits for the next', async () => {
  const { api } = await addTestSeller(stack);
  await quote(api, ASIN);

  const { matches, markets } = await quote(api, OTHER_ASIN);
  assert.equal(matches[0]?.title, 'Federleicht Taschenatlas Europa');
  assert.deepEqual(
    markets.map(row => [row.status, row.profit]),
    Array(4).fill(['waiting', null]),
  );

  await sql`update amazon_turns set refilled_at = now()`.execute(
    stack.context.db,
  );
  assert.equal((await quote(api, OTHER_ASIN)).markets[0]?.profit, '3.51');
});

test('a look-up that Amazon throttles waits too', async () => {
  const { api } = await addTestSeller(stack);
  assert.equal((await quote(api, 'B0SAMPLE06')).markets[0]?.status, 'waiting');
});

test('an item that the seller has left takes no turn', async () => {
  const { api } = await addTestSeller(stack);
  const leaving = new AbortController();
  const hungUp = once(stack.app.server, 'request').then(([request]) =>
    once(request.socket, 'close'),
  );
  stack.amazon.twists.set('searchCatalogItems', async (call, usualAnswer) => {
    leaving.abort();
    await hungUp;
    return usualAnswer(call);
  });

  const answered = once(server, 'answered');
  await assert.rejects(
    api.get(`/fee-quote?id=${ASIN}`, { signal: leaving.signal }),
  );
  await answered;

  assert.equal((await quote(api, OTHER_ASIN)).markets[0]?.status, 'ok');
});
