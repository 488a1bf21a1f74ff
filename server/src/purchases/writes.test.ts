import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { range } from 'es-toolkit';
import { iso } from '../../../dev/amazon/world.ts';
import { refusalOf } from '../../../dev/testing/api/answers.ts';
import {
  addSellerWithSale,
  purchase,
  purchasesOf,
  weeksProfit,
} from '../../../dev/testing/api/purchases.ts';
import {
  addTestSeller,
  daysAgo,
  startServer,
} from '../../../dev/testing/harness.ts';
import { addDays } from '../time.ts';

const stack = await startServer();
const { api } = await addSellerWithSale(stack);
const { db } = stack.context;

beforeEach(async () => {
  await stack.settle();
  await db.deleteFrom('purchases').execute();
  await db.updateTable('sales').set({ unitCost: null }).execute();
});

type Changes = Parameters<typeof purchase>[0];

function create(changes?: Changes) {
  return api.post('/purchases', purchase({ id: 'first', ...changes }));
}

function edit(changes?: Changes) {
  return api.put('/purchases/first', purchase(changes));
}

async function listedIds(search?: string): Promise<string[]> {
  return (await purchasesOf(api, search)).map(({ id }) => id);
}

test('a purchase sent five times at once is stored once', async () => {
  const answers = await Promise.all(
    range(5).map(() => create({ source: 'calculator' })),
  );
  assert.ok(answers.every(answer => answer.status === 201));
  const stored = await purchasesOf(api);
  assert.deepEqual(
    stored.map(({ quantity, source }) => [quantity, source]),
    [[5, 'calculator']],
  );
});

test('a repeated create does not undo an edit', async () => {
  await create();
  await edit({ quantity: 8 });
  assert.equal((await create()).data.quantity, 8);
});

test('neither a repeated create nor an edit brings a deleted purchase back', async () => {
  await create();
  await api.delete('/purchases/first');
  assert.equal((await create()).status, 201);
  assert.equal(refusalOf(await edit()), '404 notFound');
  assert.deepEqual(await listedIds(), []);
});

test('the edit made last wins, whichever arrives last', async () => {
  await create({ editedAt: iso(daysAgo(stack, 3)) });
  await edit({ quantity: 8, editedAt: iso(daysAgo(stack, 1)) });
  const older = await edit({ quantity: 7, editedAt: iso(daysAgo(stack, 2)) });
  assert.deepEqual([older.status, older.data.quantity], [200, 8]);
});

test('a phone whose clock runs ahead does not void later edits', async () => {
  await create({ editedAt: iso(daysAgo(stack, -365)) });
  const { data } = await edit({
    quantity: 8,
    editedAt: iso(daysAgo(stack, 0)),
  });
  assert.equal(data.quantity, 8);
});

test('creating, editing, deleting and restoring each re-cost the sale at once', async () => {
  await create();
  assert.equal(await weeksProfit(api), '7.56');
  await edit({ unitCostNet: '12.00' });
  assert.equal(await weeksProfit(api), '5.56');
  await api.delete('/purchases/first');
  assert.equal(await weeksProfit(api), null);
  await api.post('/purchases/first/restore', {});
  assert.equal(await weeksProfit(api), '5.56');
});

test('purchases saved at the same time are averaged by their quantities', async () => {
  await Promise.all([
    create({ quantity: 1, unitCostNet: '4.00' }),
    create({ id: 'second', quantity: 3, unitCostNet: '8.00' }),
  ]);
  assert.equal(await weeksProfit(api), '10.56');
});

test('a purchase costs a sale of its own day, and none of the day before', async () => {
  const { soldOn } = await db
    .selectFrom('sales')
    .select('soldOn')
    .executeTakeFirstOrThrow();
  await create({ date: soldOn });
  assert.equal(await weeksProfit(api), '7.56');
  await edit({ date: addDays(soldOn, 1) });
  assert.equal(await weeksProfit(api), null);
});

test('a cost of 0 is a known cost', async () => {
  await create({ unitCostNet: '0' });
  assert.equal(await weeksProfit(api), '17.56');
});

test('a purchase moved to another product no longer costs the first', async () => {
  await create();
  await edit({ identifier: 'B0SAMPLE02' });
  assert.equal(await weeksProfit(api), null);
});

test('a purchase that replaces another takes its place in list and cost', async () => {
  await create();
  await create({ id: 'second', unitCostNet: '12.00', replaces: 'first' });
  assert.deepEqual(await listedIds(), ['second']);
  assert.equal(await weeksProfit(api), '5.56');
});

test("another seller's writes under the same id leave a purchase alone", async () => {
  await create();
  const other = await addTestSeller(stack);
  await other.api.post('/purchases', purchase({ replaces: 'first' }));
  await other.api.post(
    '/purchases',
    purchase({ id: 'first', unitCostNet: '1.00' }),
  );
  assert.deepEqual(await listedIds(), ['first']);
  assert.equal(await weeksProfit(api), '7.56');
});

test('the list comes newest first, in pages that a new purchase does not shift', async () => {
  const days = range(52).map(index => addDays('2020-06-01', -index));
  await Promise.all(days.map(date => create({ id: date, date })));
  const first = (await api.get('/purchases')).data;
  await create({ date: '2020-07-01' });
  const second = (await api.get(`/purchases?cursor=${first.nextCursor}`)).data;

  assert.deepEqual([first.items.length, second.nextCursor], [50, null]);
  assert.deepEqual(
    [...first.items, ...second.items].map(({ id }) => id),
    days,
  );
});

test('the search covers title, identifier, supplier and note, ignoring case and accents', async () => {
  await create({ supplier: 'Großhandel Hervé', note: 'Regal 7' });
  await create({ id: 'second', identifier: 'B0SAMPLE02' });
  for (const search of [
    'MILCHAUFSCHAUMER',
    'b0sample01',
    'herve grosshandel',
    'regal',
  ]) {
    assert.deepEqual(await listedIds(search), ['first'], search);
  }
  assert.deepEqual(await listedIds('%'), []);
});

for (const changes of [
  { quantity: 0 },
  { quantity: 1.5 },
  { unitCostNet: '-1.00' },
  { unitCostNet: '14,99' },
  { vatRate: '19' },
  { date: '2026-02-30' },
  { date: '0000-01-01' },
  { note: 'a\0b' },
  { id: 'a/b' },
]) {
  test(`a purchase with ${JSON.stringify(changes)} is refused`, async () => {
    assert.equal(refusalOf(await create(changes)), '422 invalidRequest');
    assert.deepEqual(await listedIds(), []);
  });
}

test('a wrong check digit is refused as an invalid identifier', async () => {
  const answer = await create({ identifier: '2001000000013' });
  assert.equal(refusalOf(answer), '422 invalidIdentifier');
});

test('a cursor that the list never gave is refused', async () => {
  assert.equal(
    refusalOf(await api.get('/purchases?cursor=abc')),
    '422 invalidRequest',
  );
});
