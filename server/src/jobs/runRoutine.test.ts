import assert from 'node:assert/strict';
import { after, beforeEach, mock, test } from 'node:test';
import { asyncNoop } from 'es-toolkit';
import { addSeller } from '../../../dev/amazon/happenings.ts';
import { connectSeller, createUser } from '../../../dev/server/accounts.ts';
import { HOUR, MINUTE } from '../../../dev/testing/sales/seller.ts';
import { createTestStack } from '../../../dev/testing/testStack.ts';
import { later } from '../time.ts';
import type { Routine } from './routine.ts';
import { runRoutine } from './runRoutine.ts';
import { requestRoutines } from './schedule.ts';

// The stack is not started, so no worker runs but the tests.
const stack = await createTestStack();
after(() => stack.stop());
const { db } = stack.context;
const { sellerId } = await connectSeller(
  stack,
  await createUser(stack, {
    email: 'jobs@margenfox.test',
    password: 'a long enough password',
  }),
  addSeller(stack.world, 'Test seller', 0),
);

beforeEach(async () => {
  await db.deleteFrom('routines').execute();
  await requestRoutines(db, sellerId, ['finances']);
});

function runHourly(
  run: Routine['run'],
  context = stack.context,
): Promise<void> {
  const routine: Routine = {
    name: 'finances',
    lane: 'slow',
    every: { hours: 1 },
    run,
  };
  return runRoutine(context, sellerId, routine, ['lossCheck']);
}

async function runsNow(): Promise<boolean> {
  const run = mock.fn(asyncNoop);
  await runHourly(run);
  return run.mock.callCount() === 1;
}

function routines(): Promise<unknown[]> {
  return db
    .selectFrom('routines')
    .select(['name', 'failure'])
    .orderBy('name')
    .execute();
}

function fail(): Promise<void> {
  return Promise.reject(new Error('No answer'));
}

test('a routine runs again only when its time has come', async () => {
  await runHourly(asyncNoop);
  assert.equal(await runsNow(), false);

  stack.clock.aheadMs += HOUR;
  assert.equal(await runsNow(), true);
});

test('a second worker leaves a running routine alone', async () => {
  const second = mock.fn(asyncNoop);
  await runHourly(() => runHourly(second));
  assert.equal(second.mock.callCount(), 0);
});

test('a request during a run makes it run once more', async () => {
  await runHourly(() => requestRoutines(db, sellerId, ['finances']));
  assert.equal(await runsNow(), true);
});

test('a failure is recorded and starts no follower', async () => {
  await runHourly(fail);
  assert.deepEqual(await routines(), [
    { name: 'finances', failure: 'Error: No answer' },
  ]);
});

test('a success a minute later clears the failure and starts the followers', async () => {
  await runHourly(fail);
  assert.equal(await runsNow(), false);

  stack.clock.aheadMs += MINUTE;
  await runHourly(asyncNoop);

  assert.deepEqual(await routines(), [
    { name: 'finances', failure: null },
    { name: 'lossCheck', failure: null },
  ]);
});

test('the routine of a crashed worker is taken over when its lease ends', async () => {
  const leasedUntil = later(stack.clock.now(), { minutes: 1 });
  await db.updateTable('routines').set({ leasedUntil }).execute();
  assert.equal(await runsNow(), false);

  stack.clock.aheadMs += MINUTE;
  assert.equal(await runsNow(), true);
});

test('a run cut short by a shutdown is no failure and stays due', async () => {
  await runHourly(fail, { ...stack.context, stopping: AbortSignal.abort() });

  assert.deepEqual(await routines(), [{ name: 'finances', failure: null }]);
  assert.equal(await runsNow(), true);
});
