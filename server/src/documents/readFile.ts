import type { PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { UnreadableDocument, type PurchaseDocument } from './document.ts';
import { parseEInvoice, readEInvoice } from './einvoice/readEInvoice.ts';
import { formatOf, refuseIfTooLarge } from './format.ts';
import { findEmbeddedInvoice } from './pdf/embeddedInvoice.ts';
import { withPdf } from './pdf/openPdf.ts';
import { readPageTexts } from './pdf/pages.ts';
import { readRows } from './rows/readRows.ts';
import { refuseIfTooManyPixels } from './scan/image.ts';

/** Reads what is quick to read, and leaves photos and scans to `readScan`. */
export async function readFile(
  bytes: Buffer,
): Promise<PurchaseDocument | 'needsOcr'> {
  refuseIfTooLarge(bytes);
  switch (formatOf(bytes)) {
    case 'xml':
      return readXml(bytes);
    case 'pdf':
      return withPdf(bytes, readPdf);
    case 'image':
      await refuseIfTooManyPixels(bytes);
      return 'needsOcr';
    case null:
      throw new UnreadableDocument('unsupportedFile');
  }
}

function readXml(bytes: Buffer): PurchaseDocument {
  const invoice = parseEInvoice(bytes);
  if (!invoice) {
    throw new UnreadableDocument('unsupportedXml');
  }
  const document = readEInvoice(invoice);
  if (!document) {
    throw new UnreadableDocument('noLines');
  }
  return document;
}

async function readPdf(
  pdf: PDFDocumentProxy,
): Promise<PurchaseDocument | 'needsOcr'> {
  const invoice = await findEmbeddedInvoice(pdf);
  const document = invoice && readEInvoice(invoice);
  if (document) {
    return document;
  }
  const pages = await readPageTexts(pdf);
  if (!pages.every(page => page !== null)) {
    return 'needsOcr';
  }
  return { ...readRows(pages), ...invoice?.heading };
}
