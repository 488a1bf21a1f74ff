import { signIn, tap, type } from '../preview.ts';
import { tour } from './tour.ts';

tour('figures', async ({ page, server, t, shoot, shootLong }) => {
  const seller = await server.newAccount('demo', 366);
  await signIn(page, server, seller);
  await page.getByText(t('figures.grossRevenue')).waitFor();
  await shoot('overview');
  await tap(page, t('overview.periods.today'), 'radio');
  await shootLong('overview-today');

  await tap(page, t('overview.periods.custom'), 'radio');
  await shoot('overview-period');
  await tap(page, new RegExp(`^${t('overview.from')}:`));
  await page
    .getByLabel('Date picker')
    .fill(new Date(Date.now() - 364 * 86_400_000).toISOString().slice(0, 10));
  await tap(page, t('overview.showPeriod'));
  await shootLong('overview-year');
  await tap(page, t('overview.periods.30d'), 'radio');
  await tap(page, /^\d+ /);
  await shoot('missing-costs');
  await tap(page, t('common.back'));

  await tap(page, t('tabs.Products'), 'tab');
  await shoot('products');
  await type(page, t('products.search'), 'nothing like it');
  await shoot('products-no-match');
  await type(page, t('products.search'), 'hdmi');
  await tap(page, /HDMI/);
  await tap(page, t('products.monitor'), 'switch');
  await shoot('product');
  for (const scenario of ['buy-box-lost', 'new-seller', 'price-drop']) {
    await server.play(scenario, seller);
  }
  await page.getByText(t('products.alerts.priceDrop')).waitFor();
  await shootLong('product');
});

tour('states', async ({ page, server, t, shoot }) => {
  const seller = await server.newAccount('fresh');
  await page.route('**/products?*', () => {});
  await page.route('**/findings*', route => route.abort());
  await signIn(page, server, seller);
  await tap(page, t('overview.periods.today'), 'radio');
  await tap(page, 'ES', 'radio');
  await shoot('overview-empty');
  await server.play('consent-revoked', seller);

  await tap(page, t('tabs.Products'), 'tab');
  await shoot('loading');
  await tap(page, t('tabs.Cases'), 'tab');
  await page.getByText(t('common.loadFailed')).waitFor();
  await shoot('error');
  await tap(page, t('cases.segments.returns'), 'radio');
  await shoot('returns-empty');
  await page.context().setOffline(true);
  await shoot('offline-saved');
  await tap(page, t('cases.segments.open'), 'radio');
  await shoot('offline-nothing-saved');
  await tap(page, t('tabs.Calculator'), 'tab');
  await shoot('calculator-offline');

  await page.context().setOffline(false);
  await tap(page, t('tabs.Overview'), 'tab');
  await page.getByText(t('sync.reconnect')).first().waitFor();
  await shoot('overview-disconnected');

  await page.unrouteAll();
  await page.reload();
  await tap(page, t('tabs.Products'), 'tab');
  await tap(page, /Milchaufschäumer/);
  await shoot('product-disconnected');
});
