import { beforeAll, expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import {
  launchAs,
  restart,
  server,
  setUpPhone,
  tap,
  type,
} from '../dev/testing/app/phone';

setUpPhone();

let seller;
beforeAll(async () => {
  seller = await server.newAccount('fresh');
});

async function openUncostedProduct() {
  await tap(/without purchase price/);
  await tap(/Milchaufschäumer/);
}

test('acceptance check 6: sales without a purchase make the profit Incomplete, and the banner counts their units', async () => {
  await launchAs(seller);
  const { units } = (await (await server.apiOf(seller)).get('/overview')).data;

  expect(screen.getByText('Incomplete')).toBeOnTheScreen();
  expect(
    screen.getByText(`${units} units without purchase price`),
  ).toBeOnTheScreen();
});

test('acceptance check 6: adding a purchase makes the banner disappear', async () => {
  await launchAs(await server.newAccount('fresh'));
  await openUncostedProduct();

  await type(/Unit cost/, '10,00');
  await tap('Save');
  await screen.findByText('Every sale has its price');
  await tap('Back');

  await screen.findByText('Revenue (gross)');
  await waitFor(() =>
    expect(
      screen.queryByText(/without purchase price|^Incomplete$/),
    ).not.toBeOnTheScreen(),
  );
});

test('a purchase from Missing Costs starts with the uncosted quantity', async () => {
  await launchAs(seller);
  const [missing] = (await (await server.apiOf(seller)).get('/missing-costs'))
    .data.items;

  await openUncostedProduct();

  expect(await screen.findByLabelText('Quantity')).toHaveDisplayValue(
    String(missing.units),
  );
});

test('dating that purchase today warns that earlier sales stay uncosted', async () => {
  await launchAs(seller);
  await openUncostedProduct();

  await tap('Today');

  expect(
    await screen.findByText(/A purchase counts only from its date on/),
  ).toBeOnTheScreen();
});

test('a broken Amazon connection says so, with the last good sync', async () => {
  const login = await server.newAccount('fresh');
  await server.play('consent-revoked', login);

  await launchAs(login);

  expect(
    screen.getByText(/connection to Amazon has ended.*Last good sync/),
  ).toBeOnTheScreen();
});

test('German is remembered, with its own number forms', async () => {
  await launchAs(seller);
  await tap('More', 'tab');
  await tap('Deutsch', 'radio');

  await restart();

  await screen.findByText('Umsatz (brutto)');
  await waitFor(() =>
    expect(screen.getAllByText(/^\d+,\d\d\s€$/)).not.toHaveLength(0),
  );
});
