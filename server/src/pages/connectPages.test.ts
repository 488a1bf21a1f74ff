import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import type { Credentials, SellerAccount } from '@margenfox/contract';
import { unescape } from 'es-toolkit';
import { consentCode } from '../../../dev/amazon/authorization.ts';
import { addSeller } from '../../../dev/amazon/happenings.ts';
import type { LocalSeller } from '../../../dev/amazon/world.ts';
import { headingOf } from '../../../dev/testing/api/answers.ts';
import { addUser, apiWith, signIn } from '../../../dev/testing/api/users.ts';
import {
  addTestSeller,
  anonymousApi,
  daysAgo,
  reset,
  startServer,
} from '../../../dev/testing/harness.ts';

const HALF_AN_HOUR = 1_800_000;

const stack = await startServer();
const api = anonymousApi(stack);
beforeEach(() => reset(stack));

interface Browser {
  cookie?: string;
  link: URL;
}

function newSeller(): LocalSeller {
  return addSeller(stack.world, 'New seller', daysAgo(stack, 0));
}

async function startConsent(login: Credentials, params = {}): Promise<Browser> {
  const { headers, data } = await api.post(
    '/connect',
    new URLSearchParams(login),
    { params },
  );
  return {
    cookie: headers['set-cookie']?.[0]?.split(';')[0],
    link: new URL(
      unescape(/class="button" href="(.*?)"/.exec(data)?.[1] ?? ''),
    ),
  };
}

async function comeBack(
  { cookie, link }: Browser,
  local: LocalSeller,
  changes = {},
) {
  const params = {
    state: link.searchParams.get('state'),
    selling_partner_id: local.id,
    spapi_oauth_code: consentCode(local, daysAgo(stack, 0)),
    ...changes,
  };
  return headingOf(
    await api.get('/connect/done', { params, headers: { cookie } }),
  );
}

async function accountOf(login: Credentials): Promise<SellerAccount | null> {
  await stack.settle();
  const tokens = await signIn(stack, login);
  return (await apiWith(stack, tokens).get('/me')).data.sellerAccount;
}

test('a consent links and syncs the account, and its token is stored encrypted', async () => {
  const login = await addUser(stack);
  assert.equal(
    await comeBack(await startConsent(login), newSeller()),
    'Amazon is connected',
  );
  assert.equal((await accountOf(login))?.syncState, 'ok');
  const sellers = await stack.context.db
    .selectFrom('sellers')
    .selectAll()
    .execute();
  assert.doesNotMatch(JSON.stringify(sellers), /Atzr\|/);
});

test('a wrong password starts no consent', async () => {
  const login = { ...(await addUser(stack)), password: 'wrong' };
  const { status, headers } = await api.post(
    '/connect',
    new URLSearchParams(login),
  );
  assert.deepEqual([status, headers['set-cookie']], [401, undefined]);
});

test('a consent counts only in the browser in which it began', async () => {
  const login = await addUser(stack);
  const { link } = await startConsent(login);
  const otherBrowser = await startConsent(await addUser(stack));
  for (const cookie of [undefined, otherBrowser.cookie]) {
    assert.equal(
      await comeBack({ link, cookie }, newSeller()),
      'Not connected',
    );
  }
  assert.equal(await accountOf(login), null);
});

test('a consent that began half an hour ago has run out', async () => {
  const browser = await startConsent(await addUser(stack));
  await stack.advance(HALF_AN_HOUR);
  assert.equal(await comeBack(browser, newSeller()), 'Not connected');
});

test('a code that Amazon does not know links nothing', async () => {
  const browser = await startConsent(await addUser(stack));
  assert.equal(
    await comeBack(browser, newSeller(), { spapi_oauth_code: 'old' }),
    'Not connected',
  );
});

test('a seller id that the token does not belong to links nothing', async () => {
  const login = await addUser(stack);
  const changes = { selling_partner_id: newSeller().id };
  assert.equal(
    await comeBack(await startConsent(login), newSeller(), changes),
    'Not connected',
  );
  assert.equal(await accountOf(login), null);
});

test('a seller in none of the four markets is told so', async () => {
  const local = Object.assign(newSeller(), { markets: [] });
  const browser = await startConsent(await addUser(stack));
  assert.equal(await comeBack(browser, local), 'No matching marketplace');
});

test('an Amazon seller id belongs to one account', async () => {
  const { local } = await addTestSeller(stack);
  const second = await addUser(stack);
  assert.equal(
    await comeBack(await startConsent(second), local),
    'Already connected',
  );
  assert.equal(await accountOf(second), null);
});

test('a reconnect has to bring the same seller id, and then mends the sync', async () => {
  const { login, local, sellerId, sync } = await addTestSeller(stack);
  local.consentRevoked = true;
  await sync();

  assert.equal(
    await comeBack(await startConsent(login), newSeller()),
    'A different seller account',
  );
  assert.equal((await accountOf(login))?.needsReconnect, true);

  await comeBack(await startConsent(login), local);
  const account = await accountOf(login);
  assert.deepEqual([account?.id, account?.syncState], [sellerId, 'ok']);
});

test('a consent that began in Seller Central links back there, and to no other site', async () => {
  const login = await addUser(stack);
  const start = {
    amazon_callback_uri: 'https://sellercentral.amazon.de/confirm',
    amazon_state: 'theirs',
  };
  const { link } = await startConsent(login, start);
  assert.equal(link.host, 'sellercentral.amazon.de');
  assert.equal(link.searchParams.get('amazon_state'), 'theirs');

  const params = {
    ...start,
    amazon_callback_uri: 'https://amazon.de.example/confirm',
  };
  assert.equal(
    (await api.post('/connect', new URLSearchParams(login), { params })).status,
    422,
  );
});
