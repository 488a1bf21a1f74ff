import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { AmazonRefusal } from '../../../../dev/amazon/call.ts';
import { connectSeller } from '../../../../dev/server/accounts.ts';
import {
  addTestSeller,
  reset,
  startServer,
} from '../../../../dev/testing/harness.ts';
import { assertFields } from '../../../../dev/testing/sales/assertFields.ts';
import {
  HOUR,
  overviewOf,
  sell,
  sellerAccountOf,
} from '../../../../dev/testing/sales/seller.ts';
import { loadSeller } from '../../account/seller.ts';
import { decryptToken } from './authorization.ts';

const stack = await startServer();
const { db, encryptionKey } = stack.context;
beforeEach(() => reset(stack));

test('the stored refresh token can be read only with the key', async () => {
  const { sellerId } = await addTestSeller(stack);
  const seller = await loadSeller(db, sellerId);
  const stored = seller.encryptedRefreshToken;

  assert.doesNotMatch(JSON.stringify(seller), /Atzr\|/);
  assert.match(await decryptToken(stored, encryptionKey), /^Atzr\|/);
  await assert.rejects(decryptToken(stored, Buffer.alloc(32, 'another key')));
});

test('a revoked consent asks for a reconnect and keeps the figures', async () => {
  const seller = await addTestSeller(stack, local => sell(stack, local, 2));
  seller.local.consentRevoked = true;

  await stack.advance(HOUR);

  assertFields(await sellerAccountOf(seller), {
    syncState: 'error',
    needsReconnect: true,
  });
  assertFields(await overviewOf(seller), { revenue: '29.99' });
});

test('a reconnect catches up on the orders that were missed', async () => {
  const seller = await addTestSeller(stack);
  seller.local.consentRevoked = true;
  await stack.advance(48 * HOUR);
  sell(stack, seller.local, 1.5);

  const { userId } = await loadSeller(db, seller.sellerId);
  await connectSeller(stack, userId, seller.local);
  await stack.settle();

  assertFields(await sellerAccountOf(seller), {
    syncState: 'ok',
    needsReconnect: false,
  });
  assertFields(await overviewOf(seller), {
    revenue: '29.99',
    estimatedUnits: 0,
  });
});

test('a missing role is an error, but no revoked consent', async () => {
  const seller = await addTestSeller(stack);
  stack.amazon.twists.set('listTransactions', () => {
    throw new AmazonRefusal(403, 'Unauthorized');
  });

  await stack.advance(HOUR);

  assertFields(await sellerAccountOf(seller), {
    syncState: 'error',
    needsReconnect: false,
  });
});
