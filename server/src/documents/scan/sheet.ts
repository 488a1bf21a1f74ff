import { maxBy, meanBy, partition, range } from 'es-toolkit';
import {
  fitInside,
  pixelAt,
  toGreyImage,
  toSharp,
  type GreyImage,
} from './image.ts';

export interface Point {
  x: number;
  y: number;
}

export interface Corners {
  topLeft: Point;
  topRight: Point;
  bottomRight: Point;
  bottomLeft: Point;
}

const SEARCH_SIZE = 360;
// From one pixel to the next, a shadow changes less and the paper's edge more.
const EDGE_STEP = 5;
const SMALLEST_SHARE_OF_PICTURE = 0.25;
const SHAPE_TOLERANCE = 0.08;

/** The corners of a light, four-sided sheet that lies wholly on a darker ground. */
export async function findSheet(image: GreyImage): Promise<Corners | null> {
  const reduced = await fitInside(image, SEARCH_SIZE, SEARCH_SIZE);
  const small = await toGreyImage(toSharp(reduced).median(3));
  const isGround = floodFromCorners(small);
  const points = range(small.height).flatMap(y =>
    range(small.width).map(x => ({ x, y })),
  );
  const [ground, sheet] = partition(
    points,
    ({ x, y }) => isGround[y * small.width + x] === 1,
  );

  function brightness(area: Point[]): number {
    return meanBy(area, ({ x, y }) => pixelAt(small, x, y));
  }
  const isLarge = sheet.length > points.length * SMALLEST_SHARE_OF_PICTURE;
  if (!isLarge || brightness(sheet) <= brightness(ground)) {
    return null;
  }

  const scale = image.width / small.width;
  function furthest(right: number, down: number): Point {
    const { x, y } = maxBy(
      sheet,
      point => point.x * right + point.y * down,
    ) ?? { x: 0, y: 0 };
    return { x: (x + 0.5 - right) * scale, y: (y + 0.5 - down) * scale };
  }
  const corners = {
    topLeft: furthest(-1, -1),
    topRight: furthest(1, -1),
    bottomRight: furthest(1, 1),
    bottomLeft: furthest(-1, 1),
  };
  const coverage = areaOf(corners) / (sheet.length * scale ** 2);
  return Math.abs(coverage - 1) < SHAPE_TOLERANCE ? corners : null;
}

function floodFromCorners({ pixels, width }: GreyImage): Uint8Array {
  const reached = new Uint8Array(pixels.length);
  const queue = [0, width - 1, pixels.length - width, pixels.length - 1];
  for (const index of queue) {
    for (const next of [index - 1, index + 1, index - width, index + width]) {
      const step = Math.abs((pixels[next] ?? Infinity) - (pixels[index] ?? 0));
      if (!reached[next] && step < EDGE_STEP) {
        reached[next] = 1;
        queue.push(next);
      }
    }
  }
  return reached;
}

function areaOf({
  topLeft,
  topRight,
  bottomRight,
  bottomLeft,
}: Corners): number {
  const falling = {
    x: bottomRight.x - topLeft.x,
    y: bottomRight.y - topLeft.y,
  };
  const rising = { x: topRight.x - bottomLeft.x, y: topRight.y - bottomLeft.y };
  return Math.abs(cross(falling, rising)) / 2;
}

export function cross(first: Point, second: Point): number {
  return first.x * second.y - first.y * second.x;
}
