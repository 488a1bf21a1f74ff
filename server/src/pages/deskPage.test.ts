import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { found } from '../../../dev/amazon/world.ts';
import { openCase } from '../../../dev/amazon/sellerCentral.ts';
import { assertHas } from '../../../dev/testing/claims/assertHas.ts';
import { caseOf } from '../../../dev/testing/claims/calls.ts';
import {
  ask,
  beforeStart,
  HOUR,
  openReturnCase,
  repay,
  startClaimsServer,
} from '../../../dev/testing/claims/server.ts';
import { anonymousApi } from '../../../dev/testing/harness.ts';
import { createMailDesk } from '../cases/desk.ts';
import type { Mail } from '../mailer.ts';

const mails: Mail[] = [];
const mailer = {
  async send(mail: Mail) {
    mails.push(mail);
  },
};
const stack = await startClaimsServer({
  caseDesk: createMailDesk(mailer, 'desk@margenfox.test'),
});
beforeEach(() => {
  mails.length = 0;
});

const browser = anonymousApi(stack);
browser.defaults.headers.common['Accept-Language'] = 'en';

function lastLink(): string {
  return found(mails.at(-1)?.text.match(/http\S+/)?.[0], 'link');
}

async function readPage(): Promise<string> {
  return (await browser.get(lastLink())).data;
}

async function submit(externalCaseId: string): Promise<number> {
  return (
    await browser.post(lastLink(), new URLSearchParams({ externalCaseId }))
  ).status;
}

test('the desk gets one mail, whose link shows the claim, and the case stays a draft', async () => {
  const { seller, id } = await openReturnCase(stack);

  await stack.advance(9 * HOUR);

  assert.deepEqual(
    mails.map(mail => mail.to),
    ['desk@margenfox.test'],
  );
  assert.match(await readPage(), /To be filed.*Antrag auf Erstattung.*17,56/s);
  assertHas(await caseOf(seller, id), {
    state: 'draft',
    standing: 'waitsForDesk',
  });
});

test('the first number entered on the page opens the case, and the page says it is done', async () => {
  const { seller, id } = await openReturnCase(stack);

  await submit('1234567890');
  await submit('9999999999');

  assertHas(await caseOf(seller, id), {
    state: 'opened',
    externalCaseId: '1234567890',
  });
  assert.match(await readPage(), /Already filed/);
});

test('what is no case number opens nothing', async () => {
  const { seller, id } = await openReturnCase(stack);

  assert.equal(await submit('12345'), 422);
  assertHas(await caseOf(seller, id), { state: 'draft' });
});

test('the page withholds a claim that Amazon has paid since the mail', async () => {
  const { seller } = await openReturnCase(stack);

  repay(seller.local, '17.56');
  await seller.sync();

  assert.match(await readPage(), /Do not file/);
  assert.doesNotMatch(await readPage(), /17,56|<form/);
});

test('the page withholds a follow-up whose figures no longer hold', async () => {
  const { seller, id } = await openReturnCase(stack);
  await submit('1234567890');
  repay(seller.local, '5.00');
  await seller.sync();
  await seller.api.post(`/cases/${id}/follow-up`, {});
  await stack.settle();
  assert.match(await readPage(), /fehlenden 12,56/);

  repay(seller.local, '10.00', { cashUnits: 0 });
  await seller.sync();

  assert.match(await readPage(), /Do not file/);
  assertHas(await caseOf(seller, id), {
    reimbursed: '15.00',
    shortfall: '2.56',
  });
});

test("markup in the seller's answer stays text on the page", async () => {
  const { seller, id } = await openReturnCase(stack);
  await submit(openCase(seller.local, 'Antrag', 'Text', beforeStart(0)));
  await ask(stack, seller, 'Lieferant?');

  await seller.api.post(`/cases/${id}/messages`, {
    body: '</pre><i>Müller & Söhne</i>',
  });
  await stack.settle();

  assert.match(
    await readPage(),
    /&lt;\/pre&gt;&lt;i&gt;Müller &amp; Söhne&lt;\/i&gt;/,
  );
});

test('a link that we did not sign shows nothing', async () => {
  assert.equal((await browser.get('/desk?token=unsigned')).status, 404);
});
