import assert from 'node:assert/strict';
import { beforeEach, mock, test } from 'node:test';
import { openCase } from '../../../dev/amazon/sellerCentral.ts';
import { createInstantDesk } from '../../../dev/server/desk.ts';
import { assertHas } from '../../../dev/testing/claims/assertHas.ts';
import {
  caseOf,
  claimReturn,
  setAutomation,
} from '../../../dev/testing/claims/calls.ts';
import {
  addSellerWithFindings,
  addSellerWithReturn,
  beforeStart,
  HOUR,
  startClaimsServer,
} from '../../../dev/testing/claims/server.ts';
import type { DeskFiling } from './desk.ts';

const handOver = mock.fn((filing: DeskFiling): Promise<void> =>
  createInstantDesk(stack.world, stack.clock).handOver(filing),
);
const stack = await startClaimsServer({ caseDesk: { handOver } });
beforeEach(() => handOver.mock.resetCalls());

function crashOnce(after?: (filing: DeskFiling) => unknown): void {
  handOver.mock.mockImplementationOnce(async filing => {
    await after?.(filing);
    throw new Error('Crashed');
  });
}

test('a crash before the desk has the claim does not lose it', async () => {
  const seller = await addSellerWithReturn(stack);
  crashOnce();

  const { id } = await claimReturn(seller);
  await stack.advance(HOUR);

  assertHas(await caseOf(seller, id), { state: 'opened' });
  assert.equal(seller.local.cases.length, 1);
});

test('a hand-over that is repeated after a crash keeps its id', async () => {
  const seller = await addSellerWithReturn(stack);
  crashOnce();

  await claimReturn(seller);
  await stack.advance(HOUR);

  const ids = handOver.mock.calls.map(call => call.arguments[0].id);
  assert.deepEqual(ids, [ids[0], ids[0]]);
});

test('a crash between filing and reporting the number makes no second claim', async () => {
  const seller = await addSellerWithReturn(stack);
  crashOnce(({ subject, body }) =>
    openCase(seller.local, subject, body, beforeStart(0)),
  );

  const { id } = await claimReturn(seller);
  await stack.advance(HOUR);

  const { externalCaseId, messages } = await caseOf(seller, id);
  assert.deepEqual(
    seller.local.cases.map(filed => filed.id),
    [externalCaseId],
  );
  assert.equal(messages.length, 1);
});

test('after a crash that follows the number, the desk is not asked again', async () => {
  const seller = await addSellerWithReturn(stack);
  crashOnce(createInstantDesk(stack.world, stack.clock).handOver);

  await claimReturn(seller);
  await stack.advance(HOUR);

  assert.equal(handOver.mock.callCount(), 1);
});

test("claims that the desk could not take yesterday count against today's limit", async t => {
  const seller = await addSellerWithFindings(stack, [40, 35, 30, 25]);
  const desk = stack.context.caseDesk;
  assert.ok(desk);
  const outage = t.mock.method(desk, 'handOver', () =>
    Promise.reject(new Error('Down')),
  );
  await setAutomation(seller, true, 2);
  await stack.advance(24 * HOUR);

  outage.mock.restore();
  await stack.advance(HOUR);
  await stack.advance(HOUR);
  assert.equal(seller.local.cases.length, 2);

  await stack.advance(24 * HOUR);
  assert.equal(seller.local.cases.length, 4);
});
