import { once } from 'node:events';
import { MAX_IMPORT_BYTES } from '@margenfox/contract';
import {
  SMTPServer,
  type SMTPServerDataStream,
  type SMTPServerSession,
} from 'smtp-server';
import { sha256 } from '../access/secrets.ts';
import type { Context } from '../context.ts';
import { sellerIdOfAddress } from './mailbox.ts';
import { failImport, queueImport, startImport } from './store.ts';

/** A file at the limit is over a third larger as an attachment. */
const MAX_MAIL_BYTES = MAX_IMPORT_BYTES * 1.5;

class SmtpRefusal extends Error {
  readonly responseCode: number;

  constructor(responseCode: number, message: string) {
    super(message);
    this.responseCode = responseCode;
  }
}

async function recipientOf(context: Context, address: string): Promise<string> {
  const sellerId = await sellerIdOfAddress(context, address);
  if (!sellerId) {
    throw new SmtpRefusal(550, 'No such address');
  }
  return sellerId;
}

/** Null for a mail over the limit, which is read to its end but not kept. */
async function readContent(
  stream: SMTPServerDataStream,
): Promise<Buffer | null> {
  const chunks: Buffer[] = [];
  let bytes = 0;
  for await (const chunk of stream) {
    bytes += chunk.length;
    if (bytes <= MAX_MAIL_BYTES) {
      chunks.push(chunk);
    }
  }
  return bytes <= MAX_MAIL_BYTES ? Buffer.concat(chunks) : null;
}

async function noteTooLarge(
  context: Context,
  sellerId: string,
  session: SMTPServerSession,
): Promise<void> {
  await context.db.transaction().execute(async trx => {
    const document = {
      sellerId,
      source: 'email',
      contentHash: sha256(session.id),
      createdAt: context.clock.now(),
    } as const;
    const { id } = await startImport(trx, document);
    await failImport(trx, id, 'fileTooLarge');
  });
}

/** The mail is stored before it is acknowledged, and read later. */
async function receive(
  context: Context,
  stream: SMTPServerDataStream,
  session: SMTPServerSession,
): Promise<void> {
  const content = await readContent(stream);
  for (const { address } of session.envelope.rcptTo) {
    const sellerId = await recipientOf(context, address);
    await (content
      ? queueImport(context, sellerId, 'email', content)
      : noteTooLarge(context, sellerId, session));
  }
  if (!content) {
    throw new SmtpRefusal(552, 'The mail is too large');
  }
}

/** Receives forwarded order mails. Returns the function that stops it. */
export async function startMailReceiver(
  context: Context,
  port: number,
): Promise<() => Promise<void>> {
  function answer(work: Promise<unknown>, done: (error?: Error) => void): void {
    work.then(
      () => done(),
      err => {
        if (err instanceof SmtpRefusal) {
          return done(err);
        }
        context.log.error({ err }, 'Could not take a mail');
        return done(new SmtpRefusal(451, 'Try again later'));
      },
    );
  }

  const receiver = new SMTPServer({
    name: context.orderMail?.domain,
    // The library's built-in certificate is public, so TLS belongs to a relay in front.
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    maxClients: 8,
    closeTimeout: 5000,
    onRcptTo: ({ address }, _session, done) =>
      answer(recipientOf(context, address), done),
    onData: (stream, session, done) =>
      answer(receive(context, stream, session), done),
  });
  receiver.on('error', err =>
    context.log.warn({ err }, 'A mail connection failed'),
  );
  await once(receiver.listen(port, context.host), 'listening');
  return () => new Promise(resolve => receiver.close(resolve));
}
