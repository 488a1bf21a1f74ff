import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addReturn } from '../../../dev/amazon/happenings.ts';
import { found } from '../../../dev/amazon/world.ts';
import { reimbursed, tooLow } from '../../../dev/scenarios/cases.ts';
import { assertHas } from '../../../dev/testing/claims/assertHas.ts';
import {
  caseOf,
  claimReturn,
  noticesOf,
  setAutomation,
  summaryOf,
} from '../../../dev/testing/claims/calls.ts';
import {
  addSellerWithReturn,
  ask,
  beforeStart,
  openReturnCase,
  repay,
  startClaimsServer,
} from '../../../dev/testing/claims/server.ts';
import type { TestSeller } from '../../../dev/testing/harness.ts';

const stack = await startClaimsServer();

async function authorsOf(seller: TestSeller, id: string): Promise<string[]> {
  return (await caseOf(seller, id)).messages.map(message => message.author);
}

function lastAtAmazon({ local }: TestSeller): string {
  return found(local.cases[0]?.contacts.at(-1), 'message').message;
}

test('a question marks the case as needing the seller, with one notification', async () => {
  const { seller, id } = await openReturnCase(stack);

  await ask(stack, seller, 'Lieferant?');
  await seller.sync();

  assertHas(await caseOf(seller, id), {
    state: 'awaitingReply',
    standing: 'sellerToAnswer',
  });
  assertHas(await summaryOf(seller), { casesNeedingSeller: 1 });
  assert.deepEqual(
    (await noticesOf(seller, 'caseReply')).map(notice => notice.caseId),
    [id],
  );
});

test('with reply notifications off, only the timeline shows the reply', async () => {
  const { seller, id } = await openReturnCase(stack);
  await seller.api.put('/settings/notifications', { caseReply: false });

  await ask(stack, seller, 'Lieferant?');
  await seller.api.put('/settings/notifications', { caseReply: true });

  assert.deepEqual(await authorsOf(seller, id), ['service', 'marketplace']);
  assert.deepEqual(await noticesOf(seller, 'caseReply'), []);
});

test('an answer that the phone sends twice reaches Amazon once', async () => {
  const { seller, id } = await openReturnCase(stack);
  await ask(stack, seller, 'Lieferant?');
  const answer = () =>
    seller.api.post(`/cases/${id}/messages`, { body: 'Nordhafen' });

  await answer();
  await stack.settle();
  const repeat = await answer();
  await stack.settle();

  assertHas(repeat.data, { state: 'answered' });
  assert.equal(lastAtAmazon(seller), 'Nordhafen');
  assert.deepEqual(await authorsOf(seller, id), [
    'service',
    'marketplace',
    'seller',
  ]);
});

test('with the toggle on, the first question gets the recorded facts and the second waits', async () => {
  const { seller, id } = await openReturnCase(stack);
  await setAutomation(seller, true, 5);

  await ask(stack, seller, 'Lieferant?');
  assert.match(
    lastAtAmazon(seller),
    /netto: 10,00\s€\nEinkauf: 15\. Januar 2026, Nordhafen/,
  );

  await ask(stack, seller, 'Rechnung?');
  assert.deepEqual(await authorsOf(seller, id), [
    'service',
    'marketplace',
    'service',
    'marketplace',
  ]);
  assertHas(await caseOf(seller, id), { standing: 'sellerToAnswer' });
});

test('the service does not answer for a unit that has come back since', async () => {
  const { seller, id } = await openReturnCase(stack);
  await setAutomation(seller, true, 5);
  addReturn(
    seller.local,
    found(seller.local.orders[0], 'order'),
    beforeStart(1),
  );
  await seller.sync();

  await ask(stack, seller, 'Lieferant?');

  assert.deepEqual(await authorsOf(seller, id), ['service', 'marketplace']);
});

test('without the Support role the case points to Seller Central, and its money is still matched', async () => {
  const seller = await addSellerWithReturn(stack);
  seller.local.grantsSupportRole = false;
  const { id } = await claimReturn(seller);
  await stack.settle();
  assertHas(await caseOf(seller, id), {
    standing: 'followInSellerCentral',
    sellerCentralUrl:
      'https://sellercentral.amazon.de/cu/case-dashboard/view-case?caseID=11480275301',
  });

  repay(seller.local, '17.56');
  await seller.sync();

  assertHas(await caseOf(seller, id), {
    state: 'reimbursed',
    reimbursed: '17.56',
  });
  assert.equal(
    (await seller.api.get('/me')).data.sellerAccount.syncState,
    'ok',
  );
});

test('a payment under the case number is recovered money until it is reversed', async () => {
  const { seller, id } = await openReturnCase(stack);
  const paid = repay(seller.local, '17.56', {
    orderId: undefined,
    caseId: '11480275301',
  });
  await seller.sync();
  assertHas(await summaryOf(seller), { recovered: '17.56' });

  repay(seller.local, '-17.56', {
    orderId: undefined,
    reason: 'Reimbursement_Reversal',
    cashUnits: -1,
    originalId: paid.id,
  });
  await seller.sync();

  assertHas(await summaryOf(seller), { recovered: '0.00' });
  assertHas(await caseOf(seller, id), { state: 'opened' });
  assert.equal(seller.local.cases.length, 1);
});

test('a payment that is too low is followed up once, in the same case, until the rest comes', async () => {
  const { seller, id } = await openReturnCase(stack);
  const followUp = () => seller.api.post(`/cases/${id}/follow-up`, {});
  await tooLow(stack, seller);
  assertHas(await caseOf(seller, id), {
    reimbursed: '5.00',
    tooLow: true,
    shortfall: '12.56',
  });

  await followUp();
  await stack.settle();
  assert.match(lastAtAmazon(seller), /fehlenden 12,56/);
  assert.equal((await followUp()).status, 409);

  await reimbursed(stack, seller);
  assertHas(await caseOf(seller, id), {
    state: 'reimbursed',
    reimbursed: '17.56',
    tooLow: false,
    followUp: null,
  });
});
