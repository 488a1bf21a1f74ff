import EmailForwardParser from 'email-forward-parser';
import type { Email } from 'postal-mime';
import { findDate, findDateOrder } from '../rows/dates.ts';

export interface Origin {
  supplier: string | null;
  date: string | null;
}

const forwardParser = new EmailForwardParser();
const MOST_FORWARDS = 5;
// Quoted headers stand at the top, and the parser is slow on long text and blanks.
const QUOTED_HEADERS_WITHIN = 5000;

/** Who first sent the mail, and when. A forwarder's name and date are never used. */
export function findOrigin(mail: Email, text: string): Origin {
  // As written, because `mail.date` is in UTC and can fall on the day before.
  const sent = mail.headers.find(header => header.key === 'date')?.value;
  let origin = toOrigin(mail.from?.name || mail.from?.address, sent);
  let body = text
    .slice(0, QUOTED_HEADERS_WITHIN)
    .replace(/[^\S\n]{4,}/g, '    ')
    .replace(/\n\s*\n/g, '\n\n');
  let subject = mail.subject ?? null;

  for (let step = 0; step < MOST_FORWARDS; step++) {
    // The parser trusts a subject, which the forwarder may have rewritten.
    const readings = [
      forwardParser.read(body, subject),
      forwardParser.read(body),
    ];
    const original = readings.find(reading => reading.forwarded)?.email;
    if (!original) {
      break;
    }
    origin = toOrigin(
      original.from.name ?? original.from.address,
      original.date,
    );
    body = original.body ?? '';
    subject = original.subject;
  }
  return origin;
}

function toOrigin(sender?: string | null, sent?: string | null): Origin {
  const date = sent ? findDate(sent, findDateOrder(sent)) : null;
  return { supplier: sender ?? null, date };
}
