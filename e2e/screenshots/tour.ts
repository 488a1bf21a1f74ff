import { expect, type Page } from '@playwright/test';
import { createInstance, type TFunction } from 'i18next';
import type { ServerProcess } from '../../dev/testing/serverProcess.ts';
import { de } from '../../src/shared/i18n/de/index.ts';
import { en } from '../../src/shared/i18n/en/index.ts';
import { test } from '../preview.ts';

const LOOKS = [
  {
    name: 'en-light-390',
    locale: 'en',
    colorScheme: 'light',
    width: 390,
    textScale: 1,
  },
  {
    name: 'de-dark-360',
    locale: 'de',
    colorScheme: 'dark',
    width: 360,
    textScale: 1,
  },
  {
    name: 'de-light-360-large',
    locale: 'de',
    colorScheme: 'light',
    width: 360,
    textScale: 1.3,
  },
  {
    name: 'en-dark-390-large',
    locale: 'en',
    colorScheme: 'dark',
    width: 390,
    textScale: 1.3,
  },
] as const;

const FONT_SIZES = [11, 12, 13, 14, 15, 16, 17, 18, 19, 32];
const SETTLE_MS = 900;

/** A browser has no system text size. The tabs' labels are left, since the phone caps theirs. */
function scaledText(scale: number): string {
  return FONT_SIZES.map(
    size =>
      `[style*="font-size: ${size}px"]:not([role=tab] *) { font-size: ${size * scale}px !important; line-height: 1.35 !important }`,
  ).join('\n');
}

/** Controls that lack a role, a name or 44 points to touch. */
function poorControls(page: Page): Promise<string[]> {
  return page
    .locator('#root :is([tabindex="0"], input, textarea):visible')
    .evaluateAll((controls: HTMLElement[]) =>
      controls
        .filter(control => {
          const hasRole = control.role !== null || control.tagName !== 'DIV';
          const isLargeEnough =
            Math.min(control.offsetWidth, control.offsetHeight) >= 44;
          return (
            !hasRole ||
            !isLargeEnough ||
            !(control.ariaLabel || control.textContent)
          );
        })
        .map(control => control.outerHTML.slice(0, 200)),
    );
}

interface Tour {
  page: Page;
  server: ServerProcess;
  t: TFunction;
  shoot(name: string): Promise<void>;
  /** Takes the whole length of a screen that scrolls. */
  shootLong(name: string): Promise<void>;
}

/** Walks through screens once for each look, and saves pictures under screenshots/ for a person to look at. */
export function tour(title: string, walk: (tour: Tour) => Promise<void>): void {
  for (const { name: look, locale, colorScheme, width, textScale } of LOOKS) {
    test.describe(look, () => {
      const viewport = { width, height: 800 };
      test.use({ locale, colorScheme, viewport });

      test(title, async ({ page, server }) => {
        const t = await createInstance().init({
          lng: locale,
          resources: { de: { translation: de }, en: { translation: en } },
        });

        async function shoot(name: string): Promise<void> {
          if (textScale > 1) {
            await page.addStyleTag({ content: scaledText(textScale) });
          }
          await page.waitForTimeout(SETTLE_MS);
          await page.screenshot({ path: `screenshots/${look}/${name}.png` });
          expect.soft(await poorControls(page), `on ${name}`).toEqual([]);
        }

        async function shootLong(name: string): Promise<void> {
          await page.waitForTimeout(SETTLE_MS);
          await page.setViewportSize({ width, height: 2 * viewport.height });
          await shoot(`${name}-long`);
          await page.setViewportSize(viewport);
        }

        await walk({ page, server, t, shoot, shootLong });
      });
    });
  }
}
