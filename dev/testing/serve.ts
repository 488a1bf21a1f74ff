import { randomUUID } from 'node:crypto';
import getPort from 'get-port';
import { z } from 'zod';
import { ALL_ORDERS_REPORT } from '../../server/src/amazon/reports/allOrders.ts';
import { PUBLIC } from '../../server/src/http/guard.ts';
import { ACCOUNT_KINDS, createAccount } from '../demo/accounts.ts';
import { addControls } from '../server/controls.ts';
import { createTestStack } from './testStack.ts';

// The server for the app's tests, as a child process. It reports its addresses
// to its parent and ends with it.

const accountSchema = z.object({ kind: z.enum(ACCOUNT_KINDS), days: z.int() });

const stack = await createTestStack(
  process.argv.includes('--no-desk') ? { caseDesk: null } : {},
);
addControls(stack);
if (process.argv.includes('--no-history')) {
  stack.amazon.reportTwists.set(ALL_ORDERS_REPORT.type, () => ({
    status: 'CANCELLED',
  }));
}

stack.app.post(
  '/dev/accounts',
  { config: PUBLIC, schema: { body: accountSchema } },
  async ({ body }) => {
    const login = {
      email: `${body.kind}-${randomUUID().slice(0, 8)}@margenfox.test`,
      password: randomUUID(),
    };
    await createAccount(stack, body.kind, login, body.days);
    return login;
  },
);
stack.app.get('/dev/mails', { config: PUBLIC }, () => stack.mails);

process.on('disconnect', async () => {
  await stack.stop();
  process.exit();
});

await stack.start();
const previewPort = await getPort({ host: '127.0.0.1' });
if (process.argv.includes('--preview')) {
  const { startPreview } = await import('../preview/serve.ts');
  await startPreview(previewPort, stack.url);
}
process.send?.({
  url: stack.url,
  previewUrl: `http://127.0.0.1:${previewPort}`,
});
