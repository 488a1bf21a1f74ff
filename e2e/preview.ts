import type { Credentials } from '@margenfox/contract';
import { test as base, type Page } from '@playwright/test';
import {
  startServerProcess,
  type ServerProcess,
} from '../dev/testing/serverProcess.ts';

type Role = Parameters<Page['getByRole']>[0];

/** Tests share one server and preview, and make their own accounts. */
export const test = base.extend<object, { server: ServerProcess }>({
  server: [
    async ({ browserName: _browserName }, provide) => {
      const server = await startServerProcess('--preview');
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 600_000 },
  ],
});

export function tap(
  page: Page,
  name: string | RegExp,
  role: Role = 'button',
): Promise<void> {
  return page.getByRole(role, { name, exact: true }).first().click();
}

export function type(page: Page, name: string, text: string): Promise<void> {
  return page.getByRole('textbox', { name }).fill(text);
}

export async function signIn(
  page: Page,
  server: ServerProcess,
  { email, password }: Credentials,
): Promise<void> {
  await page.goto(server.previewUrl);
  await page.getByRole('textbox').first().fill(email);
  await page.getByRole('textbox').last().fill(password);
  await page.keyboard.press('Enter');
}
