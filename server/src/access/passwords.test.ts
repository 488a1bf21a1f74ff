import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { Credentials } from '@margenfox/contract';
import { range } from 'es-toolkit';
import { refusalOf } from '../../../dev/testing/api/answers.ts';
import {
  addUser,
  apiWith,
  mailedLink,
  newAddress,
  signIn,
} from '../../../dev/testing/api/users.ts';
import { anonymousApi, startServer } from '../../../dev/testing/harness.ts';

const OWNER = { headers: { 'x-forwarded-for': '192.0.2.1' } };
const STRANGER = { headers: { 'x-forwarded-for': '192.0.2.2' } };

const stack = await startServer({ proxyHops: 1 });
const api = anonymousApi(stack);

async function failSignIns(
  times: number,
  { email }: Pick<Credentials, 'email'>,
) {
  const answers = await Promise.all(
    range(times).map(() =>
      api.post('/auth/login', { email, password: 'wrong' }, STRANGER),
    ),
  );
  assert.ok(answers.every(answer => answer.status === 401));
}

function askForMail(email: string, caller: typeof OWNER) {
  return api.post('/reset-password', new URLSearchParams({ email }), caller);
}

test('the address ignores case and stray spaces', async () => {
  const { email, password } = await addUser(stack);
  const typed = { email: ` ${email.toUpperCase()} `, password };
  assert.equal((await api.post('/auth/login', typed)).status, 200);
});

test('a wrong password and an unknown address get the same answer', async () => {
  const login = await addUser(stack);
  const wrong = await api.post('/auth/login', { ...login, password: 'wrong' });
  const unknown = await api.post('/auth/login', {
    ...login,
    email: newAddress(),
  });
  assert.equal(refusalOf(wrong), '401 wrongCredentials');
  assert.deepEqual([unknown.status, unknown.data], [401, wrong.data]);
});

test('a password is stored as an Argon2id hash', async () => {
  const { email } = await addUser(stack);
  const { passwordHash } = await stack.context.db
    .selectFrom('users')
    .select('passwordHash')
    .where('email', '=', email)
    .executeTakeFirstOrThrow();
  assert.match(passwordHash, /^\$argon2id\$/);
});

test('ten wrong passwords lock out the stranger and not the owner', async () => {
  const login = await addUser(stack);
  await failSignIns(10, login);
  assert.equal(
    refusalOf(await api.post('/auth/login', login, STRANGER)),
    '429 tooManyRequests',
  );
  assert.equal((await api.post('/auth/login', login, OWNER)).status, 200);
});

test('an unknown address is limited too, and others at its IP are not', async () => {
  const unknown = { email: newAddress(), password: 'wrong' };
  const neighbour = await addUser(stack);
  await failSignIns(10, unknown);
  assert.equal((await api.post('/auth/login', unknown, STRANGER)).status, 429);
  assert.equal(
    (await api.post('/auth/login', neighbour, STRANGER)).status,
    200,
  );
});

test('only the IP that our own proxy names counts', async () => {
  const login = await addUser(stack);
  await failSignIns(10, login);
  const headers = { 'x-forwarded-for': '192.0.2.9, 192.0.2.2' };
  assert.equal((await api.post('/auth/login', login, { headers })).status, 429);
});

test('signing in forgets the failed attempts', async () => {
  const login = await addUser(stack);
  await failSignIns(9, login);
  await api.post('/auth/login', login, STRANGER);
  assert.equal((await api.post('/auth/login', login, STRANGER)).status, 200);
});

test("a stranger's fourth mail to an address is refused, the owner's is sent", async () => {
  const email = newAddress();
  await Promise.all(range(3).map(() => askForMail(email, STRANGER)));
  assert.equal((await askForMail(email, STRANGER)).status, 429);
  assert.equal((await askForMail(email, OWNER)).status, 200);
  assert.equal(stack.mails.filter(mail => mail.to === email).length, 4);
});

test('one IP can have mail sent to 30 addresses and no more', async () => {
  const caller = { headers: { 'x-forwarded-for': '192.0.2.3' } };
  const answers = await Promise.all(
    range(31).map(() => askForMail(newAddress(), caller)),
  );
  assert.equal(answers.filter(answer => answer.status === 200).length, 30);
});

test('no token or password reaches the log', async () => {
  const login = await addUser(stack);
  const tokens = await signIn(stack, login);
  const proof = await stack.issuer.issue('google', login.email);
  const link = await mailedLink(stack, '/reset-password', login.email);
  await apiWith(stack, tokens).get('/me');
  await api.post('/auth/refresh', tokens);
  await api.post('/auth/google', proof);
  await api.post('/auth/login', { ...login, email: 7 });
  await api.get(link.replace('/password', '/mistyped'));
  await api.post(link, new URLSearchParams({ password: 'my-new-password' }));
  await api.get('/connect/done?spapi_oauth_code=amazons-code');

  const log = stack.logLines.join('');
  const secrets = [
    login.password,
    tokens.accessToken,
    tokens.refreshToken,
    proof.idToken,
    new URL(link).searchParams.get('token') ?? '',
    'my-new-password',
    'amazons-code',
  ];
  assert.match(log, /"route":"\/password"/);
  assert.deepEqual(
    secrets.filter(secret => log.includes(secret)),
    [],
  );
});
