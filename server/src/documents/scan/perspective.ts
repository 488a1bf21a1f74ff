import { pixelAt, repeatWithPauses, type GreyImage } from './image.ts';
import { cross, type Corners, type Point } from './sheet.ts';

/** Redraws the sheet as if seen from straight above. sharp has no such transform. */
export async function viewFromAbove(
  image: GreyImage,
  corners: Corners,
): Promise<GreyImage> {
  const width = distance(corners.topLeft, corners.topRight);
  const height = distance(corners.topLeft, corners.bottomLeft);
  const project = projection(corners);
  const pixels = new Uint8Array(width * height);
  await repeatWithPauses(height, y => {
    for (let x = 0; x < width; x++) {
      pixels[y * width + x] = sample(image, project(x / width, y / height));
    }
  });
  return { pixels, width, height };
}

/** The homography that takes the unit square to the four corners. */
function projection({
  topLeft,
  topRight,
  bottomRight,
  bottomLeft,
}: Corners): (across: number, down: number) => Point {
  const rightEdge = minus(topRight, bottomRight);
  const bottomEdge = minus(bottomLeft, bottomRight);
  const skew = minus(minus(topLeft, topRight), bottomEdge);
  const rightWeight =
    1 + cross(skew, bottomEdge) / cross(rightEdge, bottomEdge);
  const bottomWeight =
    1 + cross(rightEdge, skew) / cross(rightEdge, bottomEdge);

  return (across, down) => {
    const origin = 1 - across - down;
    const right = across * rightWeight;
    const bottom = down * bottomWeight;
    const total = origin + right + bottom;
    return {
      x:
        (origin * topLeft.x + right * topRight.x + bottom * bottomLeft.x) /
        total,
      y:
        (origin * topLeft.y + right * topRight.y + bottom * bottomLeft.y) /
        total,
    };
  };
}

function sample(image: GreyImage, point: Point): number {
  const x = Math.floor(point.x);
  const y = Math.floor(point.y);
  const upper = blend(
    pixelAt(image, x, y),
    pixelAt(image, x + 1, y),
    point.x - x,
  );
  const lower = blend(
    pixelAt(image, x, y + 1),
    pixelAt(image, x + 1, y + 1),
    point.x - x,
  );
  return blend(upper, lower, point.y - y);
}

function blend(from: number, to: number, share: number): number {
  return from + (to - from) * share;
}

function minus(first: Point, second: Point): Point {
  return { x: first.x - second.x, y: first.y - second.y };
}

function distance(first: Point, second: Point): number {
  return Math.max(
    1,
    Math.round(Math.hypot(first.x - second.x, first.y - second.y)),
  );
}
