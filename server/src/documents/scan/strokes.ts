import { median, range } from 'es-toolkit';
import {
  repeatWithPauses,
  toGreyImage,
  toSharp,
  WHITE,
  type GreyImage,
} from './image.ts';

/** A row or a column of pixels, or a stretch of one. */
interface Run {
  start: number;
  stride: number;
  length: number;
}

const INK_BELOW = 228;
const STRIPS = 40;
// Lengths in pixels.
const SMALLEST_TYPE = 10;
const BEST_TYPE = 38;
const SHORTEST_RULE = 70;

/** Shrinks a close-up, whose letters would otherwise be as long as rules. */
export async function shrinkLargeType(image: GreyImage): Promise<GreyImage> {
  const { height } = image;
  const strips = await toGreyImage(
    toSharp(image).resize(STRIPS, height, { fit: 'fill' }),
  );
  const typeHeights = range(STRIPS)
    .flatMap(x =>
      inkAlong(
        strips,
        { start: x, stride: STRIPS, length: height },
        SMALLEST_TYPE,
      ),
    )
    .map(run => run.length);
  // The upper half leaves out dashes and letters without ascenders.
  const middle = median(typeHeights);
  const scale = BEST_TYPE / median(typeHeights.filter(type => type >= middle));
  return scale < 1
    ? toGreyImage(toSharp(image).resize(Math.ceil(image.width * scale)))
    : image;
}

/** OCR reads a table's rules as digits, or skips the cells that they touch. */
export async function eraseRules(image: GreyImage): Promise<GreyImage> {
  const { width, height } = image;
  const pixels = new Uint8Array(image.pixels);

  function eraseAlong(line: Run): void {
    for (const { start, stride, length } of inkAlong(
      image,
      line,
      SHORTEST_RULE,
    )) {
      for (let step = 0; step < length; step++) {
        pixels[start + step * stride] = WHITE;
      }
    }
  }

  await repeatWithPauses(height, y =>
    eraseAlong({ start: y * width, stride: 1, length: width }),
  );
  await repeatWithPauses(width, x =>
    eraseAlong({ start: x, stride: width, length: height }),
  );
  return { pixels, width, height };
}

function inkAlong({ pixels }: GreyImage, line: Run, shortest: number): Run[] {
  const { stride } = line;
  const runs: Run[] = [];
  let length = 0;
  for (let step = 0; step <= line.length; step++) {
    const index = line.start + step * stride;
    if (step < line.length && (pixels[index] ?? WHITE) < INK_BELOW) {
      length++;
      continue;
    }
    if (length >= shortest) {
      runs.push({ start: index - length * stride, stride, length });
    }
    length = 0;
  }
  return runs;
}
