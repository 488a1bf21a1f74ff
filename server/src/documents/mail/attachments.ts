import { noop } from 'es-toolkit';
import { formatOf } from '../format.ts';
import { readFile } from '../readFile.ts';
import { readScan } from '../readScan.ts';
import { countPixels } from '../scan/image.ts';
import { isConclusive, outcomeOf, type Outcome } from './outcome.ts';

// Smaller pictures are logos and product shots.
const FEWEST_PIXELS_OF_A_SCAN = 400_000;
const MOST_SCANS = 5;

/** Reads e-invoices, then PDFs, and turns to OCR only if they give nothing. */
export async function readAttachments(files: Buffer[]): Promise<Outcome[]> {
  const ordered = ['xml', 'pdf', 'image'].flatMap(format =>
    files.filter(file => formatOf(file) === format),
  );
  const outcomes: Outcome[] = [];
  const scans: Buffer[] = [];
  for (const file of ordered) {
    const outcome = await outcomeOf(() => readFile(file));
    if (outcome !== 'needsOcr') {
      outcomes.push(outcome);
    } else if (await canBeScan(file)) {
      scans.push(file);
    }
  }
  if (outcomes.some(isConclusive)) {
    return outcomes;
  }
  for (const scan of scans.slice(0, MOST_SCANS)) {
    outcomes.push(await outcomeOf(() => readScan(scan, noop)));
  }
  return outcomes;
}

async function canBeScan(file: Buffer): Promise<boolean> {
  return (
    formatOf(file) === 'pdf' ||
    (await countPixels(file)) >= FEWEST_PIXELS_OF_A_SCAN
  );
}
