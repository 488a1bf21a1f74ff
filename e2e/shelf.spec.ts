import { expect } from '@playwright/test';
import { signIn, tap, test, type } from './preview.ts';

async function purchasesOf(api) {
  return (await api.get('/purchases')).data.items;
}

test('an item scanned and saved offline is on the server once after reconnecting', async ({
  page,
  context,
  server,
}) => {
  const seller = await server.newAccount('fresh');
  await signIn(page, server, seller);
  await tap(page, 'Calculator', 'tab');
  await context.setOffline(true);

  await tap(page, 'Scan barcode');
  await tap(page, 'Allow');
  await tap(page, /Priced in all four markets/);
  await expect(
    page.getByRole('textbox', { name: 'Purchase price' }),
  ).toBeFocused();
  await type(page, 'Purchase price', '14,99');
  await tap(page, 'Save as purchase');
  await tap(page, 'Save');

  await tap(page, 'Purchases');
  await expect(page.getByText('Waiting to sync')).toBeVisible();
  await context.setOffline(false);

  await expect(
    page.getByRole('button', { name: /Milchaufschäumer/ }),
  ).toBeVisible();
  expect(await purchasesOf(await server.apiOf(seller))).toMatchObject([
    { asin: 'B0SAMPLE01', unitCostNet: '14.9900', source: 'calculator' },
  ]);
});

test('a purchase that is swiped away comes back with Undo', async ({
  page,
  server,
}) => {
  const seller = await server.newAccount('fresh');
  const api = await server.apiOf(seller);
  await api.post('/purchases', {
    identifier: 'B0SAMPLE01',
    quantity: 2,
    unitCostNet: '10.00',
    vatRate: '0.19',
    date: '2026-01-01',
  });
  await signIn(page, server, seller);
  await tap(page, 'More', 'tab');
  await tap(page, 'Purchases');
  const row = page.getByRole('button', { name: /Milchaufschäumer/ });

  await row.hover({ position: { x: 330, y: 40 } });
  const { y } = await row.boundingBox();
  await page.mouse.down();
  await page.mouse.move(40, y + 40, { steps: 12 });
  await page.mouse.up();
  await expect.poll(() => purchasesOf(api)).toHaveLength(0);
  await tap(page, 'Undo');

  await expect(row).toBeInViewport({ ratio: 1 });
  await expect.poll(() => purchasesOf(api)).toHaveLength(1);
});
