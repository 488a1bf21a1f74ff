import sharp from 'sharp';
import { withPdf } from '../../../server/src/documents/pdf/openPdf.ts';
import { renderPage } from '../../../server/src/documents/pdf/pages.ts';
import { makePdf } from './pdf.ts';

const DESK = '#5b4632';
const MARGIN = 80;

/** A JPEG of the page lying on a desk. It needs none of the machine's fonts. */
export async function makePhoto(
  page: string,
  tiltDegrees = 2,
): Promise<Buffer> {
  const sheet = await withPdf(await makePdf([page]), async pdf =>
    renderPage(await pdf.getPage(1)),
  );
  return sharp(sheet)
    .resize(2000)
    .rotate(tiltDegrees, { background: DESK })
    .extend({
      top: MARGIN,
      right: MARGIN,
      bottom: MARGIN,
      left: MARGIN,
      background: DESK,
    })
    .jpeg()
    .toBuffer();
}

export function makeBlankPicture(
  width: number,
  height: number,
): Promise<Buffer> {
  return sharp({ create: { width, height, channels: 3, background: 'white' } })
    .jpeg()
    .toBuffer();
}
