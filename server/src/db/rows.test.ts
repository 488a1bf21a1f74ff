import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addTestSeller, startServer } from '../../../dev/testing/harness.ts';
import { insertAll } from './rows.ts';

const stack = await startServer();
const { db } = stack.context;
const { sellerId } = await addTestSeller(stack);

test('text that looks like array syntax is stored as it is', async () => {
  const eans = ['NULL', null, '', '{a,b}', '12" \\ 30 cm', ' ä€😀 '];
  await insertAll(
    db,
    'products',
    eans.map((ean, index) => ({
      sellerId,
      asin: `A${index}`,
      title: 'Odd',
      skus: '',
      ean,
    })),
  );

  const stored = await db
    .selectFrom('products')
    .select('ean')
    .where('title', '=', 'Odd')
    .orderBy('asin')
    .execute();
  assert.deepEqual(
    stored.map(product => product.ean),
    eans,
  );
});
