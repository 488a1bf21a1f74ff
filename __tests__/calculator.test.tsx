import { beforeAll, beforeEach, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import samples from '../dev/samples.json';
import {
  launchAs,
  network,
  server,
  setAirplaneMode,
  setUpPhone,
  tap,
  type,
} from '../dev/testing/app/phone';

const ASIN = 'B0SAMPLE01';

setUpPhone();

let seller;
beforeAll(async () => {
  seller = await server.newAccount('fresh');
  const api = await server.apiOf(seller);
  for (const market of ['DE', 'FR', 'IT', 'ES']) {
    await api.put('/settings/stock', { market, localStock: market === 'DE' });
  }
});
beforeEach(async () => {
  await launchAs(seller);
  await tap('Calculator', 'tab');
});

async function calculate(identifier, price) {
  await type('ASIN or EAN', identifier);
  await type('Purchase price in €', price);
}

test('acceptance check 2: a known ASIN and 10.00 give four market rows with profit, margin and ROI', async () => {
  await calculate(ASIN, '10.00');

  const rows = await screen.findAllByHintText('Opens the full calculation');
  expect(rows[0]).toHaveTextContent(/^DE.*Margin 30.00% · ROI 75.62%€7.56/);
  expect(rows[1]).toHaveTextContent(/^FR.*Margin 23.35% · ROI 68.08%€6.81/);
  expect(rows[2]).toHaveTextContent(/^IT.*Margin 22.97% · ROI 64.01%€6.40/);
  expect(rows[3]).toHaveTextContent(/^ES.*Margin 25.95% · ROI 70.74%€7.07/);
});

test('another price is worked out without a request', async () => {
  await calculate(ASIN, '10');
  await screen.findByText('€7.56');
  network.requests = [];

  await type('Purchase price in €', '11');

  expect(screen.getByText('€6.56')).toBeOnTheScreen();
  expect(network.requests).not.toContain('GET /fee-quote');
});

test('a gross price counts without its VAT', async () => {
  await calculate(ASIN, '14,99');

  await tap('Gross', 'radio');

  expect(await screen.findByText('€4.97')).toBeOnTheScreen();
  expect(screen.getByText('€12.60 net · €14.99 gross')).toBeOnTheScreen();
});

test('correcting the VAT rate of a gross price corrects the cost to be saved', async () => {
  await calculate(ASIN, '10,70');
  await tap('Gross', 'radio');
  await tap('Save as purchase');

  await tap('7%', 'radio');

  expect(screen.getByLabelText(/Unit cost/)).toHaveDisplayValue('10.00');
});

test('among losses no market is marked best', async () => {
  await calculate(ASIN, '30');

  await screen.findByText('-€12.44');
  expect(screen.queryByText('Best')).toBeNull();
});

test("a row's bill has the break-even purchase price", async () => {
  await calculate(ASIN, '10');

  await tap(/^DE$/);

  expect(await screen.findByText('€17.56')).toBeOnTheScreen();
});

test('an ambiguous price is named', async () => {
  await calculate(ASIN, '1.299');

  expect(screen.getByText(/Thousands or decimals/)).toBeOnTheScreen();
});

test('a wrong check digit is refused inline', async () => {
  await calculate('4006381333932', '10');

  expect(await screen.findByText(/check digit is wrong/)).toBeOnTheScreen();
});

test('an unknown product can still be saved', async () => {
  await calculate(samples.unknown.code, '10');

  await screen.findByText('Product not found.');
  expect(
    screen.getByRole('button', { name: 'Save as purchase' }),
  ).toBeEnabled();
});

test('not listed, no price and no fees are three different rows without a profit', async () => {
  await calculate(samples.gaps.code, '5');

  expect(await screen.findByText('Not listed.')).toBeOnTheScreen();
  expect(screen.getByText('No current price')).toBeOnTheScreen();
  expect(screen.getByText(/Fees unavailable/)).toBeOnTheScreen();
  expect(screen.getAllByText('Profit')).toHaveLength(1);
});

test('an EAN of several products asks which', async () => {
  await calculate(samples.several.code, '2');

  await tap(/Verveine, 250 ml/, 'radio');

  expect(await screen.findByText(/Price €12.90/)).toBeOnTheScreen();
});

test("a piece's price counts six times for a six-pack", async () => {
  await calculate(samples.multipack.code, '4');

  await tap('Single pieces', 'radio');

  expect(await screen.findByText('€0.47')).toBeOnTheScreen();
});

test('while Amazon makes it wait, the calculator says so and fills in by itself', async () => {
  await calculate(samples.waiting.code, '10');

  expect(await screen.findAllByText('Waiting for Amazon…')).toHaveLength(4);
  expect(await screen.findByText(/Price €42.00/)).toBeOnTheScreen();
});

test('offline, the calculator says that it needs the network', async () => {
  setAirplaneMode(true);

  expect(
    await screen.findByText(/The calculator needs the network/),
  ).toBeOnTheScreen();
});
