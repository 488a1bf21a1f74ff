import PostalMime, { type Attachment, type Email } from 'postal-mime';
import { sumNetAmounts } from './amounts.ts';
import { UnreadableDocument, type PurchaseDocument } from './document.ts';
import { refuseIfTooLarge } from './format.ts';
import { readAttachments } from './mail/attachments.ts';
import { readBody } from './mail/body.ts';
import { findOrigin } from './mail/origin.ts';
import {
  isConclusive,
  isDocument,
  isFailure,
  outcomeOf,
  type Outcome,
} from './mail/outcome.ts';

const DEEPEST_ENCLOSURE = 3;

/** Reads a forwarded order: attachments first, then markup, then the item table. */
export async function readMail(raw: Buffer): Promise<PurchaseDocument> {
  refuseIfTooLarge(raw);
  return readMailAt(raw, 0);
}

async function readMailAt(
  raw: Buffer,
  depth: number,
): Promise<PurchaseDocument> {
  if (depth > DEEPEST_ENCLOSURE) {
    throw new UnreadableDocument('nestedTooDeep');
  }
  const mail = await parseMail(raw);
  const outcomes = await readAttachments(
    mail.attachments.filter(attachment => !isMail(attachment)).map(bytesOf),
  );
  for (const enclosed of mail.attachments.filter(isMail)) {
    outcomes.push(
      await outcomeOf(() => readMailAt(bytesOf(enclosed), depth + 1)),
    );
  }
  if (!outcomes.some(isConclusive)) {
    outcomes.push(await outcomeOf(() => readBody(mail)));
  }
  const document = choose(outcomes);
  const origin = findOrigin(mail, mail.text ?? '');
  return {
    ...document,
    supplier: document.supplier ?? origin.supplier,
    date: document.date ?? origin.date,
  };
}

function choose(outcomes: Outcome[]): PurchaseDocument {
  const chosen =
    outcomes.find(isConclusive) ??
    outcomes.filter(isFailure).find(({ failure }) => failure !== 'noLines') ??
    new UnreadableDocument('noLines');
  if (isFailure(chosen)) {
    throw chosen;
  }
  if (
    !outcomes.filter(isDocument).every(other => isSameInvoice(chosen, other))
  ) {
    throw new UnreadableDocument('severalInvoices');
  }
  return chosen;
}

/** One invoice often comes twice, as XML and as PDF. */
function isSameInvoice(
  first: PurchaseDocument,
  second: PurchaseDocument,
): boolean {
  if (first.number && second.number) {
    return first.number === second.number;
  }
  return sumNetAmounts(first.lines).eq(sumNetAmounts(second.lines));
}

async function parseMail(raw: Buffer): Promise<Email> {
  try {
    // Otherwise an inline enclosed mail is merged into the forwarder's text.
    return await PostalMime.parse(raw, { forceRfc822Attachments: true });
  } catch (cause) {
    const isTooDeep =
      cause instanceof Error &&
      'code' in cause &&
      cause.code === 'EMAXNESTINGDEPTH';
    throw new UnreadableDocument(isTooDeep ? 'nestedTooDeep' : 'brokenFile', {
      cause,
    });
  }
}

function isMail({ mimeType, filename }: Attachment): boolean {
  return mimeType === 'message/rfc822' || /\.eml$/i.test(filename ?? '');
}

function bytesOf({ content }: Attachment): Buffer {
  return typeof content === 'string'
    ? Buffer.from(content)
    : Buffer.from(new Uint8Array(content));
}
