import { beforeEach, expect, test } from '@jest/globals';
import { pageOf, purchaseSchema } from '@margenfox/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';
import fc from 'fast-check';
import { network, server, setUpPhone } from '../dev/testing/app/phone';
import { createApi, createTransport } from '../src/shared/services/api';
import { openPurchaseQueue } from '../src/shared/services/purchaseQueue';
import { sendWrite } from '../src/shared/services/purchaseWrites';
import storedQueue from './fixtures/purchase-queue-v1.json';

const WRITES_PER_RUN = Number(process.env.QUEUE_WRITES ?? 40);
const PURCHASE = storedQueue.writes[0].purchase;

setUpPhone();

let api;
beforeEach(async () => {
  const { data: tokens } = await axios.post(
    `${server.url}/auth/login`,
    await server.newAccount('fresh'),
  );
  api = createApi(createTransport(network.url), tokens, {});
});

const openQueue = () =>
  openPurchaseQueue('user', write => sendWrite(api, write));

async function quantitiesOnServer(search, cursor) {
  const { items, nextCursor } = await api.get(
    '/purchases',
    pageOf(purchaseSchema),
    { params: { search, cursor } },
  );
  const rest = nextCursor ? await quantitiesOnServer(search, nextCursor) : {};
  return {
    ...Object.fromEntries(
      items.map(purchase => [purchase.id, purchase.quantity]),
    ),
    ...rest,
  };
}

test('a queue stored in format 1 opens whole', async () => {
  await AsyncStorage.setItem(
    'purchase-queue/user',
    JSON.stringify(storedQueue),
  );

  expect((await openQueue()).store.getState().writes).toEqual(
    storedQueue.writes,
  );
});

test('a refused write does not block other purchases', async () => {
  const queue = await openQueue();
  await queue.add({
    kind: 'create',
    purchase: { ...PURCHASE, id: 'bad', identifier: 'nonsense' },
  });
  await queue.add({ kind: 'create', purchase: { ...PURCHASE, id: 'good' } });

  await queue.replay();

  expect(await quantitiesOnServer()).toEqual({ good: 5 });
  expect(queue.store.getState().writes).toMatchObject([
    { refusal: 'invalidIdentifier' },
  ]);
});

const step = fc.record({
  wish: fc.constantFrom('create', 'update', 'update', 'delete', 'restore'),
  pick: fc.nat(),
  quantity: fc.integer({ min: 1, max: 999 }),
  fate: fc.constantFrom(
    'arrives',
    'arrives',
    'arrives',
    'requestLost',
    'replyLost',
    'replyLost',
    500,
    200,
  ),
  restarts: fc.boolean(),
});

/** Does what the seller wishes to their own record, and returns the write for it. */
function actOn(record, { wish, pick, quantity }, note) {
  const possible = record.filter(
    entry => entry.isDeleted === (wish === 'restore'),
  );
  if (wish === 'create' || possible.length === 0) {
    const purchase = {
      ...PURCHASE,
      id: `${note}-${record.length}`,
      quantity,
      note,
    };
    record.push({ purchase, isDeleted: false });
    return { kind: 'create', purchase };
  }
  const entry = possible[pick % possible.length];
  entry.isDeleted = wish === 'delete';
  if (wish === 'update') {
    entry.purchase = {
      ...entry.purchase,
      quantity,
      editedAt: new Date().toISOString(),
    };
  }
  return { kind: wish, purchase: entry.purchase };
}

test('dropped requests, dropped replies and restarts lose and double nothing', async () => {
  let run = 0;
  const steps = fc.array(step, {
    minLength: WRITES_PER_RUN,
    maxLength: WRITES_PER_RUN,
  });

  const property = fc.asyncProperty(steps, async history => {
    run += 1;
    const note = `run${run}x`;
    const record = [];
    const fates = [...history, ...history].map(entry => entry.fate);
    network.fateOf = () => fates.shift() ?? 'arrives';

    let queue = await openQueue();
    for (const entry of history) {
      await queue.add(actOn(record, entry, note));
      await Promise.allSettled([queue.replay()]);
      queue = entry.restarts ? await openQueue() : queue;
    }
    network.fateOf = () => 'arrives';
    await queue.replay();

    const kept = record
      .filter(entry => !entry.isDeleted)
      .map(({ purchase }) => [purchase.id, purchase.quantity]);
    expect(await quantitiesOnServer(note)).toEqual(Object.fromEntries(kept));
  });

  await fc.assert(property, { seed: 2027, numRuns: 4, endOnFailure: true });
}, 600_000);
