import { createHash } from 'node:crypto';
import sharp from 'sharp';

const SHAPES = [
  // A box, a bottle, a tin and a pouch.
  'M38 40h84v88H38z',
  'M70 20h20v24l16 18v78H54V62l16-18z',
  'M44 44q36-16 72 0v76q-36 16-72 0z',
  'M50 28h60l10 106H40z',
];

/** A drawn pack shot, the same each time for one ASIN. */
export function pictureOf(asin: string): Promise<Buffer> {
  const [shape = 0, tone = 0] = createHash('sha256').update(asin).digest();
  const hue = Math.round((tone / 255) * 360);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="160" height="160">
    <rect width="160" height="160" fill="white"/>
    <path d="${SHAPES[shape % SHAPES.length]}" fill="hsl(${hue}, 45%, 45%)"/>
    <rect x="62" y="78" width="36" height="28" rx="4" fill="hsl(${hue}, 60%, 90%)"/>
  </svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}
