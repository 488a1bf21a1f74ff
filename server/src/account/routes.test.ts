import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import type { Credentials } from '@margenfox/contract';
import { sql } from 'kysely';
import { addBusySeller } from '../../../dev/testing/api/busySeller.ts';
import {
  addUser,
  apiWith,
  mailedLink,
  signIn,
} from '../../../dev/testing/api/users.ts';
import {
  addTestSeller,
  ASIN,
  reset,
  startServer,
} from '../../../dev/testing/harness.ts';

const TWO_HOURS = 7_200_000;

const stack = await startServer();
beforeEach(() => reset(stack));

async function zoneAfterSignIn(
  login: Credentials,
  timeZone: string,
): Promise<string> {
  const tokens = await signIn(stack, { ...login, timeZone });
  return (await apiWith(stack, tokens).get('/me')).data.timeZone;
}

async function tablesWithRows(): Promise<string[]> {
  const { db } = stack.context;
  const { rows: tables } = await sql<{ name: string }>`
    select tablename as name from pg_tables
    where schemaname = 'public' and tablename not like 'kysely%'
  `.execute(db);
  const probes = tables.map(
    ({ name }) => sql`select ${name} as name from ${sql.table(name)}`,
  );
  const { rows } = await sql<{
    name: string;
  }>`${sql.join(probes, sql` union `)}`.execute(db);
  return rows.map(row => row.name);
}

test("the first sign-in takes the phone's time zone, and a later one leaves it", async () => {
  const login = await addUser(stack);
  assert.equal(
    await zoneAfterSignIn(login, 'Atlantic/Canary'),
    'Atlantic/Canary',
  );
  assert.equal(await zoneAfterSignIn(login, 'Asia/Tokyo'), 'Atlantic/Canary');
});

test('a phone with an unknown time zone still signs in', async () => {
  assert.equal(
    await zoneAfterSignIn(await addUser(stack), 'Mars/Base'),
    'Europe/Berlin',
  );
});

test('a revoked consent shows as an error, with the time of the last good sync', async () => {
  const { api, local } = await addTestSeller(stack);
  const before = (await api.get('/me')).data.sellerAccount;
  const revokedAt = stack.clock.now().toISOString();
  local.consentRevoked = true;

  await stack.advance(TWO_HOURS);

  const after = (await api.get('/me')).data.sellerAccount;
  assert.deepEqual([before.syncState, before.needsReconnect], ['ok', false]);
  assert.deepEqual([after.syncState, after.needsReconnect], ['error', true]);
  assert.ok(
    after.connectedAt <= after.lastSyncedAt && after.lastSyncedAt <= revokedAt,
  );
});

test('deleting the account leaves no row but the hashed rate limits', async () => {
  const { api, login } = await addBusySeller(stack);
  await api.get(`/fee-quote?id=${ASIN}`);
  await api.put(
    '/me/identities/google',
    await stack.issuer.issue('google', login.email),
  );
  await mailedLink(stack, '/reset-password', login.email);
  assert.ok((await tablesWithRows()).includes('sales'));

  assert.equal((await api.delete('/me')).status, 204);

  assert.deepEqual(await tablesWithRows(), ['attempts']);
});
