import { beforeAll, beforeEach, expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import {
  launchAs,
  server,
  setUpPhone,
  tap,
  type,
} from '../dev/testing/app/phone';

setUpPhone();

let seller;
beforeAll(async () => {
  seller = await server.newAccount('demo');
});
beforeEach(async () => {
  await launchAs(seller);
  await tap('Products', 'tab');
});

const rows = () => screen.queryAllByText(/available · /);

test('acceptance check 7: losing the Buy Box of a monitored product shows an alert on Product Detail', async () => {
  const api = await server.apiOf(seller);
  await tap(/Isolierflasche/);
  await tap('Monitor this product', 'switch');
  await waitFor(async () =>
    expect((await api.get('/products')).data.items[0].monitored).toBe(true),
  );

  await server.play('buy-box-lost', seller);

  expect(await screen.findByText('Buy Box lost')).toBeOnTheScreen();
});

test('the status filter leaves only blocked products', async () => {
  await tap(/^Blocked/, 'radio');

  await waitFor(() => expect(rows()).toHaveLength(1));
  expect(screen.getByText(/Stirnlampe/)).toBeOnTheScreen();
});

test('a product with uncosted sales shows Incomplete in place of a profit', async () => {
  await type('Title, ASIN, EAN or SKU', 'PFOTENGLUCK leine');

  await waitFor(() => expect(rows()).toHaveLength(1));
  expect(screen.getByText('Incomplete')).toBeOnTheScreen();
});
