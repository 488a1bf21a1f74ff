import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { Page, Return } from '@margenfox/contract';
import { range } from 'es-toolkit';
import { addOrder, addRefundedOrder } from '../../../dev/amazon/happenings.ts';
import { playReturns } from '../../../dev/scenarios/returns.ts';
import { assertHas } from '../../../dev/testing/claims/assertHas.ts';
import {
  firstReturn,
  returnsOf,
  summaryOf,
} from '../../../dev/testing/claims/calls.ts';
import {
  addSellerWithReturn,
  beforeStart,
  startClaimsServer,
} from '../../../dev/testing/claims/server.ts';
import { addTestSeller, SKU } from '../../../dev/testing/harness.ts';
import { PAGE_SIZE } from '../db/paging.ts';

const stack = await startClaimsServer();

function event(daysAgo: number, details: object = {}): object {
  return { sku: 'A', daysAgo, units: 1, ...details };
}

function back(disposition: string, sku = 'A'): object[] {
  return [event(50, { disposition, sku })];
}

/** Unless said otherwise, one unit was refunded 60 days ago. */
const STORIES: [name: string, story: object, listedAs?: string][] = [
  ['day 49', { refunds: [event(49)] }, '1 notReturned early'],
  ['day 50', { refunds: [event(50)] }, '1 notReturned open'],
  ['day 105', { refunds: [event(105)] }, '1 notReturned open'],
  ['day 106', { refunds: [event(106)] }, '1 notReturned closed'],
  ['sellable', { returns: back('SELLABLE') }],
  ['damaged by the customer', { returns: back('CUSTOMER_DAMAGED') }],
  [
    'damaged by the carrier',
    { returns: back('CARRIER_DAMAGED') },
    '1 returnedDamaged open',
  ],
  ['damaged by Amazon', { returns: back('DAMAGED') }, '1 returnedDamaged open'],
  ['repaid', { reimbursements: [event(10)] }],
  [
    'one of three came back',
    { refunds: [event(60, { units: 3 })], returns: back('SELLABLE') },
    '2 notReturned open',
  ],
  [
    'repaid and reversed',
    { reimbursements: [event(10), event(5, { units: -1 })] },
    '1 notReturned open',
  ],
  [
    'another SKU came back',
    { returns: back('SELLABLE', 'B') },
    '1 notReturned open',
  ],
  ['goodwill', { refunds: [event(60, { shareOfPrice: '0.2' })] }],
];

test("each kind of refund in Amazon's records is listed with its units, reason and window, or not at all", async () => {
  const seller = await addTestSeller(stack);

  await playReturns(
    stack,
    seller,
    STORIES.map(([orderRef, story]) => ({
      orderRef,
      refunds: [event(60)],
      ...story,
    })),
  );

  const listed = (await returnsOf(seller)).map(
    ({ orderRef, units, caseType, window }) =>
      `${orderRef}: ${units} ${caseType} ${window}`,
  );
  const expected = STORIES.flatMap(([name, , listedAs]) =>
    listedAs ? `${name}: ${listedAs}` : [],
  );
  assert.deepEqual(listed.toSorted(), expected.toSorted());
});

test('a return shows its cost, its payout and its days', async () => {
  const seller = await addSellerWithReturn(stack, { units: 2 });

  assertHas(await firstReturn(seller), {
    units: 2,
    estimatedAmount: '20.00',
    expectedPayout: '35.12',
    openedAt: '2026-06-04',
    claimableFrom: '2026-07-24',
    deadline: '2026-09-17',
  });
});

test('the most urgent return comes first, and only claimable ones are in the total', async () => {
  const seller = await addTestSeller(stack, local => {
    for (const days of [20, 110, 60, 100]) {
      addRefundedOrder(stack.world, local, beforeStart(days), {
        sku: SKU,
        id: `day ${days}`,
      });
    }
  });

  assert.deepEqual(
    (await returnsOf(seller)).map(row => row.orderRef),
    ['day 100', 'day 60', 'day 20', 'day 110'],
  );
  assertHas((await summaryOf(seller)).returns, { count: 2, amount: '35.12' });
});

test('a replacement whose original never came back is an open return', async () => {
  const seller = await addTestSeller(stack, local => {
    addOrder(stack.world, local, {
      id: 'original',
      sku: SKU,
      at: beforeStart(70),
    });
    local.replacements.push({
      orderId: 'original',
      replacementOrderId: 'second',
      sku: SKU,
      units: 1,
      at: beforeStart(60),
    });
  });

  assertHas(await firstReturn(seller), {
    orderRef: 'original',
    units: 1,
    openedAt: '2026-06-04',
    expectedPayout: '17.56',
    estimatedAmount: null,
  });
});

test('a dismissed return stays away after the next check, until it is restored', async () => {
  const seller = await addSellerWithReturn(stack);
  const { id } = await firstReturn(seller);

  await seller.api.post(`/returns/${id}/dismiss`, {});
  await seller.sync();
  assert.deepEqual(await returnsOf(seller), []);

  await seller.api.post(`/returns/${id}/restore`, {});
  assertHas(await firstReturn(seller), { id });
});

for (const open of [PAGE_SIZE, PAGE_SIZE + 1]) {
  test(`expired returns follow ${open} open ones on the second page`, async () => {
    const { api } = await addTestSeller(stack, local => {
      for (const days of [120, 110, ...range(open).map(() => 60)]) {
        addRefundedOrder(stack.world, local, beforeStart(days), { sku: SKU });
      }
    });

    const first = await api.get<Page<Return>>('/returns');
    const second = await api.get<Page<Return>>('/returns', {
      params: { cursor: first.data.nextCursor },
    });

    assert.deepEqual(
      [...first.data.items, ...second.data.items].map(item => item.window),
      [...range(open).map(() => 'open'), 'closed', 'closed'],
    );
  });
}
