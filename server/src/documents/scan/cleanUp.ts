import { maxBy, range, sumBy } from 'es-toolkit';
import {
  fitInside,
  pixelAt,
  repeatWithPauses,
  toGreyImage,
  toSharp,
  WHITE,
  type GreyImage,
} from './image.ts';

const INK_BELOW = 190;
const STEEPEST_TILT_DEGREES = 10;
const STEPS_PER_DEGREE = 5;
// Paper this close to its surroundings is white, and the rest is sensor noise.
const WHITE_FROM = 0.94;

/** Divides each pixel by the paper around it, which lifts shadows and shaded cells. */
export async function evenOutLight(image: GreyImage): Promise<GreyImage> {
  const { width, height } = image;
  const small = await fitInside(image, 500, 1500);
  const withoutInk = await toGreyImage(toSharp(small).median(15));
  const paper = await toGreyImage(
    toSharp(withoutInk).resize(width, height, { fit: 'fill' }),
  );
  const pixels = new Uint8Array(width * height);
  await repeatWithPauses(height, y => {
    for (let x = 0; x < width; x++) {
      const share = (pixelAt(image, x, y) + 1) / (pixelAt(paper, x, y) + 1);
      pixels[y * width + x] = Math.min(1, share / WHITE_FROM) * WHITE;
    }
  });
  return { pixels, width, height };
}

/** Turns the page to the angle at which its ink falls into the fewest rows. */
export async function levelText(image: GreyImage): Promise<GreyImage> {
  const small = await fitInside(image, 600, 900);
  const ink = range(small.pixels.length).filter(
    index => (small.pixels[index] ?? WHITE) < INK_BELOW,
  );
  const angles = range(STEEPEST_TILT_DEGREES * STEPS_PER_DEGREE)
    .map(step => step / STEPS_PER_DEGREE)
    .flatMap(angle => [angle, -angle]);
  const tilt = maxBy(angles, angle => rowSharpness(small, ink, angle)) ?? 0;
  return toGreyImage(toSharp(image).rotate(-tilt, { background: 'white' }));
}

function rowSharpness(
  { width, height }: GreyImage,
  ink: number[],
  degrees: number,
): number {
  const slope = Math.tan((degrees * Math.PI) / 180);
  const inkByRow = new Array<number>(height + 2 * width).fill(0);
  for (const index of ink) {
    const row =
      width + Math.round(Math.floor(index / width) - (index % width) * slope);
    inkByRow[row] = (inkByRow[row] ?? 0) + 1;
  }
  return sumBy(inkByRow, count => count ** 2);
}
