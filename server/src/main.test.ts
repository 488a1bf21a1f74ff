import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { test } from 'node:test';
import {
  holdSyncMidway,
  startFirstSync,
} from '../../dev/testing/faults/firstSync.ts';
import {
  healthOf,
  PRODUCTION_MAIN,
} from '../../dev/testing/faults/serverCopy.ts';
import { createSite } from '../../dev/testing/faults/site.ts';

test('without its settings the server lists them and ends, with no stack trace', () => {
  const { status, stderr } = spawnSync(
    process.execPath,
    ['--import', 'tsx', PRODUCTION_MAIN],
    { env: {}, encoding: 'utf8' },
  );
  assert.equal(status, 1);
  assert.match(stderr, /\(see \.env\.example\):\n( {2}\w+: Not set\n)+$/);
});

test('the health check fails for as long as the database is away', async t => {
  const { database, startCopy } = await createSite(t);
  const { url } = await startCopy({ main: PRODUCTION_MAIN });

  database.cut();
  assert.equal(await healthOf(url), 500);

  await database.restore();
  assert.equal(await healthOf(url), 200);
});

test('SIGTERM during a sync ends the server quietly and frees its work for the next', async t => {
  const { stack, startCopy } = await createSite(t);
  const server = await startCopy({ main: PRODUCTION_MAIN });
  const midway = holdSyncMidway(stack, 0);
  await startFirstSync(stack);
  await midway.reached;

  assert.deepEqual(await server.end('SIGTERM'), { exitCode: 0, log: '' });

  const now = stack.clock.now();
  const history = await stack.context.db
    .selectFrom('routines')
    .select(eb => [
      'failure',
      eb('dueAt', '<=', now).as('isDue'),
      eb('leasedUntil', '<=', now).as('isFree'),
    ])
    .where('name', '=', 'history')
    .executeTakeFirst();
  assert.deepEqual(history, { failure: null, isDue: true, isFree: true });
});
