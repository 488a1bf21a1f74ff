import type { PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { UnreadableDocument, type PurchaseDocument } from './document.ts';
import { formatOf, refuseIfTooLarge } from './format.ts';
import { findEmbeddedInvoice } from './pdf/embeddedInvoice.ts';
import { withPdf } from './pdf/openPdf.ts';
import { readPageTexts, renderPage } from './pdf/pages.ts';
import type { Page } from './rows/layout.ts';
import { readRows } from './rows/readRows.ts';
import { refuseIfTooManyPixels } from './scan/image.ts';
import { recognisePage } from './scan/ocr.ts';

/** Reads a file that `readFile` answered with 'needsOcr'. Takes seconds a page. */
export async function readScan(
  bytes: Buffer,
  onProgress: (fraction: number) => void,
): Promise<PurchaseDocument> {
  refuseIfTooLarge(bytes);
  switch (formatOf(bytes)) {
    case 'pdf':
      return withPdf(bytes, pdf => readScannedPdf(pdf, onProgress));
    case 'image':
      await refuseIfTooManyPixels(bytes);
      return readRows([await recognisePage(bytes, onProgress)]);
    default:
      throw new UnreadableDocument('unsupportedFile');
  }
}

async function readScannedPdf(
  pdf: PDFDocumentProxy,
  onProgress: (fraction: number) => void,
): Promise<PurchaseDocument> {
  async function recognise(index: number): Promise<Page> {
    const picture = await renderPage(await pdf.getPage(index + 1));
    return recognisePage(picture, fraction =>
      onProgress((index + fraction) / pdf.numPages),
    );
  }

  const texts = await readPageTexts(pdf);
  const pages: Page[] = [];
  for (const [index, text] of texts.entries()) {
    pages.push(text ?? (await recognise(index)));
  }
  const invoice = await findEmbeddedInvoice(pdf);
  return { ...readRows(pages), ...invoice?.heading };
}
