import { marketDayOf } from '../../server/src/time.ts';
import { addOrder, DAY } from '../amazon/happenings.ts';
import { found } from '../amazon/world.ts';
import { catchUpSales } from '../demo/sales.ts';
import { syncNow, type Account } from '../server/accounts.ts';
import type { Stack } from '../server/stack.ts';
import { caseReply, reimbursed, tooLow } from './cases.ts';
import { buyBoxLost, newSeller, priceDrop } from './competition.ts';
import { playReturns } from './returns.ts';

/** Makes something happen at the local Amazon, waits until it is synced, and says what it was. */
export type Scenario = (
  stack: Stack,
  account: Account,
  input?: unknown,
) => Promise<string>;

const sale: Scenario = async (stack, account) => {
  const { sku } = found(account.local.listings[0], 'listing');
  const order = addOrder(stack.world, account.local, {
    sku,
    at: stack.clock.now().getTime(),
  });
  await syncNow(stack, account);
  return `Order ${order.id} bought one ${sku}.`;
};

const nextDay: Scenario = async (stack, account) => {
  await stack.advance(DAY);
  catchUpSales(stack.world, account.local, stack.clock.now().getTime());
  await syncNow(stack, account);
  return `For the server it is now ${marketDayOf(stack.clock.now())}.`;
};

const consentRevoked: Scenario = async (stack, account) => {
  account.local.consentRevoked = true;
  await syncNow(stack, account);
  return 'The seller has withdrawn their consent. Reconnect from the app.';
};

export const SCENARIOS: Record<string, Scenario> = {
  sale,
  'buy-box-lost': buyBoxLost,
  'new-seller': newSeller,
  'price-drop': priceDrop,
  returns: playReturns,
  'case-reply': caseReply,
  reimbursed,
  'too-low': tooLow,
  'next-day': nextDay,
  'consent-revoked': consentRevoked,
};
