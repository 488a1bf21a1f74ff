import assert from 'node:assert/strict';
import { test } from 'node:test';
import { z } from 'zod';
import {
  addAdjustment,
  addRefundedOrder,
  addReturn,
  DAY,
} from '../../../dev/amazon/happenings.ts';
import type { ReportTwist } from '../../../dev/amazon/operations/reports.ts';
import type { LocalSeller } from '../../../dev/amazon/world.ts';
import { assertHas } from '../../../dev/testing/claims/assertHas.ts';
import {
  findingsOf,
  returnsOf,
  summaryOf,
} from '../../../dev/testing/claims/calls.ts';
import {
  addSellerWithFindings,
  addSellerWithReturn,
  beforeStart,
  repay,
  startClaimsServer,
} from '../../../dev/testing/claims/server.ts';
import { addTestSeller, SKU } from '../../../dev/testing/harness.ts';
import { RETURNS_REPORT } from '../amazon/reports/customerReturns.ts';
import { LEDGER_REPORT } from '../amazon/reports/ledger.ts';
import { REIMBURSEMENTS_REPORT } from '../amazon/reports/reimbursements.ts';

const FAILURES: Record<string, ReportTwist> = {
  fails: () => ({ status: 'FATAL' }),
  'is cancelled': () => ({ status: 'CANCELLED' }),
  'has other headers': text => ({ text: text.replaceAll('sku', 'Artikel') }),
  'breaks off in a line': text => ({
    text: text.slice(0, text.lastIndexOf(SKU)),
  }),
};
const withoutRows: ReportTwist = text => ({ text: text.split('\n')[0] });

const stack = await startClaimsServer();
const { twists, reportTwists } = stack.amazon;

/** One return came back, one was repaid, and so was a lost unit. */
function settleEverything(local: LocalSeller): void {
  const refund = () =>
    addRefundedOrder(stack.world, local, beforeStart(60), { sku: SKU });
  repay(local, '17.56', { orderId: refund().id });
  addReturn(local, refund(), beforeStart(50));
  addAdjustment(local, {
    sku: SKU,
    reason: 'M',
    quantity: -1,
    at: beforeStart(30),
  });
  repay(local, '10.00', { orderId: undefined, reason: 'Lost_Warehouse' });
}

async function requestsFor(type: string): Promise<Record<string, unknown>[]> {
  const requests: Record<string, unknown>[] = [];
  twists.set('createReport', (call, usualAnswer) => {
    requests.push(z.looseObject({}).parse(call.body));
    return usualAnswer(call);
  });
  await addTestSeller(stack);
  return requests.filter(request => request.reportType === type);
}

for (const [failure, twist] of Object.entries(FAILURES)) {
  test(`a first returns report that ${failure} makes no return look open`, async () => {
    reportTwists.set(RETURNS_REPORT.type, twist);

    const seller = await addTestSeller(stack, settleEverything);

    assert.deepEqual(await returnsOf(seller), []);
    assertHas((await summaryOf(seller)).returns, {
      checkedAt: null,
      amount: null,
    });
  });
}

for (const [failure, twist] of Object.entries({
  ...FAILURES,
  'has lost its rows': withoutRows,
})) {
  test(`a later report that ${failure} erases nothing and does not count as read`, async () => {
    const seller = await addTestSeller(stack, settleEverything);
    reportTwists.set(RETURNS_REPORT.type, twist);
    reportTwists.set(REIMBURSEMENTS_REPORT.type, twist);

    await seller.sync();
    await stack.advance(2 * DAY);

    assert.deepEqual(
      [await returnsOf(seller), await findingsOf(seller)],
      [[], []],
    );
    assertHas((await summaryOf(seller)).returns, {
      current: false,
      amount: null,
    });
  });
}

test('a first reimbursements report that is cancelled raises no return and no finding', async () => {
  reportTwists.set(REIMBURSEMENTS_REPORT.type, () => ({ status: 'CANCELLED' }));

  const seller = await addTestSeller(stack, settleEverything);

  assert.deepEqual(
    [await returnsOf(seller), await findingsOf(seller)],
    [[], []],
  );
});

test('a report that never had rows counts as empty when cancelled twice, a day apart', async () => {
  reportTwists.set(RETURNS_REPORT.type, () => ({ status: 'CANCELLED' }));
  const seller = await addSellerWithReturn(stack);

  await stack.advance(DAY / 2);
  assert.equal((await returnsOf(seller)).length, 0);

  await stack.advance(DAY / 2);
  assert.equal((await returnsOf(seller)).length, 1);
});

test('the reimbursements of a seller in four markets are asked for once', async () => {
  assert.equal((await requestsFor(REIMBURSEMENTS_REPORT.type)).length, 1);
});

test("the ledger's dates are sent at the top level, not as options", async () => {
  const [request] = await requestsFor(LEDGER_REPORT.type);

  assert.match(String(request?.dataStartTime), /^2026-01-05T/);
  assert.match(String(request?.dataEndTime), /^2026-08-03T/);
  assert.equal(request?.reportOptions, undefined);
});

test('reports that overlap, or reach back beyond their span, double nothing', async () => {
  let firstText: string | undefined;
  reportTwists.set(LEDGER_REPORT.type, text => {
    firstText ??= text;
    return { text: firstText };
  });
  const seller = await addSellerWithFindings(stack, [209, 30]);

  await stack.advance(2 * DAY);

  assert.deepEqual(
    (await findingsOf(seller)).map(finding => finding.units),
    [1, 1],
  );
});
