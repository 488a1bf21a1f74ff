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

/** Two teapots at 23.80 gross, 20.00 net, with 5.95 for freight. */
export const ORDER_TABLE = `<table>
  <tr><th>Artikel</th><th>Menge</th><th>Preis</th><th>Summe</th></tr>
  <tr><td>Teekanne</td><td>2</td><td><s>14,90 €</s> 11,90 €</td><td>23,80&nbsp;€</td></tr>
  <tr><td colspan="3">Versand</td><td>5,95 €</td></tr>
  <tr><td colspan="3">Gesamtsumme</td><td>29,75 €</td></tr>
  <tr><td colspan="3">inkl. 19 % MwSt.</td><td>4,75 €</td></tr>
</table>`;
