import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openCase, writeAsSeller } from '../../../dev/amazon/sellerCentral.ts';
import { assertHas } from '../../../dev/testing/claims/assertHas.ts';
import {
  caseOf,
  claimReturn,
  summaryOf,
} from '../../../dev/testing/claims/calls.ts';
import {
  addSellerWithReturn,
  ask,
  beforeStart,
  repay,
  startClaimsServer,
} from '../../../dev/testing/claims/server.ts';
import type { TestSeller } from '../../../dev/testing/harness.ts';

const stack = await startClaimsServer({ caseDesk: null });

/** Copies the claim and pastes it into Seller Central. Returns Amazon's number. */
async function fileByHand(
  { api, local }: TestSeller,
  id: string,
): Promise<string> {
  const { data } = await api.post(`/cases/${id}/filing`, {});
  return openCase(local, data.text.split('\n')[0], data.text, beforeStart(0));
}

test('without a desk the seller gets the text and the link, and the case stays a draft', async () => {
  const seller = await addSellerWithReturn(stack);
  const { id } = await claimReturn(seller);

  const { data } = await seller.api.post(`/cases/${id}/filing`, {});

  assert.match(
    data.text,
    /^Antrag auf Erstattung .* \[MF-\w{8}\]\n\nGuten Tag/,
  );
  assert.match(data.url, /^https:\/\/sellercentral\.amazon\.de\//);
  assertHas(await caseOf(seller, id), {
    state: 'draft',
    standing: 'sellerToFile',
  });
  assertHas(await summaryOf(seller), {
    filedBy: 'seller',
    casesNeedingSeller: 1,
  });
});

test('the seller gets no text on day 49', async () => {
  const seller = await addSellerWithReturn(stack, { days: 49 });
  const { id } = await claimReturn(seller);

  const { status, data } = await seller.api.post(`/cases/${id}/filing`, {});

  assert.deepEqual([status, data.code], [409, 'windowClosed']);
});

test('the seller gets no text once Amazon has paid unasked', async () => {
  const seller = await addSellerWithReturn(stack);
  const { id } = await claimReturn(seller);
  repay(seller.local, '17.56');
  await seller.sync();

  const { status, data } = await seller.api.post(`/cases/${id}/filing`, {});

  assert.deepEqual([status, data.code], [409, 'nothingOwed']);
  assertHas(await summaryOf(seller), { recovered: '0.00' });
});

test("a case whose number nobody entered is found by its reference in Amazon's list", async () => {
  const seller = await addSellerWithReturn(stack);
  const { id } = await claimReturn(seller);
  const externalCaseId = await fileByHand(seller, id);
  for (let newer = 0; newer < 60; newer += 1) {
    openCase(seller.local, 'Something else', 'Text', beforeStart(0));
  }

  await seller.sync();

  const opened = await caseOf(seller, id);
  assertHas(opened, { state: 'opened', externalCaseId });
  assert.deepEqual(
    opened.messages.map(({ author, sent }) => [author, sent]),
    [['service', true]],
  );
});

test("the seller's answer waits for the seller to send it", async () => {
  const seller = await addSellerWithReturn(stack);
  const { id } = await claimReturn(seller);
  await fileByHand(seller, id);
  await ask(stack, seller, 'Lieferant?');

  const written = await seller.api.post(`/cases/${id}/messages`, {
    body: 'Nordhafen',
  });
  const filing = await seller.api.post(`/cases/${id}/filing`, {});
  const sent = await seller.api.post(`/cases/${id}/sent`, {});

  assertHas(written.data, { state: 'awaitingReply', standing: 'sellerToSend' });
  assert.equal(filing.data.text, 'Nordhafen');
  assertHas(sent.data, { state: 'answered', standing: 'waitsForAmazon' });
});

test('a claim cannot be marked as sent without a number', async () => {
  const seller = await addSellerWithReturn(stack);
  const { id } = await claimReturn(seller);

  assert.equal((await seller.api.post(`/cases/${id}/sent`, {})).status, 409);
  assertHas(await caseOf(seller, id), { state: 'draft' });
});

test("correcting a mistyped number takes the other case's messages off the timeline", async () => {
  const seller = await addSellerWithReturn(stack);
  const { id } = await claimReturn(seller);
  const wrong = openCase(
    seller.local,
    'Something else',
    'Other text',
    beforeStart(1),
  );
  await seller.api.put(`/cases/${id}/number`, { externalCaseId: wrong });
  await ask(stack, seller, 'Other question');
  writeAsSeller(seller.local, wrong, 'Other answer', beforeStart(0));
  await seller.sync();
  assertHas(await caseOf(seller, id), { state: 'answered' });

  await seller.api.put(`/cases/${id}/number`, { externalCaseId: '1234567890' });

  const { state, messages } = await caseOf(seller, id);
  assert.deepEqual([state, messages.length], ['opened', 1]);
});

test('a number corrected while Amazon is being read stays corrected', async () => {
  const seller = await addSellerWithReturn(stack);
  const { id } = await claimReturn(seller);
  const enter = (externalCaseId: string) =>
    seller.api.put(`/cases/${id}/number`, { externalCaseId });
  stack.amazon.twists.set('listContacts', async (call, usualAnswer) => {
    await enter('1234567890');
    return usualAnswer(call);
  });

  await enter(
    openCase(seller.local, 'Something else', 'Other text', beforeStart(1)),
  );
  await stack.settle();

  assertHas(await caseOf(seller, id), { externalCaseId: '1234567890' });
});
