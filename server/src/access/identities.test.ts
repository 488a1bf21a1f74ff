import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { Credentials, IdentityProof } from '@margenfox/contract';
import { errors } from 'jose';
import { createLocalIssuer } from '../../../dev/server/identityIssuer.ts';
import { refusalOf } from '../../../dev/testing/api/answers.ts';
import {
  addUser,
  apiWith,
  mailedLink,
  newAddress,
  signIn,
} from '../../../dev/testing/api/users.ts';
import { anonymousApi, startServer } from '../../../dev/testing/harness.ts';

const WRONG_CLAIMS = {
  'another issuer': { iss: 'someone-else' },
  'another audience': { aud: 'com.other.app' },
  'an expiry in the past': { exp: 1_000_000_000 },
  'no expiry': { exp: undefined },
};

const stack = await startServer();
const api = anonymousApi(stack);
const { issue } = stack.issuer;
const { email } = await addUser(stack);

async function linkApple(login: Credentials, proof: IdentityProof) {
  return apiWith(stack, await signIn(stack, login)).put(
    '/me/identities/apple',
    proof,
  );
}

async function appleUser(proof: IdentityProof): Promise<string> {
  const { data } = await api.post('/auth/apple', proof);
  return (await apiWith(stack, data).get('/me')).data.email;
}

for (const provider of ['apple', 'google'] as const) {
  const path = `/auth/${provider}`;

  test(`${provider}: a verified address signs in to its account`, async () => {
    const tokens = (await api.post(path, await issue(provider, email))).data;
    const me = (await apiWith(stack, tokens).get('/me')).data;
    assert.deepEqual([me.email, me.authProvider], [email, provider]);
  });

  test(`${provider}: a token signed with another key is refused`, async () => {
    const otherIssuer = await createLocalIssuer(stack.clock);
    const proof = await otherIssuer.issue(provider, email);
    assert.equal(refusalOf(await api.post(path, proof)), '401 identityRefused');
  });

  for (const [fault, claims] of Object.entries(WRONG_CLAIMS)) {
    test(`${provider}: a token with ${fault} is refused`, async () => {
      const proof = await issue(provider, email, claims);
      assert.equal(
        refusalOf(await api.post(path, proof)),
        '401 identityRefused',
      );
    });
  }
}

test("Apple's token is refused with another nonce or none", async () => {
  const { idToken } = await issue('apple', email);
  for (const nonce of ['another', undefined]) {
    const answer = await api.post('/auth/apple', { idToken, nonce });
    assert.equal(refusalOf(answer), '401 identityRefused');
  }
});

test("a provider's keys timing out is a fault of ours, not a refused identity", async t => {
  t.mock.method(stack.issuer.issuers.google, 'keys', () =>
    Promise.reject(new errors.JWKSTimeout()),
  );
  const answer = await api.post('/auth/google', await issue('google', email));
  assert.equal(refusalOf(answer), '500 serverFault');
});

test('an address that the provider has not verified finds no account', async () => {
  const login = await addUser(stack);
  for (const verified of [false, 'false', undefined]) {
    const proof = await issue('apple', login.email, {
      email_verified: verified,
    });
    assert.equal(
      refusalOf(await api.post('/auth/apple', proof)),
      '401 noAccount',
    );
  }
});

test('an identity without an account is told so', async () => {
  const proof = await issue('google', newAddress());
  assert.equal(
    refusalOf(await api.post('/auth/google', proof)),
    '401 noAccount',
  );
});

test("after the first time the provider's user id counts, not the address", async () => {
  const [first, second] = [await addUser(stack), await addUser(stack)];
  await appleUser(await issue('apple', first.email, { sub: 'one-person' }));
  const moved = await issue('apple', second.email, { sub: 'one-person' });
  assert.equal(await appleUser(moved), first.email);
});

test('a hidden Apple address signs in once it is linked', async () => {
  const login = await addUser(stack);
  const proof = await issue('apple', newAddress());
  assert.deepEqual((await linkApple(login, proof)).data.linkedProviders, [
    'apple',
  ]);
  assert.equal(await appleUser(proof), login.email);
});

test("another account's identity cannot be linked", async () => {
  const proof = await issue('apple', newAddress());
  await linkApple(await addUser(stack), proof);
  assert.equal(
    refusalOf(await linkApple(await addUser(stack), proof)),
    '409 identityTaken',
  );
});

test('an identity linked on a lost phone does not outlive a password reset', async () => {
  const login = await addUser(stack);
  const finder = await issue('apple', newAddress());
  await linkApple(login, finder);

  const link = await mailedLink(stack, '/reset-password', login.email);
  await api.post(link, new URLSearchParams({ password: 'my-new-password' }));

  assert.equal(
    refusalOf(await api.post('/auth/apple', finder)),
    '401 noAccount',
  );
});
