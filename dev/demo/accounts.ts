import {
  newPurchaseSchema,
  toUnitCost,
  type Credentials,
} from '@margenfox/contract';
import Big from 'big.js';
import { createCase } from '../../server/src/cases/create.ts';
import { withClaims } from '../../server/src/losses/claimsLock.ts';
import { createPurchase } from '../../server/src/purchases/writes.ts';
import { addDays, marketDayOf } from '../../server/src/time.ts';
import { caseReply, reimbursed } from '../scenarios/cases.ts';
import { connectSeller, createUser, type Account } from '../server/accounts.ts';
import type { Stack } from '../server/stack.ts';
import { DEMO_PRODUCTS } from './catalog.ts';
import { addDemoSeller, addFreshSeller, UNCOSTED_SKU } from './sellers.ts';

export const ACCOUNT_KINDS = ['demo', 'fresh', 'unlinked'] as const;
export type AccountKind = (typeof ACCOUNT_KINDS)[number];

const SUPPLIERS = [
  'Nordhafen Großhandel',
  'Restposten Rhein-Main',
  'Ingrosso Bellavia',
];

async function recordPurchases(
  { context }: Stack,
  { sellerId }: Account,
): Promise<void> {
  const today = marketDayOf(context.clock.now());
  const products = DEMO_PRODUCTS.filter(
    product => product.sku !== UNCOSTED_SKU,
  );
  // All at once, so that the work that each of them asks for is done together.
  const writes = products.flatMap(({ asin, cost, salesPerDay }, index) => {
    const restock = { daysAgo: 3 + index * 4, factor: '1.04' };
    return [{ daysAgo: 380, factor: '1' }, restock].map(
      ({ daysAgo, factor }) => {
        const purchase = newPurchaseSchema.parse({
          identifier: asin,
          quantity: Math.ceil(salesPerDay * 20) * 12,
          unitCostNet: toUnitCost(Big(cost).times(factor).round(2)),
          vatRate: '0.19',
          supplier: SUPPLIERS[index % SUPPLIERS.length],
          date: addDays(today, -daysAgo),
        });
        return createPurchase(
          context,
          { sellerId, id: `${sellerId}-${index}-${daysAgo}` },
          purchase,
        );
      },
    );
  });
  await Promise.all(writes);
}

async function claimReturn(
  stack: Stack,
  { sellerId }: Account,
  sku: string,
): Promise<void> {
  await withClaims(stack.context, sellerId, async claims => {
    const loss = await claims.trx
      .selectFrom('lossDetails')
      .selectAll()
      .where(eb => eb.and({ sellerId, sku }))
      .executeTakeFirstOrThrow();
    await createCase(claims, loss);
  });
  await stack.settle();
}

/** What the demo seller has done in the app: recorded purchases, and claimed two returns. */
async function actAsDemoSeller(stack: Stack, account: Account): Promise<void> {
  await recordPurchases(stack, account);
  await claimReturn(stack, account, 'VOL-POWER');
  await reimbursed(stack, account);
  await claimReturn(stack, account, 'BER-STOCK');
  await caseReply(stack, account);
}

/** Sales, stock and losses all enter through the sync. `days` is the length of the sales history. */
export async function createAccount(
  stack: Stack,
  kind: AccountKind,
  login: Credentials,
  days: number,
): Promise<void> {
  const userId = await createUser(stack, login);
  if (kind === 'unlinked') {
    return;
  }
  const addLocalSeller = kind === 'demo' ? addDemoSeller : addFreshSeller;
  const account = await connectSeller(
    stack,
    userId,
    addLocalSeller(stack.world, stack.clock.now().getTime(), days),
  );
  await stack.settle();
  if (kind === 'demo') {
    await actAsDemoSeller(stack, account);
  }
}
