import assert from 'node:assert/strict';
import { test } from 'node:test';
import { amazonAnswering } from '../../../dev/testing/api/cannedAmazon.ts';
import { fetchListings } from './listings.ts';

function item(status: string[], issues: object[] = []) {
  const summary = {
    asin: 'B0SAMPLE01',
    status,
    createdDate: '2025-01-01T00:00:00Z',
  };
  return { sku: 'FROTHER', summaries: [summary], issues };
}

function enforced(action: string, status = 'NOT_EXEMPT') {
  return { enforcements: { actions: [{ action }], exemption: { status } } };
}

async function statusOf(listing: object) {
  return (await fetchListings(amazonAnswering({ items: [listing] }), 'DE'))[0]
    ?.status;
}

test('a listing that can be found but not bought is inactive', async () => {
  assert.equal(await statusOf(item(['DISCOVERABLE'])), 'inactive');
});

for (const action of [
  'LISTING_SUPPRESSED',
  'CATALOG_ITEM_REMOVED',
  'SEARCH_SUPPRESSED',
]) {
  test(`${action} blocks a listing that can be bought`, async () => {
    assert.equal(
      await statusOf(item(['BUYABLE'], [enforced(action)])),
      'blocked',
    );
  });
}

test('a warning, a suppressed attribute and an exemption block nothing', async () => {
  const issues = [
    {},
    enforced('ATTRIBUTE_SUPPRESSED'),
    enforced('LISTING_SUPPRESSED', 'EXEMPT_UNTIL_EXPIRY_DATE'),
  ];
  assert.equal(await statusOf(item(['BUYABLE'], issues)), 'active');
});

test('1,000 listings of one creation time fail loudly instead of coming short', async () => {
  const amazon = amazonAnswering({ items: Array(1000).fill(item([])) });
  await assert.rejects(fetchListings(amazon, 'DE'), /share one creation time/);
});
