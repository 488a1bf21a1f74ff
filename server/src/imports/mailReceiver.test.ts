import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import type { Import } from '@margenfox/contract';
import { sql } from 'kysely';
import { createTransport } from 'nodemailer';
import { listOf } from '../../../dev/testing/api/answers.ts';
import { purchasesOf, upload } from '../../../dev/testing/api/purchases.ts';
import { makeCii } from '../../../dev/testing/documents/eInvoice.ts';
import { makeMail } from '../../../dev/testing/documents/mail.ts';
import { addTestSeller, startServer } from '../../../dev/testing/harness.ts';

const stack = await startServer();
const { api } = await addTestSeller(stack);
const { db, host, orderMail } = stack.context;
const relay = createTransport({ host, port: orderMail?.port });

beforeEach(async () => {
  await stack.settle();
  await db.deleteFrom('purchases').execute();
  await db.deleteFrom('imports').execute();
});

async function ownAddress(): Promise<string> {
  return (await api.get('/settings/order-mail')).data.address;
}

function mailWith(content: Buffer): Promise<Buffer> {
  return makeMail({ attachments: [{ filename: 'invoice.xml', content }] });
}

async function send(raw: Buffer, to?: string): Promise<void> {
  const envelope = {
    from: 'seller@margenfox.test',
    to: to ?? (await ownAddress()),
  };
  await relay.sendMail({ envelope, raw });
}

async function openImports(): Promise<Import[]> {
  await stack.settle();
  return listOf(api, '/purchases/import');
}

const INVOICE_MAIL = await mailWith(makeCii());

test("a mail's lines arrive for review, with its owner alone", async () => {
  const other = await addTestSeller(stack);
  await send(INVOICE_MAIL, (await ownAddress()).toUpperCase());

  const [mail] = await openImports();
  assert.deepEqual(
    mail?.lines.map(line => [line.quantity, line.source, line.needsReview]),
    [
      [12, 'email', true],
      [5, 'email', true],
    ],
  );
  assert.deepEqual(await purchasesOf(other.api), []);
});

test('an invoice delivered twice, forwarded again and uploaded adds its lines once', async () => {
  await send(INVOICE_MAIL);
  await send(INVOICE_MAIL);
  await send(await mailWith(makeCii()));
  await upload(api, makeCii());
  await stack.settle();
  assert.equal((await purchasesOf(api)).length, 2);
});

test('a mail that makes no purchase names the cause', async () => {
  await send(await mailWith(makeCii({ typeCode: '381' })));
  await send(await makeMail({ text: 'Vielen Dank!' }));
  assert.deepEqual(
    (await openImports()).map(({ failure }) => failure),
    ['noLines', 'creditNote'],
  );
  assert.deepEqual(await purchasesOf(api), []);
});

test('a mail of 32 MB is refused, and the seller is told why', async () => {
  const huge = Buffer.alloc(32 * 1024 * 1024, `${'x'.repeat(900)}\r\n`);
  await assert.rejects(send(huge), { responseCode: 552 });
  assert.equal((await openImports())[0]?.failure, 'fileTooLarge');
});

test('an unknown recipient and another domain are refused', async () => {
  const [mailbox, domain] = (await ownAddress()).split('@');
  for (const to of [`nobody@${domain}`, `${mailbox}@other.test`]) {
    await assert.rejects(send(INVOICE_MAIL, to), {
      responseCode: 550,
      command: 'RCPT TO',
    });
  }
  assert.deepEqual(await openImports(), []);
});

test('a mail that cannot be stored is not acknowledged', async t => {
  await sql`alter table imports add constraint takes_nothing check (false)`.execute(
    db,
  );
  t.after(() =>
    sql`alter table imports drop constraint takes_nothing`.execute(db),
  );
  await assert.rejects(send(INVOICE_MAIL), { responseCode: 451 });
});

test('a renewed address takes mail, and the old one no longer does', async () => {
  const old = await ownAddress();
  const { address } = (await api.post('/settings/order-mail/renew', {})).data;
  await assert.rejects(send(INVOICE_MAIL, old), { responseCode: 550 });
  await send(INVOICE_MAIL, address);
  assert.equal((await openImports()).length, 1);
});
