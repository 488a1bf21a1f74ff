import { createTransport, type SendMailOptions } from 'nodemailer';
import { buffer } from 'node:stream/consumers';

const composer = createTransport({ streamTransport: true });

/** A raw mail, by default from the sample supplier. */
export async function makeMail(options: SendMailOptions): Promise<Buffer> {
  const { message } = await composer.sendMail({
    from: 'Spielwaren Nord <bestellung@spielwaren-nord.example>',
    to: 'seller@example.com',
    subject: 'Ihre Bestellung',
    date: new Date('2026-03-05T10:00:00Z'),
    ...options,
  });
  return Buffer.isBuffer(message) ? message : buffer(message);
}

/** schema.org markup, to put into a mail's HTML. */
export function orderMarkup(order: object): string {
  const json = JSON.stringify({ '@type': 'Order', ...order });
  return `<script type="application/ld+json">${json}</script>`;
}
