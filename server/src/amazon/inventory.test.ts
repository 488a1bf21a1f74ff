import assert from 'node:assert/strict';
import { test } from 'node:test';
import { amazonAnswering } from '../../../dev/testing/api/cannedAmazon.ts';
import { fetchStock } from './inventory.ts';

function read(inventoryDetails?: object) {
  const inventorySummaries = [
    { asin: 'B0SAMPLE01', fnSku: 'X001', inventoryDetails },
  ];
  return fetchStock(amazonAnswering({ payload: { inventorySummaries } }), 'DE');
}

test('inbound is what is shipped or being received, not what is only announced', async () => {
  const [stock] = await read({
    fulfillableQuantity: 40,
    inboundWorkingQuantity: 100,
    inboundShippedQuantity: 12,
    inboundReceivingQuantity: 3,
  });
  assert.deepEqual([stock?.available, stock?.inbound], [40, 15]);
});

test('a row without its details fails instead of reading as no stock', async () => {
  await assert.rejects(read(), /the stock of B0SAMPLE01/);
});
