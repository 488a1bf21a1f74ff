import { signIn, tap } from '../preview.ts';
import { tour } from './tour.ts';

tour('account', async ({ page, server, t, shoot, shootLong }) => {
  for (const path of ['sign-up', 'connect']) {
    await page.goto(`${server.url}/${path}`);
    await shoot(`web-${path}`);
  }
  const unlinked = await server.newAccount('unlinked');
  await signIn(page, server, { ...unlinked, password: 'wrong' });
  await shoot('sign-in');
  await signIn(page, server, unlinked);
  await page.getByText(t('access.noSeller')).waitFor();
  await shoot('no-seller');
  await tap(page, t('access.signOut.label'));
  await shoot('sign-out');
  await tap(page, t('access.signOut.confirm'));

  await signIn(page, server, await server.newAccount('fresh'));
  await tap(page, t('tabs.More'), 'tab');
  await shootLong('more');
  for (const screen of ['automation', 'subscription', 'notifications']) {
    await tap(page, t(`${screen}.title`));
    await shoot(screen);
    await tap(page, t('common.back'));
  }
  await tap(page, t('notifications.title'));
  await tap(page, new RegExp(t('notifications.timeZone')));
  await shoot('time-zone');
});
