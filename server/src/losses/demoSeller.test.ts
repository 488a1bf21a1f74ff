import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { countBy } from 'es-toolkit';
import { createAccount } from '../../../dev/demo/accounts.ts';
import {
  casesOf,
  findingsOf,
  returnsOf,
} from '../../../dev/testing/claims/calls.ts';
import { startClaimsServer } from '../../../dev/testing/claims/server.ts';
import { anonymousApi } from '../../../dev/testing/harness.ts';

const stack = await startClaimsServer();

test('the demo seller starts with returns in every window, an open and a paid case, and four findings', async () => {
  const login = { email: 'demo@margenfox.test', password: randomUUID() };
  await createAccount(stack, 'demo', login, 14);
  const demo = { api: anonymousApi(stack) };
  const { data } = await demo.api.post('/auth/login', login);
  demo.api.defaults.headers.common.Authorization = `Bearer ${data.accessToken}`;

  const unclaimed = (await returnsOf(demo)).filter(row => !row.caseId);
  assert.deepEqual(
    {
      returns: countBy(unclaimed, row => row.window),
      open: (await casesOf(demo, 'open')).map(row => row.standing),
      resolved: (await casesOf(demo, 'resolved')).map(row => row.standing),
      autoOpenable: (await findingsOf(demo)).map(row => row.autoOpenable),
    },
    {
      returns: { open: 3, early: 2, closed: 1 },
      open: ['sellerToAnswer'],
      resolved: ['paid'],
      autoOpenable: [true, true, true, false],
    },
  );
});
