import samples from '../../dev/samples.json';
import { makeCii } from '../../dev/testing/documents/eInvoice.ts';
import { BOOKS, PUZZLES } from '../../dev/testing/documents/invoice.ts';
import { signIn, tap, type } from '../preview.ts';
import { tour } from './tour.ts';

tour('purchases', async ({ page, server, t, shoot, shootLong }) => {
  await signIn(page, server, await server.newAccount('fresh'));
  await tap(page, t('tabs.Calculator'), 'tab');
  await tap(page, t('scanner.scan'));
  await tap(page, 'Deny');
  await shoot('scanner-denied');
  await tap(page, t('scanner.typeInstead'));

  await type(page, t('calculator.price'), '4,99');
  for (const sample of ['unknown', 'gaps', 'several']) {
    await type(page, t('calculator.identifier'), samples[sample].code);
    await page.waitForResponse(/fee-quote/);
    await shoot(`calculator-${sample}`);
  }
  await tap(page, /3 × 250/, 'radio');
  await tap(page, t('purchases.pieces'), 'radio');
  await shoot('calculator-multipack');

  await tap(page, t('scanner.scan'));
  await tap(page, 'Allow');
  await shoot('scanner');
  await tap(page, new RegExp(samples.priced.code));
  await type(page, t('calculator.price'), '10');
  await shoot('calculator');
  await tap(page, /^FR/);
  await shoot('calculator-bill');
  await tap(page, t('common.close'));
  await tap(page, t('calculator.saveAsPurchase'));
  await shoot('purchase-new');
  await tap(page, t('common.save'));

  await tap(page, t('purchases.title'));
  await tap(page, t('imports.orderMail'));
  await shoot('order-mail');
  await tap(page, t('common.back'));
  await tap(page, t('imports.importInvoice'));
  await shoot('import-sources');
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tap(page, new RegExp(t('imports.fromFile'))),
  ]);
  const buffer = makeCii({
    lines: [{ ...PUZZLES, ean: samples.priced.code }, BOOKS],
  });
  await chooser.setFiles({ name: 'invoice.xml', mimeType: 'text/xml', buffer });
  await page.getByText(t('imports.reviewText')).waitFor();
  await shoot('import-review');
  await tap(page, t('common.back'));
  await shoot('purchases');
  await tap(page, /12 × /);
  await shootLong('purchase-review');
});
