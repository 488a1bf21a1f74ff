import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  addAdjustment,
  addOrder,
  addShipment,
  DAY,
} from '../../../dev/amazon/happenings.ts';
import { assertHas } from '../../../dev/testing/claims/assertHas.ts';
import {
  casesOf,
  findingsOf,
  firstFinding,
  recordPurchase,
  setAutomation,
  summaryOf,
} from '../../../dev/testing/claims/calls.ts';
import {
  addSellerWithFindings,
  beforeStart,
  startClaimsServer,
} from '../../../dev/testing/claims/server.ts';
import {
  addTestSeller,
  SKU,
  type TestSeller,
} from '../../../dev/testing/harness.ts';

const stack = await startClaimsServer();

function addSellerWithShortage(): Promise<TestSeller> {
  return addTestSeller(stack, local =>
    addShipment(local, beforeStart(40), {
      sku: SKU,
      shipped: 60,
      received: 54,
    }),
  );
}

async function refusalToApprove(
  { api }: TestSeller,
  id: string,
): Promise<string> {
  const { status, data } = await api.post(`/findings/${id}/approve`, {});
  return `${status} ${data.code}`;
}

test('a finding shows its type, amount, reference and deadline', async () => {
  const seller = await addTestSeller(stack, local =>
    addAdjustment(local, {
      sku: SKU,
      reason: 'E',
      quantity: -3,
      reference: '2041',
      at: beforeStart(30),
    }),
  );
  await recordPurchase(seller, '10.00');

  assertHas(await firstFinding(seller), {
    caseType: 'damagedInWarehouse',
    units: 3,
    estimatedAmount: '30.00',
    references: ['2041'],
    deadline: '2026-09-02',
    autoOpenable: true,
  });
});

test('without a purchase price the total is unknown, not 0', async () => {
  const seller = await addSellerWithFindings(stack, [30]);

  assertHas((await summaryOf(seller)).findings, {
    count: 1,
    amount: null,
    withoutAmount: 1,
  });
});

test('Amazon gets 14 days to pay before a finding shows or can be approved', async () => {
  const seller = await addSellerWithFindings(stack, [13]);
  const { id } = await stack.context.db
    .selectFrom('losses')
    .select('id')
    .executeTakeFirstOrThrow();
  assert.deepEqual(await findingsOf(seller), []);
  assert.equal(await refusalToApprove(seller, id), '409 windowClosed');

  await stack.advance(DAY);

  assertHas(await firstFinding(seller), { id, window: 'open' });
});

test('a finding of 61 days ago counts in no total and cannot be approved', async () => {
  const seller = await addSellerWithFindings(stack, [61]);

  assertHas((await summaryOf(seller)).findings, { count: 0 });
  assert.equal(
    await refusalToApprove(seller, (await firstFinding(seller)).id),
    '409 windowClosed',
  );
});

test('a rerun makes no second finding and keeps a dismissal', async () => {
  const seller = await addSellerWithFindings(stack, [40, 30]);
  const [dismissed, kept] = await findingsOf(seller);

  await seller.api.post(`/findings/${dismissed?.id}/dismiss`, {});
  await seller.sync();

  assert.deepEqual(await findingsOf(seller), [kept]);
});

test('a finding whose unit is found is withdrawn', async () => {
  const seller = await addSellerWithFindings(stack, [30]);
  const { id } = await firstFinding(seller);

  addAdjustment(seller.local, {
    sku: SKU,
    reason: 'F',
    quantity: 1,
    at: beforeStart(1),
  });
  await seller.sync();

  assert.deepEqual(await findingsOf(seller), []);
  assert.equal(await refusalToApprove(seller, id), '409 nothingOwed');
});

test('a finding whose line has left the ledger is withdrawn', async () => {
  const seller = await addSellerWithFindings(stack, [40, 30]);

  seller.local.ledger.shift();
  await seller.sync();

  assert.deepEqual(
    (await findingsOf(seller)).map(finding => finding.occurredOn),
    ['2026-07-04'],
  );
});

test('a finding without a case moves to the market where the seller sells most', async () => {
  const seller = await addSellerWithFindings(stack, [30]);
  assertHas(await firstFinding(seller), { market: 'DE' });

  addOrder(stack.world, seller.local, {
    sku: SKU,
    market: 'FR',
    at: stack.clock.now().getTime(),
  });
  await seller.sync();
  await stack.advance(DAY);

  assertHas(await firstFinding(seller), { market: 'FR' });
});

test('an inbound shortage is manual only: neither a tap nor the toggle opens it', async () => {
  const seller = await addSellerWithShortage();
  const finding = await firstFinding(seller);

  await setAutomation(seller, true, 5);

  assertHas(finding, {
    caseType: 'inboundShortage',
    units: 6,
    autoOpenable: false,
    references: ['FBA15K7Q2041'],
  });
  assert.equal(await refusalToApprove(seller, finding.id), '409 manualOnly');
  assert.deepEqual(await casesOf(seller, 'open'), []);
});

test('a finding filed by hand is followed under its number, and no claim goes out', async () => {
  const seller = await addSellerWithShortage();
  const { id } = await firstFinding(seller);

  const { data } = await seller.api.post(`/findings/${id}/filed`, {
    externalCaseId: '#123 456 7890',
  });
  await stack.settle();

  assertHas(data, {
    state: 'opened',
    externalCaseId: '1234567890',
    findingId: id,
    units: 6,
  });
  assert.deepEqual(seller.local.cases, []);
});
