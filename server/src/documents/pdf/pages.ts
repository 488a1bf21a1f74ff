import { setImmediate } from 'node:timers/promises';
import { createCanvas } from '@napi-rs/canvas';
import {
  Util,
  type PDFDocumentProxy,
  type PDFPageProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import {
  arrangeInRows,
  splitIntoWords,
  type Page,
  type PlacedWord,
} from '../rows/layout.ts';

// An A4 page at 300 dpi.
const RENDERED_PIXELS = 8_700_000;
// Scanner apps stamp a few words of their own on the picture.
const MOST_WORDS_IN_A_STAMP = 15;

/** Each page's text, or null for a page that only OCR can read. */
export async function readPageTexts(
  pdf: PDFDocumentProxy,
): Promise<(Page | null)[]> {
  const pages: (Page | null)[] = [];
  for (let number = 1; number <= pdf.numPages; number++) {
    const words = await readWords(await pdf.getPage(number));
    pages.push(isRealText(words) ? arrangeInRows(words) : null);
    // pdf.js works on this thread and would hold up other requests.
    await setImmediate();
  }
  return pages;
}

export async function renderPage(page: PDFPageProxy): Promise<Buffer> {
  const { width, height } = page.getViewport({ scale: 1 });
  const scale = Math.sqrt(RENDERED_PIXELS / (width * height));
  const viewport = page.getViewport({ scale });
  const canvas = createCanvas(
    Math.ceil(viewport.width),
    Math.ceil(viewport.height),
  );
  await page.render({ canvas, viewport }).promise;
  return canvas.encode('png');
}

function isRealText(words: PlacedWord[]): boolean {
  const hasAmount = words.some(word => /^\d+[.,]\d\d$/.test(word.text));
  return hasAmount || words.length > MOST_WORDS_IN_A_STAMP;
}

async function readWords(page: PDFPageProxy): Promise<PlacedWord[]> {
  const viewport = page.getViewport({ scale: 1 });
  const { items } = await page.getTextContent();
  return items.flatMap(item => {
    if (!('str' in item)) {
      return [];
    }
    const [run, rise, , height, left, baseline] = Util.transform(
      viewport.transform,
      item.transform,
    );
    // Margin notes and watermarks would cut through the rows.
    if (Math.abs(rise) > Math.abs(run) / 4) {
      return [];
    }
    const words = splitIntoWords({
      text: item.str,
      left,
      right: left + item.width,
    });
    return words.map(word => ({ ...word, baseline, size: Math.abs(height) }));
  });
}
