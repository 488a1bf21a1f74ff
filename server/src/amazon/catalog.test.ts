import assert from 'node:assert/strict';
import { test } from 'node:test';
import { amazonAnswering } from '../../../dev/testing/api/cannedAmazon.ts';
import { searchCatalog } from './catalog.ts';

function search(items: object[]) {
  return searchCatalog(amazonAnswering({ items }), 'DE', ['2001000000012']);
}

test('the parent of a family of variants is no match', async () => {
  const matches = await search([
    {
      asin: 'B0PARENT01',
      summaries: [{ itemClassification: 'VARIATION_PARENT' }],
    },
    { asin: 'B0VARIANT1', summaries: [{ itemClassification: 'BASE_PRODUCT' }] },
  ]);
  assert.deepEqual(
    matches.map(({ asin }) => asin),
    ['B0VARIANT1'],
  );
});

test("the image is the main one nearest to a thumbnail's size", async () => {
  const images = [
    { variant: 'MAIN', link: 'huge', width: 2000 },
    { variant: 'PT01', link: 'side', width: 300 },
    { variant: 'MAIN', link: 'medium', width: 500 },
    { variant: 'MAIN', link: 'tiny', width: 75 },
  ];
  const [match] = await search([{ asin: 'B0SAMPLE01', images: [{ images }] }]);
  assert.equal(match?.imageUrl, 'medium');
});
