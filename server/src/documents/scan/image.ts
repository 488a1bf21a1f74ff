import { setImmediate } from 'node:timers/promises';
import sharp, { type Sharp } from 'sharp';
import { UnreadableDocument } from '../document.ts';

export const MAX_PIXELS = 50_000_000;
export const WHITE = 255;
const STEPS_BETWEEN_PAUSES = 100;

/** One byte a pixel, row by row. */
export interface GreyImage {
  pixels: Uint8Array;
  width: number;
  height: number;
}

/** Reads the file's header only. */
export async function countPixels(bytes: Buffer): Promise<number> {
  const { width, height } = await sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch(refuseAsBroken);
  return width * height;
}

export async function refuseIfTooManyPixels(bytes: Buffer): Promise<void> {
  if ((await countPixels(bytes)) > MAX_PIXELS) {
    throw new UnreadableDocument('tooManyPixels');
  }
}

export function decodeUpright(bytes: Buffer): Promise<GreyImage> {
  const upright = sharp(bytes).autoOrient().flatten({ background: 'white' });
  return toGreyImage(upright).catch(refuseAsBroken);
}

export function toSharp({ pixels, width, height }: GreyImage): Sharp {
  return sharp(pixels, { raw: { width, height, channels: 1 } });
}

export async function toGreyImage(pipeline: Sharp): Promise<GreyImage> {
  const { data, info } = await pipeline
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}

export function fitInside(
  image: GreyImage,
  width: number,
  height: number,
): Promise<GreyImage> {
  return toGreyImage(toSharp(image).resize(width, height, { fit: 'inside' }));
}

export function pixelAt(image: GreyImage, x: number, y: number): number {
  return image.pixels[y * image.width + x] ?? WHITE;
}

/** A long loop that lets the API, which shares this process, answer in between. */
export async function repeatWithPauses(
  count: number,
  step: (index: number) => void,
): Promise<void> {
  for (let index = 0; index < count; index++) {
    step(index);
    if (index % STEPS_BETWEEN_PAUSES === 0) {
      await setImmediate();
    }
  }
}

function refuseAsBroken(cause: unknown): never {
  throw new UnreadableDocument('brokenFile', { cause });
}
