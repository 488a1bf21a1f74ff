import assert from 'node:assert/strict';
import { test } from 'node:test';
import { AmazonRefusal } from '../../../dev/amazon/call.ts';
import {
  assertSyncedOnce,
  holdSyncMidway,
  startFirstSync,
  syncStateOf,
} from '../../../dev/testing/faults/firstSync.ts';
import {
  healthOf,
  untilHealthy,
} from '../../../dev/testing/faults/serverCopy.ts';
import { createSite } from '../../../dev/testing/faults/site.ts';
import { whileWriting } from '../../../dev/testing/faults/whileWriting.ts';
import { HOUR } from '../../../dev/testing/sales/seller.ts';
import { createTestStack } from '../../../dev/testing/testStack.ts';
import { OPERATIONS } from '../amazon/transport/operations.ts';

/** The longest that a failed routine waits for its next try. */
const RETRY_HOURS = 4;

test('a server that loses its database during a sync lives on and finishes it', async t => {
  const { stack, database, startCopy, passMinutes } = await createSite(t);
  const server = await startCopy();
  const midway = holdSyncMidway(stack);
  await startFirstSync(stack);
  await midway.reached;

  await whileWriting(stack, 'sales', {
    start: midway.open,
    strike: database.cut,
  });
  assert.equal(await healthOf(server.url), 500);
  await database.restore();
  await untilHealthy(server, t.signal);
  await passMinutes(RETRY_HOURS * 60);

  await assertSyncedOnce(stack);
});

for (const [status, code] of [
  [429, 'QuotaExceeded'],
  [500, 'InternalFailure'],
] as const) {
  test(`a sync to which Amazon answers ${status} for an hour catches up by itself`, async t => {
    const stack = await createTestStack();
    t.after(() => stack.stop());
    await stack.start();
    const midway = holdSyncMidway(stack);
    await startFirstSync(stack);
    await midway.reached;

    for (const operation of Object.keys(OPERATIONS)) {
      stack.amazon.twists.set(operation, () => {
        throw new AmazonRefusal(status, code);
      });
    }
    midway.open();
    await stack.advance(HOUR);
    assert.equal(await syncStateOf(stack), 'error');
    stack.amazon.twists.clear();
    await stack.advance(RETRY_HOURS * HOUR);

    await assertSyncedOnce(stack);
  });
}
