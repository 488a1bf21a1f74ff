import closeWithGrace from 'close-with-grace';
import { createLog } from '../server/src/log.ts';
import type { Mailer } from '../server/src/mailer.ts';
import { ACCOUNT_KINDS, createAccount } from './demo/accounts.ts';
import { newWorld, SAMPLE_ASIN } from './demo/catalog.ts';
import { catchUpSales } from './demo/sales.ts';
import logins from './logins.json' with { type: 'json' };
import { expectFreePorts, PORTS } from './ports.ts';
import { startPreview } from './preview/serve.ts';
import samples from './samples.json' with { type: 'json' };
import { createClock } from './server/clock.ts';
import { addControls } from './server/controls.ts';
import { DEV_DATABASE_URL, ensureDatabase } from './server/databases.ts';
import { loadState, saveState } from './server/savedState.ts';
import { createStack } from './server/stack.ts';

const HISTORY_DAYS = 366;
const SELL_AND_SAVE_EVERY_MS = 5000;

const printingMailer: Mailer = {
  async send({ to, subject, text }) {
    console.log(`\nMail to ${to}: ${subject}\n${text}`);
  },
};

function printGuide(): void {
  const lines = [
    'Margenfox is running. Ctrl-C ends it.',
    `  Preview       http://127.0.0.1:${PORTS.preview}`,
    `  API           http://127.0.0.1:${PORTS.api}`,
    `  Local Amazon  http://127.0.0.1:${PORTS.amazon}`,
    `  Order mail    smtp://127.0.0.1:${PORTS.orderMail}`,
    'Test logins',
    ...Object.values(logins).map(
      ({ email, password }) => `  ${email.padEnd(25)}${password}`,
    ),
    'Sample identifiers',
    `  ${SAMPLE_ASIN.padEnd(15)}An ASIN`,
    ...Object.values(samples).map(
      ({ code, label }) => `  ${code.padEnd(15)}${label}`,
    ),
  ];
  console.log(`\n${lines.join('\n')}\n`);
}

await Promise.all([expectFreePorts(), ensureDatabase(DEV_DATABASE_URL)]).catch(
  (error: Error) => {
    console.error(error.message);
    process.exit(1);
  },
);

const saved = await loadState(DEV_DATABASE_URL);
const world = saved?.world ?? newWorld();
const clock = createClock(saved?.clockAheadMs);
const save = () =>
  saveState(DEV_DATABASE_URL, { world, clockAheadMs: clock.aheadMs });
const sell = () =>
  world.sellers.forEach(seller =>
    catchUpSales(world, seller, clock.now().getTime()),
  );

const stack = await createStack({
  databaseUrl: DEV_DATABASE_URL,
  host: process.env.HOST === '0.0.0.0' ? '0.0.0.0' : '127.0.0.1',
  port: PORTS.api,
  amazonPort: PORTS.amazon,
  orderMail: { domain: 'orders.margenfox.test', port: PORTS.orderMail },
  world,
  clock,
  log: createLog('warn'),
  mailer: printingMailer,
});

async function createTestAccounts(): Promise<void> {
  console.log('Reading the demo sellers from the local Amazon…');
  // A first start that was cut short can have left some of them.
  const emails = Object.values(logins).map(login => login.email);
  await stack.context.db
    .deleteFrom('users')
    .where('email', 'in', emails)
    .execute();
  await Promise.all(
    ACCOUNT_KINDS.map(kind =>
      createAccount(stack, kind, logins[kind], HISTORY_DAYS),
    ),
  );
  await save();
}

sell();
addControls(stack);
await stack.start();
if (!saved) {
  await createTestAccounts();
}

const selling = setInterval(() => {
  sell();
  save().catch(console.error);
}, SELL_AND_SAVE_EVERY_MS);
closeWithGrace(async ({ err }) => {
  if (err) {
    console.error(err);
  }
  clearInterval(selling);
  await save();
  await stack.stop();
});

console.log('Building the preview, which can take a minute the first time…');
await startPreview(PORTS.preview, stack.url);
printGuide();
