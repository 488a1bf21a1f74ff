import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import getPort from 'get-port';
import PostalMime, { type Email } from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { gateAt, type Gate } from './gate.ts';

export interface MailSink {
  url: string;
  mails: Email[];
  /** The next mail is kept, but its sender is not told so. */
  holdReceipt(): Gate;
  stop(): Promise<void>;
}

export async function startMailSink(): Promise<MailSink> {
  const mails: Email[] = [];
  let receipt: Gate | undefined;
  const sink = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, _session, acknowledge) {
      mails.push(await PostalMime.parse(await buffer(stream)));
      await receipt?.pass();
      acknowledge();
    },
  });
  const port = await getPort({ host: '127.0.0.1' });
  await once(sink.listen(port, '127.0.0.1'), 'listening');

  return {
    url: `smtp://127.0.0.1:${port}`,
    mails,
    holdReceipt() {
      receipt = gateAt(1);
      return receipt;
    },
    stop: () => new Promise(resolve => sink.close(resolve)),
  };
}
