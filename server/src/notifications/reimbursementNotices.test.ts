import assert from 'node:assert/strict';
import { test } from 'node:test';
import { noticesOf } from '../../../dev/testing/claims/calls.ts';
import {
  openReturnCase,
  repay,
  startClaimsServer,
} from '../../../dev/testing/claims/server.ts';
import {
  addTestSeller,
  type TestSeller,
} from '../../../dev/testing/harness.ts';
import { REPORT_ROUTINES } from '../losses/reportSync.ts';
import { reimbursementNoticesRoutine } from './reimbursementNotices.ts';

const stack = await startClaimsServer();

async function announced(seller: TestSeller): Promise<string[]> {
  await seller.sync();
  return (await noticesOf(seller, 'reimbursed')).map(
    ({ title, body }) => `${title}: ${body}`,
  );
}

test('what was paid before the seller connected is not announced', async () => {
  const seller = await addTestSeller(stack, local => repay(local, '17.56'));

  assert.deepEqual(await announced(seller), []);
});

test('payments that come together are announced together, once', async () => {
  const seller = await addTestSeller(stack);
  repay(seller.local, '17.56');
  repay(seller.local, '0.00', { cashUnits: 0, inventoryUnits: 2 });
  await seller.sync();

  assert.deepEqual(await announced(seller), [
    '2 reimbursements received: €17.56 · 2 units replaced',
  ]);
});

test('a reversal is not announced as money received', async () => {
  const seller = await addTestSeller(stack, local => repay(local, '17.56'));
  repay(seller.local, '-17.56', {
    cashUnits: -1,
    originalId: seller.local.reimbursements[0]?.id,
  });

  assert.deepEqual(await announced(seller), []);
});

test('a notice leads to the case that was paid, even if it fell due before the check', async () => {
  const { seller, id } = await openReturnCase(stack);
  repay(seller.local, '17.56');

  for (const routine of [...REPORT_ROUTINES, reimbursementNoticesRoutine]) {
    await routine.run(stack.context, seller.sellerId);
  }
  await seller.sync();

  assert.deepEqual(
    (await noticesOf(seller, 'reimbursed')).map(notice => notice.caseId),
    [id],
  );
  assert.deepEqual(await noticesOf(seller, 'tooLow'), []);
});

test('a payment that is too low is announced once, with both amounts', async () => {
  const { seller, id } = await openReturnCase(stack);
  repay(seller.local, '5.00');

  await seller.sync();
  await seller.sync();

  const notices = await noticesOf(seller, 'tooLow');
  assert.deepEqual(
    notices.map(({ caseId, body }) => [caseId, body.split(' · ')[0]]),
    [[id, '€5.00 instead of €10.00']],
  );
});
