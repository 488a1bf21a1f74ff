import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fakeAmazon } from '../../../dev/testing/sales/fakeAmazon.ts';
import { fetchMarkets } from './marketplaces.ts';

function entry(id: string, isParticipating: boolean): object {
  return { marketplace: { id }, participation: { isParticipating } };
}

test("a seller's markets are those of our four in which they take part", async () => {
  const spain = entry('A1RKKUPIHCS9HS', true);
  const netherlands = entry('A1805IZSGTT6HS', true);
  const france = entry('A13V1IB3VIYZZH', false);
  const germany = entry('A1PA6795UKMFR9', true);
  const amazon = fakeAmazon(() => ({
    payload: [spain, netherlands, france, germany],
  }));
  assert.deepEqual(await fetchMarkets(amazon), ['DE', 'ES']);
});
