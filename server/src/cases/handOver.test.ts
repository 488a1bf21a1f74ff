import assert from 'node:assert/strict';
import { test } from 'node:test';
import { partition } from 'es-toolkit';
import { addReturn, DAY } from '../../../dev/amazon/happenings.ts';
import { found } from '../../../dev/amazon/world.ts';
import { assertHas } from '../../../dev/testing/claims/assertHas.ts';
import {
  caseOf,
  casesOf,
  claimReturn,
  firstReturn,
  recordPurchase,
} from '../../../dev/testing/claims/calls.ts';
import {
  addSellerWithReturn,
  beforeStart,
  repay,
  startClaimsServer,
} from '../../../dev/testing/claims/server.ts';
import { addTestSeller } from '../../../dev/testing/harness.ts';
import { RETURNS_REPORT } from '../amazon/reports/customerReturns.ts';

const stack = await startClaimsServer();

async function letReportsGoStale(): Promise<void> {
  stack.amazon.reportTwists.set(RETURNS_REPORT.type, () => ({
    status: 'FATAL',
  }));
  await stack.advance(2 * DAY);
}

test('one tap makes an open case, to which the return then points', async () => {
  const seller = await addSellerWithReturn(stack);

  const created = await claimReturn(seller);
  await stack.settle();

  assertHas((await casesOf(seller, 'open'))[0], {
    id: created.id,
    state: 'opened',
    externalCaseId: '11480275301',
    claimed: '10.00',
    expectedPayout: '17.56',
  });
  assertHas(await firstReturn(seller), { caseId: created.id });
});

test('fifty simultaneous requests make one case and 49 answers of 409 that name it', async () => {
  const seller = await addSellerWithReturn(stack);
  const { id } = await firstReturn(seller);

  const answers = await Promise.all(
    Array.from({ length: 50 }, () =>
      seller.api.post(`/returns/${id}/case`, {}),
    ),
  );
  await stack.settle();

  const [created, refused] = partition(
    answers,
    answer => answer.status === 201,
  );
  assert.deepEqual(
    refused.map(({ status, data }) => [status, data.code, data.caseId]),
    Array(49).fill([409, 'caseExists', created[0]?.data.id]),
  );
  assert.equal(seller.local.cases.length, 1);
});

test('a draft from day 43 is handed over on day 50, and not on day 49', async () => {
  const seller = await addSellerWithReturn(stack, { days: 43 });
  const { id } = await claimReturn(seller);

  await stack.advance(6 * DAY);
  assertHas(await caseOf(seller, id), {
    state: 'draft',
    standing: 'waitsForWindow',
  });
  assert.equal(seller.local.cases.length, 0);

  await stack.advance(DAY);
  assertHas(await caseOf(seller, id), { state: 'opened' });
  assert.equal(seller.local.cases.length, 1);
});

test('a draft is closed unsent when the item came back on day 44 and was reported on day 46', async () => {
  const seller = await addSellerWithReturn(stack, { days: 44 });
  const { id } = await claimReturn(seller);

  await stack.advance(2 * DAY);
  addReturn(
    seller.local,
    found(seller.local.orders[0], 'order'),
    beforeStart(0),
  );
  await stack.advance(4 * DAY);

  const closed = await caseOf(seller, id);
  assertHas(closed, {
    state: 'closed',
    standing: 'nothingOwed',
    window: 'open',
  });
  assertHas(closed.messages[0], { sent: false });
  assert.deepEqual(seller.local.cases, []);
});

test('a draft for two units asks for one when the other is repaid before it goes out', async () => {
  const seller = await addSellerWithReturn(stack, { days: 48, units: 2 });
  const { id } = await claimReturn(seller);

  repay(seller.local, '17.56');
  await stack.advance(2 * DAY);

  assert.match(
    String(seller.local.cases[0]?.contacts[0]?.message),
    /Einheiten: 1\n.*Sie 17,56/s,
  );
  assertHas(await caseOf(seller, id), {
    units: 1,
    claimed: '10.00',
    reimbursed: null,
  });
});

test('nothing is handed over until stale reports have been read again', async () => {
  const seller = await addSellerWithReturn(stack);
  await letReportsGoStale();

  const { id } = await claimReturn(seller);
  await stack.settle();
  assertHas(await caseOf(seller, id), { standing: 'waitsForReports' });
  assert.equal(seller.local.cases.length, 0);

  stack.amazon.reportTwists.clear();
  await seller.sync();
  assert.equal(seller.local.cases.length, 1);
});

test('a draft whose window closes while it waits for reports is never handed over', async () => {
  const seller = await addSellerWithReturn(stack, { days: 103 });
  await letReportsGoStale();
  const { id } = await claimReturn(seller);

  stack.amazon.reportTwists.clear();
  await stack.advance(DAY);

  assertHas(await caseOf(seller, id), { state: 'closed', standing: 'expired' });
  assert.deepEqual(seller.local.cases, []);
});

test('a return of day 106 cannot become a case', async () => {
  const seller = await addSellerWithReturn(stack, { days: 106 });
  const { id } = await firstReturn(seller);

  const { status, data } = await seller.api.post(`/returns/${id}/case`, {});

  assert.deepEqual([status, data.code], [409, 'windowClosed']);
});

test('a purchase recorded after the hand-over leaves the claimed amount alone', async () => {
  const seller = await addSellerWithReturn(stack);
  const { id } = await claimReturn(seller);
  await stack.settle();

  await recordPurchase(seller, '14.00');
  await seller.sync();

  assertHas(await firstReturn(seller), { estimatedAmount: '12.00' });
  assertHas(await caseOf(seller, id), { claimed: '10.00' });
});

test("a seller reaches neither another seller's return nor its case", async () => {
  const owner = await addSellerWithReturn(stack);
  const { id, returnId } = await claimReturn(owner);
  const { api } = await addTestSeller(stack);

  const answers = await Promise.all([
    api.post(`/returns/${returnId}/case`, {}),
    api.get(`/cases/${id}`),
    api.post(`/cases/${id}/close`, {}),
    api.put(`/cases/${id}/number`, { externalCaseId: '1234567890' }),
  ]);

  assert.deepEqual(
    answers.map(answer => answer.status),
    [404, 404, 404, 404],
  );
});
