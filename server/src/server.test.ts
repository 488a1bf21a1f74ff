import assert from 'node:assert/strict';
import { test } from 'node:test';
import { uniq } from 'es-toolkit';
import getPort from 'get-port';
import { sql } from 'kysely';
import {
  assertSyncedOnce,
  startFirstSync,
} from '../../dev/testing/faults/firstSync.ts';
import { createSite } from '../../dev/testing/faults/site.ts';

test('two copies that start together on an empty database migrate it and sync as one', async t => {
  const { stack, startCopy } = await createSite(t);
  await sql`drop schema public, graphile_worker cascade; create schema public`.execute(
    stack.context.db,
  );
  const reportRequests: string[] = [];
  stack.amazon.twists.set('createReport', (call, usualAnswer) => {
    reportRequests.push(JSON.stringify(call.body));
    return usualAnswer(call);
  });
  const port = await getPort({ host: '127.0.0.1' });

  const copies = await Promise.all([startCopy(), startCopy({ port })]);
  await startFirstSync(stack);
  await stack.settle();

  await assertSyncedOnce(stack);
  assert.deepEqual(reportRequests, uniq(reportRequests));
  for (const copy of copies) {
    assert.equal((await copy.end('SIGKILL')).log, '');
  }
});
