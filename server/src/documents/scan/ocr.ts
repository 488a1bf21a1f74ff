import { createRequire } from 'node:module';
import path from 'node:path';
import { noop } from 'es-toolkit';
import { createWorker, OEM, PSM, type Line, type Word } from 'tesseract.js';
import { UnreadableDocument } from '../document.ts';
import type { Page, TextRow } from '../rows/layout.ts';
import { evenOutLight, levelText } from './cleanUp.ts';
import { decodeUpright, fitInside, toSharp } from './image.ts';
import { viewFromAbove } from './perspective.ts';
import { findSheet } from './sheet.ts';
import { eraseRules, shrinkLargeType } from './strokes.ts';

// Without a local folder and with its cache on, tesseract.js downloads its data.
const LANGUAGE_FOLDER = path.join(
  path.dirname(
    createRequire(import.meta.url).resolve('@tesseract.js-data/deu'),
  ),
  '4.0.0_best_int',
);
const READING_WIDTH = 2800;
const READING_HEIGHT = 5000;
// No receipt is narrower, and the filters fail on a sliver.
const NARROWEST_PROPORTION = 20;
const LOWEST_CONFIDENCE = 50;
const MOST_ENLARGEMENT = 2;

export async function recognisePage(
  picture: Buffer,
  onProgress: (fraction: number) => void,
): Promise<Page> {
  const prepared = await prepare(picture);
  const worker = await createWorker('deu', OEM.LSTM_ONLY, {
    langPath: LANGUAGE_FOLDER,
    cacheMethod: 'none',
    logger: ({ status, progress }) => {
      if (status === 'recognizing text') {
        onProgress(progress);
      }
    },
    // The failed call rejects anyway. Without a handler it also ends the process.
    errorHandler: noop,
  });
  try {
    await worker.setParameters({
      tessedit_pageseg_mode: PSM.SINGLE_BLOCK,
      user_defined_dpi: '300',
    });
    const { data } = await worker.recognize(prepared, {}, { blocks: true });
    return (data.blocks ?? [])
      .flatMap(block => block.paragraphs)
      .flatMap(paragraph => paragraph.lines)
      .map(toTextRow);
  } finally {
    await worker.terminate();
  }
}

async function prepare(picture: Buffer): Promise<Buffer> {
  const photo = await decodeUpright(picture);
  const proportion = Math.max(
    photo.width / photo.height,
    photo.height / photo.width,
  );
  if (proportion > NARROWEST_PROPORTION) {
    throw new UnreadableDocument('noLines');
  }
  const width = Math.min(
    READING_WIDTH,
    Math.round(photo.width * MOST_ENLARGEMENT),
  );
  const sized = await fitInside(photo, width, READING_HEIGHT);
  const corners = await findSheet(sized);
  const sheet = corners ? await viewFromAbove(sized, corners) : sized;
  const lit = await evenOutLight(sheet);
  const level = await levelText(lit);
  const clean = await eraseRules(await shrinkLargeType(level));
  return toSharp(clean)
    .toColourspace('b-w')
    .png({ compressionLevel: 1 })
    .toBuffer();
}

function toTextRow(line: Line): TextRow {
  return {
    words: line.words
      .filter(isPrint)
      .map(({ text, bbox }) => ({ text, left: bbox.x0, right: bbox.x1 })),
    baseline: line.baseline.y0,
    size: line.rowAttributes.rowHeight,
  };
}

/** Specks and what is left of rules come back as short words that OCR is unsure of. */
function isPrint({ text, confidence }: Word): boolean {
  return confidence >= LOWEST_CONFIDENCE || /\d|\p{L}{3}/u.test(text);
}
