import assert from 'node:assert/strict';
import { test } from 'node:test';
import { headingOf } from '../../../dev/testing/api/answers.ts';
import {
  addUser,
  apiWith,
  mailedLink,
  newAddress,
  signIn,
} from '../../../dev/testing/api/users.ts';
import { anonymousApi, startServer } from '../../../dev/testing/harness.ts';

const HOUR = 3_600_000;
const PASSWORD = 'my-new-password';

const stack = await startServer();
const api = anonymousApi(stack);

function choosePassword(link: string, password = PASSWORD) {
  return api.post(link, new URLSearchParams({ password }));
}

for (const [path, german, english] of [
  ['/sign-up', 'Konto erstellen', 'Create an account'],
  ['/reset-password', 'Passwort zurücksetzen', 'Reset your password'],
  ['/connect', 'Amazon verbinden', 'Connect Amazon'],
] as const) {
  test(`${path} speaks the browser's language unless its link names one`, async () => {
    const headers = { 'accept-language': 'de-AT,de;q=0.9' };
    assert.equal(headingOf(await api.get(path, { headers })), german);
    assert.equal(
      headingOf(await api.get(`${path}?lang=en`, { headers })),
      english,
    );
  });
}

test('signing up in German makes a German account and leads on to Amazon', async () => {
  const email = newAddress();
  const page = await choosePassword(
    await mailedLink(stack, '/sign-up?lang=de', email),
  );

  const tokens = await signIn(stack, { email, password: PASSWORD });
  assert.equal(stack.mails.at(-1)?.subject, 'Dein Passwort für Margenfox');
  assert.equal(headingOf(page), 'Amazon verbinden');
  assert.equal((await apiWith(stack, tokens).get('/me')).data.language, 'de');
});

test('the page does not show whether an address has an account', async () => {
  async function pageFor(email: string): Promise<string> {
    const { data } = await api.post('/sign-up', new URLSearchParams({ email }));
    return data.replaceAll(email, '');
  }
  const known = await addUser(stack);
  assert.equal(await pageFor(known.email), await pageFor(newAddress()));
});

test('a link can be opened again and again, but sets a password once', async () => {
  const link = await mailedLink(stack, '/sign-up', newAddress());
  await api.get(link);
  assert.equal(headingOf(await api.get(link)), 'Set your password');

  const answers = await Promise.all([
    choosePassword(link),
    choosePassword(link),
  ]);

  assert.deepEqual(answers.map(answer => answer.status).toSorted(), [200, 410]);
  assert.equal(headingOf(await api.get(link)), 'This link no longer works');
});

test("using a link ends the address's other links", async () => {
  const email = newAddress();
  const older = await mailedLink(stack, '/sign-up', email);
  await choosePassword(await mailedLink(stack, '/sign-up', email));
  assert.equal((await choosePassword(older)).status, 410);
});

test('a link runs out after an hour', async () => {
  const link = await mailedLink(stack, '/sign-up', newAddress());
  await stack.advance(HOUR);
  assert.equal((await choosePassword(link)).status, 410);
});

test('a password of nine characters is refused and leaves the link usable', async () => {
  const link = await mailedLink(stack, '/sign-up', newAddress());
  const refused = await choosePassword(link, '123456789');
  assert.match(refused.data, /The password needs 10 to 200 characters/);
  assert.equal((await choosePassword(link, '1234567890')).status, 200);
});

test('typed text comes back as text, not as markup', async () => {
  const typed = new URLSearchParams({ email: '"><i>me', password: 'wrong' });
  for (const path of ['/sign-up', '/connect']) {
    const { data } = await api.post(path, typed);
    assert.match(data, /value="&quot;&gt;&lt;i&gt;me"/);
    assert.doesNotMatch(data, /<i>/);
  }
});

test("another site's form sends no mail", async () => {
  const email = newAddress();
  const headers = { 'sec-fetch-site': 'cross-site' };
  const page = await api.post('/sign-up', new URLSearchParams({ email }), {
    headers,
  });
  assert.equal(headingOf(page), 'That did not work');
  assert.ok(!stack.mails.some(mail => mail.to === email));
});
