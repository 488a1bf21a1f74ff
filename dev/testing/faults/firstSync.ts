import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import type { Tokens, User } from '@margenfox/contract';
import { range } from 'es-toolkit';
import { sql } from 'kysely';
import { ALL_ORDERS_REPORT } from '../../../server/src/amazon/reports/allOrders.ts';
import { addListing, addOrder, addSeller } from '../../amazon/happenings.ts';
import {
  connectSeller,
  createUser,
  type Account,
} from '../../server/accounts.ts';
import { anonymousApi, ASIN, daysAgo, SKU } from '../harness.ts';
import type { TestStack } from '../testStack.ts';
import { gateAt, type Gate } from './gate.ts';

const WEEKS = 50;
const LOGIN = { email: 'faults@margenfox.test', password: randomUUID() };

/** Connects a seller who has sold one unit a week for fifty weeks, which starts the first sync. */
export async function startFirstSync(stack: TestStack): Promise<Account> {
  const local = addSeller(stack.world, 'Test seller', daysAgo(stack, 0));
  addListing(local, { sku: SKU, asin: ASIN });
  for (const week of range(WEEKS)) {
    addOrder(stack.world, local, {
      sku: SKU,
      at: daysAgo(stack, 3 + week * 7),
    });
  }
  return connectSeller(stack, await createUser(stack, LOGIN), local);
}

/** Holds the first sync with this many months stored and the older ones still to read. */
export function holdSyncMidway({ amazon }: TestStack, months = 5): Gate {
  const gate = gateAt(months + 1);
  amazon.twists.set('createReport', async (call, usualAnswer) => {
    if (JSON.stringify(call.body).includes(ALL_ORDERS_REPORT.type)) {
      await gate.pass();
    }
    return usualAnswer(call);
  });
  return gate;
}

export async function syncStateOf(
  stack: TestStack,
): Promise<string | undefined> {
  const api = anonymousApi(stack);
  const { data: tokens } = await api.post<Tokens>('/auth/login', LOGIN);
  const { data: user } = await api.get<User>('/me', {
    headers: { authorization: `Bearer ${tokens.accessToken}` },
  });
  return user.sellerAccount?.syncState;
}

/** Each of the fifty sales is stored once, with its posted fees of 7.64. */
export async function assertSyncedOnce(stack: TestStack): Promise<void> {
  const stored = await stack.context.db
    .selectFrom('sales')
    .select(({ fn, selectFrom }) => [
      fn.sum('units').as('units'),
      sql`round(sum(fees), 2)`.as('fees'),
      selectFrom('postings').select(fn.countAll().as('count')).as('postings'),
    ])
    .executeTakeFirstOrThrow();
  assert.deepEqual(stored, { units: 50, fees: '382.00', postings: 50 });
  assert.equal(await syncStateOf(stack), 'ok');
}
