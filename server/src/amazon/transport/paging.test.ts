import assert from 'node:assert/strict';
import { test } from 'node:test';
import { allPages, type AmazonPage } from './paging.ts';

function read(pages: Record<string, AmazonPage<number>>): Promise<number[]> {
  return allPages(
    async (token = 'first') => pages[token] ?? assert.fail(token),
  );
}

test('an empty page in the middle does not end a list', async () => {
  const items = await read({
    first: { items: [1], nextToken: 'a' },
    a: { items: [], nextToken: 'b' },
    b: { items: [2], nextToken: null },
  });
  assert.deepEqual(items, [1, 2]);
});

test('a page token that comes round again is an error', async () => {
  const items = read({
    first: { items: [1], nextToken: 'a' },
    a: { items: [2], nextToken: 'b' },
    b: { items: [3], nextToken: 'a' },
  });
  await assert.rejects(items, /repeated a page token/);
});
