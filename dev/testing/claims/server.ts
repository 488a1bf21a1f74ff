import assert from 'node:assert/strict';
import { afterEach, beforeEach } from 'node:test';
import {
  addAdjustment,
  addRefundedOrder,
  addReimbursement,
  DAY,
} from '../../amazon/happenings.ts';
import { writeAsAmazon } from '../../amazon/sellerCentral.ts';
import {
  found,
  type LocalSeller,
  type Reimbursement,
} from '../../amazon/world.ts';
import type { StackSetup } from '../../server/stack.ts';
import {
  addTestSeller,
  reset,
  SKU,
  startServer,
  type TestSeller,
} from '../harness.ts';
import type { TestStack } from '../testStack.ts';
import { claimReturn, recordPurchase } from './calls.ts';

/** Noon in Berlin, far from midnight and from a clock change. */
const START = Date.parse('2026-08-03T10:00:00Z');

export const HOUR = 3_600_000;

export function beforeStart(days: number): number {
  return START - days * DAY;
}

/** Each test starts on 3 August 2026, and fails if it leaves the check or the automation failing. */
export async function startClaimsServer(
  setup?: Partial<StackSetup>,
): Promise<TestStack> {
  const stack = await startServer(setup);
  beforeEach(async () => {
    await reset(stack);
    stack.clock.aheadMs = START - Date.now();
  });
  afterEach(async () => {
    await stack.settle();
    const failing = await stack.context.db
      .selectFrom('routines')
      .select(['name', 'failure'])
      .where('name', 'in', [
        'lossCheck',
        'autoOpen',
        'handOvers',
        'supportCases',
        'reimbursementNotices',
      ])
      .where('failure', 'is not', null)
      .execute();
    assert.deepEqual(failing, []);
  });
  return stack;
}

/** Its one order was refunded and has not come back. A unit cost 10.00, and Amazon owes 17.56 for it. */
export async function addSellerWithReturn(
  stack: TestStack,
  { days = 60, units = 1 } = {},
): Promise<TestSeller> {
  const seller = await addTestSeller(stack, local =>
    addRefundedOrder(stack.world, local, beforeStart(days), {
      sku: SKU,
      units,
    }),
  );
  await recordPurchase(seller, '10.00');
  return seller;
}

/** A new seller's return, claimed and handed over. */
export async function openReturnCase(
  stack: TestStack,
): Promise<{ seller: TestSeller; id: string }> {
  const seller = await addSellerWithReturn(stack);
  const { id } = await claimReturn(seller);
  await stack.settle();
  return { seller, id };
}

/** It lost one unit in the warehouse on each of these days before the start. */
export function addSellerWithFindings(
  stack: TestStack,
  days: number[],
): Promise<TestSeller> {
  return addTestSeller(stack, local => {
    for (const day of days) {
      addAdjustment(local, {
        sku: SKU,
        reason: 'M',
        quantity: -1,
        at: beforeStart(day),
      });
    }
  });
}

/** Amazon pays for one unit of the first order. */
export function repay(
  local: LocalSeller,
  amount: string,
  details: Partial<Reimbursement> = {},
): Reimbursement {
  return addReimbursement(local, {
    at: START - HOUR,
    reason: 'CustomerReturn',
    orderId: local.orders[0]?.id,
    sku: SKU,
    cashUnits: 1,
    amount,
    ...details,
  });
}

/** Amazon asks a question in the first case, and the server reads it. */
export async function ask(
  stack: TestStack,
  { local }: TestSeller,
  question: string,
): Promise<void> {
  await stack.settle();
  const { id } = found(local.cases[0], 'case');
  writeAsAmazon(
    local,
    id,
    'PENDING_MERCHANT_ACTION',
    question,
    stack.clock.now().getTime(),
  );
  await stack.advance(HOUR / 4);
}
