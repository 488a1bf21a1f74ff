import type { PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { z } from 'zod';
import { UnreadableDocument } from '../document.ts';
import type { EInvoice } from '../einvoice/eInvoice.ts';
import { parseEInvoice } from '../einvoice/readEInvoice.ts';
import { formatOf } from '../format.ts';

const attachmentsSchema = z.record(
  z.string(),
  z.object({ content: z.instanceof(Uint8Array).nullish() }),
);

/** Attachments go by many names, so each one's root element decides. */
export async function findEmbeddedInvoice(
  pdf: PDFDocumentProxy,
): Promise<EInvoice | null> {
  const attachments = attachmentsSchema.parse(
    (await pdf.getAttachments()) ?? {},
  );
  const invoices = Object.values(attachments)
    .map(attachment => Buffer.from(attachment.content ?? []))
    .filter(bytes => formatOf(bytes) === 'xml')
    .map(parseAttachment);
  return invoices.find(invoice => invoice !== null) ?? null;
}

function parseAttachment(bytes: Buffer): EInvoice | null {
  try {
    return parseEInvoice(bytes);
  } catch (error) {
    // The pages still show the invoice when an attachment is damaged.
    if (error instanceof UnreadableDocument) {
      return null;
    }
    throw error;
  }
}
