import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addRefundedOrder } from '../../../dev/amazon/happenings.ts';
import { purchasesOf } from '../../../dev/testing/api/purchases.ts';
import {
  claimReturn,
  recordPurchase,
} from '../../../dev/testing/claims/calls.ts';
import { makeMail, ORDER_TABLE } from '../../../dev/testing/documents/mail.ts';
import {
  assertSyncedOnce,
  holdSyncMidway,
  startFirstSync,
} from '../../../dev/testing/faults/firstSync.ts';
import { createSite } from '../../../dev/testing/faults/site.ts';
import { whileWriting } from '../../../dev/testing/faults/whileWriting.ts';
import { addTestSeller, daysAgo, SKU } from '../../../dev/testing/harness.ts';
import { queueImport } from '../imports/store.ts';

test('a first sync that is killed midway is finished by the next server, with every sale once', async t => {
  const { stack, startCopy, passMinutes } = await createSite(t);
  const server = await startCopy();
  const midway = holdSyncMidway(stack);
  await startFirstSync(stack);
  await midway.reached;

  await whileWriting(stack, 'sales', {
    start: midway.open,
    strike: () => server.end('SIGKILL'),
  });
  await startCopy();
  await passMinutes(1);

  await assertSyncedOnce(stack);
});

test('a hand-over that is killed before its receipt is repeated as the same mail, and then no more', async t => {
  const { stack, desk, startCopy, passMinutes } = await createSite(t);
  const server = await startCopy();
  const seller = await addTestSeller(stack, local =>
    addRefundedOrder(stack.world, local, daysAgo(stack, 60), { sku: SKU }),
  );
  await recordPurchase(seller, '10.00');
  const receipt = desk.holdReceipt();
  await claimReturn(seller);
  await receipt.reached;

  await server.end('SIGKILL');
  await startCopy();
  await passMinutes(1);
  await passMinutes(15);

  const [first, ...later] = desk.mails.map(mail => mail.messageId);
  assert.deepEqual(later, [first]);
});

test('an import that is killed while it stores its lines ends with each line once', async t => {
  const { stack, startCopy, passMinutes } = await createSite(t);
  const server = await startCopy();
  const { api, sellerId } = await addTestSeller(stack);
  const mail = await makeMail({ html: ORDER_TABLE });

  await whileWriting(stack, 'purchases', {
    start: () => queueImport(stack.context, sellerId, 'email', mail),
    strike: () => server.end('SIGKILL'),
  });
  await startCopy();
  await passMinutes(1);

  const lines = await purchasesOf(api);
  assert.deepEqual(
    lines.map(line => [line.title, line.quantity]),
    [['Teekanne', 2]],
  );
});
