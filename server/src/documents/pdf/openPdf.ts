import { createRequire } from 'node:module';
import path from 'node:path';
import {
  getDocument,
  VerbosityLevel,
  type PDFDocumentProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import { UnreadableDocument } from '../document.ts';
import { MAX_PIXELS } from '../scan/image.ts';

const MAX_PAGES = 50;
const PDFJS_FOLDER = path.dirname(
  createRequire(import.meta.url).resolve('pdfjs-dist/package.json'),
);
const DAMAGE_ERRORS = ['InvalidPDFException', 'UnknownErrorException'];

/** Opens a PDF for the length of `read`. */
export async function withPdf<Result>(
  bytes: Buffer,
  read: (pdf: PDFDocumentProxy) => Promise<Result>,
): Promise<Result> {
  const loading = getDocument({
    // A copy, because pdf.js takes the memory away from its caller.
    data: new Uint8Array(bytes),
    standardFontDataUrl: `${PDFJS_FOLDER}/standard_fonts/`,
    cMapUrl: `${PDFJS_FOLDER}/cmaps/`,
    wasmUrl: `${PDFJS_FOLDER}/wasm/`,
    maxImageSize: MAX_PIXELS,
    isEvalSupported: false,
    verbosity: VerbosityLevel.ERRORS,
  });
  try {
    const pdf = await loading.promise;
    if (pdf.numPages > MAX_PAGES) {
      throw new UnreadableDocument('tooManyPages');
    }
    return await read(pdf);
  } catch (error) {
    throw explain(error);
  } finally {
    await loading.destroy();
  }
}

function explain(cause: unknown): unknown {
  const name = cause instanceof Error ? cause.name : '';
  if (name === 'PasswordException') {
    return new UnreadableDocument('lockedFile', { cause });
  }
  if (DAMAGE_ERRORS.includes(name)) {
    return new UnreadableDocument('brokenFile', { cause });
  }
  return cause;
}
