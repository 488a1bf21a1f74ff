import assert from 'node:assert/strict';
import { test } from 'node:test';
import { range } from 'es-toolkit';
import { DAY } from '../../../dev/amazon/happenings.ts';
import { assertHas } from '../../../dev/testing/claims/assertHas.ts';
import {
  casesOf,
  claimReturn,
  findingsOf,
  firstFinding,
  setAutomation,
} from '../../../dev/testing/claims/calls.ts';
import {
  addSellerWithFindings,
  addSellerWithReturn,
  HOUR,
  startClaimsServer,
} from '../../../dev/testing/claims/server.ts';
import type { TestSeller } from '../../../dev/testing/harness.ts';
import { createServer } from '../server.ts';
import { autoOpenRoutine } from './automation.ts';

const stack = await startClaimsServer();

async function filedCount({ local }: TestSeller): Promise<number> {
  await stack.settle();
  return local.cases.length;
}

/** Returns the state in which the finding is left. */
async function approve(
  { api }: TestSeller,
  { id }: { id: string },
): Promise<string> {
  return (await api.post(`/findings/${id}/approve`, {})).data.state;
}

test('the toggle starts off with a limit of 5, and nothing opens by itself', async () => {
  const seller = await addSellerWithFindings(stack, [30]);

  assert.deepEqual((await seller.api.get('/settings/automation')).data, {
    autoOpenApproved: false,
    dailyLimit: 5,
    usedToday: 0,
    dayStart: '2026-08-03',
  });
  assert.equal(await filedCount(seller), 0);
});

test('a limit of 2 opens the two nearest deadlines, and the third after midnight', async () => {
  const seller = await addSellerWithFindings(stack, [30, 20, 40]);

  assertHas(await setAutomation(seller, true, 2), { usedToday: 2 });
  await stack.advance(11 * HOUR);
  assert.equal(await filedCount(seller), 2);
  assertHas(await firstFinding(seller), {
    state: 'approved',
    occurredOn: '2026-07-14',
  });

  await stack.advance(HOUR);
  assert.equal(await filedCount(seller), 3);
  assertHas((await seller.api.get('/settings/automation')).data, {
    usedToday: 1,
    dayStart: '2026-08-04',
  });
});

test('a limit of 0 opens nothing, by toggle or by tap', async () => {
  const seller = await addSellerWithFindings(stack, [30]);

  await setAutomation(seller, true, 0);
  assert.equal(await approve(seller, await firstFinding(seller)), 'approved');
  await stack.advance(DAY);

  assert.deepEqual(await casesOf(seller, 'open'), []);
});

test('with the toggle off, a finding past the limit waits for another tap the next day', async () => {
  const seller = await addSellerWithFindings(stack, [40, 30]);
  await setAutomation(seller, false, 1);
  assert.equal(await approve(seller, await firstFinding(seller)), 'caseOpened');
  assert.equal(await approve(seller, await firstFinding(seller)), 'approved');

  await stack.advance(DAY);
  assert.equal(await filedCount(seller), 1);

  await approve(seller, await firstFinding(seller));
  assert.equal(await filedCount(seller), 2);
});

test('approving a finding twice uses the allowance once', async () => {
  const seller = await addSellerWithFindings(stack, [30]);
  const finding = await firstFinding(seller);

  await Promise.all([approve(seller, finding), approve(seller, finding)]);

  assert.equal(await filedCount(seller), 1);
  assertHas((await seller.api.get('/settings/automation')).data, {
    usedToday: 1,
  });
});

test('the toggle passes over findings that are dismissed, early or expired', async () => {
  const seller = await addSellerWithFindings(stack, [61, 30, 13]);
  await seller.api.post(
    `/findings/${(await firstFinding(seller)).id}/dismiss`,
    {},
  );

  await setAutomation(seller, true, 5);

  assert.deepEqual(await casesOf(seller, 'open'), []);
});

test("a return's case does not count against the limit", async () => {
  const seller = await addSellerWithReturn(stack);
  await setAutomation(seller, false, 0);

  await claimReturn(seller);

  assert.equal(await filedCount(seller), 1);
  assertHas((await seller.api.get('/settings/automation')).data, {
    usedToday: 0,
  });
});

test('a change to a zone where it is tomorrow opens no more cases', async () => {
  const seller = await addSellerWithFindings(stack, [40, 30]);
  await setAutomation(seller, true, 1);

  const { status } = await seller.api.put('/settings/notifications', {
    timeZone: 'Pacific/Auckland',
  });
  await stack.advance(4 * HOUR);

  assert.equal(status, 200);
  assert.equal(await filedCount(seller), 1);
});

test('two workers and a tapping user together open three of twelve findings a day', async t => {
  const seller = await addSellerWithFindings(stack, range(20, 32));
  const second = await createServer({
    ...stack.context,
    port: 0,
    orderMail: null,
  });
  t.after(() => second.stop());
  await second.start();
  const findings = await findingsOf(seller);
  const race = () =>
    Promise.all([
      ...findings.toReversed().map(finding => approve(seller, finding)),
      ...[stack, second].map(({ context }) =>
        autoOpenRoutine.run(context, seller.sellerId),
      ),
    ]);
  // Saving through the API would use up the allowance before the race.
  await stack.context.db
    .updateTable('automation')
    .set({ autoOpenApproved: true, dailyLimit: 3 })
    .execute();

  await race();
  assert.equal(await filedCount(seller), 3);

  stack.clock.aheadMs += 13 * HOUR;
  await Promise.all([race(), stack.settle()]);
  assert.equal(await filedCount(seller), 6);
});
