import assert from 'node:assert/strict';
import { test } from 'node:test';
import { tokensSchema, type Tokens } from '@margenfox/contract';
import { DAY } from '../../../dev/amazon/happenings.ts';
import { refusalOf } from '../../../dev/testing/api/answers.ts';
import {
  addUser,
  apiWith,
  mailedLink,
  signIn,
} from '../../../dev/testing/api/users.ts';
import { anonymousApi, startServer } from '../../../dev/testing/harness.ts';
import { sha256 } from './secrets.ts';

const MINUTE = 60_000;

const stack = await startServer();
const api = anonymousApi(stack);

async function newSession(): Promise<Tokens> {
  return signIn(stack, await addUser(stack));
}

async function refresh(tokens: Tokens): Promise<Tokens> {
  return tokensSchema.parse((await api.post('/auth/refresh', tokens)).data);
}

async function assertSignedIn(tokens: Tokens) {
  assert.equal((await apiWith(stack, tokens).get('/me')).status, 200);
}

async function assertSignedOut(tokens: Tokens) {
  assert.equal(
    refusalOf(await apiWith(stack, tokens).get('/me')),
    '401 accessTokenRefused',
  );
  assert.equal(
    refusalOf(await api.post('/auth/refresh', tokens)),
    '401 sessionEnded',
  );
}

test('an access token runs out after 15 minutes, and a refresh gives a new one', async () => {
  const tokens = await newSession();
  await stack.advance(15 * MINUTE);
  assert.equal((await apiWith(stack, tokens).get('/me')).status, 401);
  await assertSignedIn(await refresh(tokens));
});

test('refresh tokens rotate and are stored only as hashes', async () => {
  const first = await newSession();
  const second = await refresh(first);
  const stored = JSON.stringify(
    await stack.context.db
      .selectFrom('refreshTokens')
      .innerJoin('sessions', 'sessions.id', 'sessionId')
      .selectAll()
      .execute(),
  );
  assert.notEqual(second.refreshToken, first.refreshToken);
  for (const { refreshToken } of [first, second]) {
    assert.ok(stored.includes(sha256(refreshToken)));
    assert.ok(!stored.includes(refreshToken));
  }
});

test('a refresh whose reply was lost can be repeated ten days later', async () => {
  const tokens = await refresh(await newSession());
  await refresh(tokens);
  await stack.advance(10 * DAY);
  const repeated = await refresh(tokens);
  await assertSignedIn(await refresh(repeated));
});

test('two refreshes at once keep the session', async () => {
  const tokens = await newSession();
  const [kept] = await Promise.all([refresh(tokens), refresh(tokens)]);
  await assertSignedIn(await refresh(kept));
});

test('a token used after its successor ends the session', async () => {
  const first = await newSession();
  const third = await refresh(await refresh(first));
  assert.equal((await api.post('/auth/refresh', first)).status, 401);
  await assertSignedOut(third);
});

test('a session ends after 180 days without a refresh, not 180 days of use', async () => {
  const [idle, used] = [await newSession(), await newSession()];
  await stack.advance(100 * DAY);
  const refreshed = await refresh(used);
  await stack.advance(81 * DAY);
  await assertSignedOut(idle);
  await assertSignedIn(await refresh(refreshed));
});

test("signing out ends this device's session alone", async () => {
  const login = await addUser(stack);
  const [phone, tablet] = [
    await signIn(stack, login),
    await signIn(stack, login),
  ];
  assert.equal((await api.post('/auth/logout', phone)).status, 204);
  await assertSignedOut(phone);
  await assertSignedIn(tablet);
});

test("signing out everywhere ends the user's sessions and nobody else's", async () => {
  const login = await addUser(stack);
  const [phone, tablet] = [
    await signIn(stack, login),
    await signIn(stack, login),
  ];
  const otherUser = await newSession();
  await apiWith(stack, tablet).post('/auth/logout-everywhere', {});
  await assertSignedOut(phone);
  await assertSignedOut(tablet);
  await assertSignedIn(otherUser);
});

test('a password reset signs out everywhere and ends the old password', async () => {
  const login = await addUser(stack);
  const phone = await signIn(stack, login);
  const password = 'my-new-password';
  const link = await mailedLink(stack, '/reset-password', login.email);
  await assertSignedIn(phone);

  await api.post(link, new URLSearchParams({ password }));

  await assertSignedOut(phone);
  assert.equal((await api.post('/auth/login', login)).status, 401);
  await assertSignedIn(await signIn(stack, { ...login, password }));
});
