import { expect } from '@playwright/test';
import { signIn, tap, test, type } from './preview.ts';

test('a return becomes a case, gets a reply, and is paid too low', async ({
  page,
  server,
}) => {
  const seller = await server.newAccount('demo');
  await signIn(page, server, seller);
  await tap(page, /^Cases/, 'tab');
  await tap(page, /^Returns/, 'radio');

  await tap(page, 'Create case');
  await expect(page.getByText('Case created')).toBeVisible();
  await tap(page, 'View case');
  await expect(page.getByText('Opened', { exact: true })).toBeVisible();

  await server.play('case-reply', seller);
  await type(page, 'Your answer', 'Gekauft für 22,90 € netto.');
  await tap(page, 'Submit answer');
  await expect(page.getByText('Answered', { exact: true })).toBeVisible();

  await server.play('too-low', seller);
  await expect(page.getByText('Too low', { exact: true })).toBeVisible();
  await expect(page.getByText('€19.92 less than was asked for')).toBeVisible();
});
