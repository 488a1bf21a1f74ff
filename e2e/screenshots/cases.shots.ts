import { signIn, tap } from '../preview.ts';
import { tour } from './tour.ts';

tour('cases', async ({ page, server, t, shoot, shootLong }) => {
  const seller = await server.newAccount('demo');
  const open = segment =>
    tap(page, new RegExp(`^${t(`cases.segments.${segment}`)}`), 'radio');
  await signIn(page, server, seller);
  await tap(page, new RegExp(`^${t('tabs.Cases')}`), 'tab');
  await shootLong('findings');
  await tap(page, t('losses.alreadyFiled'));
  await shoot('case-number');
  await tap(page, t('common.cancel'));

  await open('returns');
  await shoot('returns');
  await tap(page, t('losses.createCase'));
  await shootLong('returns');
  await open('open');
  await shoot('cases-open');

  await server.play('too-low', seller);
  await page.getByRole('alert').filter({ hasText: '€' }).first().waitFor();
  await shoot('notification');
  await open('resolved');
  await shoot('cases-resolved');
  await tap(page, /Kopfhörer/);
  await shootLong('case-too-low');
});
