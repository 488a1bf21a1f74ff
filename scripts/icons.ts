import { mkdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';

type Draw = (pixels: number) => Sharp | Promise<Sharp>;

interface AndroidImage {
  folder: 'drawable' | 'mipmap';
  name: string;
  points: number;
  draw: Draw;
}

const ROOT = path.resolve(import.meta.dirname, '..');
const ANDROID_RESOURCES = path.join(ROOT, 'android/app/src/main/res');
const IOS_ASSETS = path.join(ROOT, 'ios/Margenfox/Images.xcassets');

const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_SCALES = [1, 2, 3];

const LOGO_UNITS = 100;
// BootSplash.storyboard names the same size.
const SPLASH_LOGO_POINTS = 112;
const ANDROID_SPLASH_POINTS = 288;
// A launcher shows only the middle 72 of an adaptive icon's 108 points.
const ADAPTIVE_ZOOM = 72 / 108;
// Without its tile, the fox has to grow to match other status bar icons.
const NOTIFICATION_ZOOM = 1.4;

const logo = await readFile(path.join(ROOT, 'assets/logo.svg'), 'utf8');
const fox = logo.replace(/<rect[^>]*>/, '');

function logoWithCorners(radius: number): string {
  return logo.replace(/rx="\d+"/, `rx="${radius}"`);
}

function render(drawing: string, pixels: number, zoom: number = 1): Sharp {
  const side = LOGO_UNITS / zoom;
  const origin = (LOGO_UNITS - side) / 2;
  const framed = drawing.replace(
    /viewBox="[^"]*"/,
    `viewBox="${origin} ${origin} ${side} ${side}" width="${pixels}" height="${pixels}"`,
  );
  return sharp(Buffer.from(framed));
}

/** Android tints these by their alpha alone, so the dark parts become holes. */
async function renderSilhouette(pixels: number, zoom: number): Promise<Sharp> {
  const mask = await render(fox, 2048, zoom).flatten().threshold().toBuffer();
  const alpha = await sharp(mask).resize(pixels).extractChannel(0).toBuffer();
  return sharp({
    create: { width: pixels, height: pixels, channels: 3, background: 'white' },
  }).joinChannel(alpha);
}

const ANDROID_IMAGES: AndroidImage[] = [
  {
    folder: 'mipmap',
    name: 'ic_launcher',
    points: 48,
    draw: pixels => render(logo, pixels),
  },
  {
    folder: 'mipmap',
    name: 'ic_launcher_round',
    points: 48,
    draw: pixels => render(logoWithCorners(LOGO_UNITS / 2), pixels),
  },
  {
    folder: 'mipmap',
    name: 'ic_launcher_foreground',
    points: 108,
    draw: pixels => render(fox, pixels, ADAPTIVE_ZOOM),
  },
  {
    folder: 'mipmap',
    name: 'ic_launcher_monochrome',
    points: 108,
    draw: pixels => renderSilhouette(pixels, ADAPTIVE_ZOOM),
  },
  {
    folder: 'drawable',
    name: 'ic_notification',
    points: 24,
    draw: pixels => renderSilhouette(pixels, NOTIFICATION_ZOOM),
  },
  {
    folder: 'drawable',
    name: 'bootsplash_logo',
    points: ANDROID_SPLASH_POINTS,
    draw: pixels =>
      render(logo, pixels, SPLASH_LOGO_POINTS / ANDROID_SPLASH_POINTS),
  },
];

async function save(image: Sharp, file: string): Promise<void> {
  await mkdir(path.dirname(file), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(file);
}

async function writeAndroidImages(): Promise<void> {
  for (const { folder, name, points, draw } of ANDROID_IMAGES) {
    for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
      await save(
        await draw(points * scale),
        path.join(ANDROID_RESOURCES, `${folder}-${density}`, `${name}.png`),
      );
    }
  }
}

async function writeIosImages(): Promise<void> {
  // The App Store refuses alpha; iOS rounds the corners and Xcode scales it.
  await save(
    render(logoWithCorners(0), 1024).removeAlpha(),
    path.join(IOS_ASSETS, 'AppIcon.appiconset/icon.png'),
  );
  for (const scale of IOS_SCALES) {
    await save(
      render(logo, SPLASH_LOGO_POINTS * scale),
      path.join(IOS_ASSETS, `BootSplashLogo.imageset/logo@${scale}x.png`),
    );
  }
}

await writeAndroidImages();
await writeIosImages();
