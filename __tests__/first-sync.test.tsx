import { beforeEach, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { launchAs, server, setUpPhone, tap } from '../dev/testing/app/phone';

setUpPhone('--no-history');

beforeEach(async () => {
  // Its one sale so far is today's, in Germany.
  const seller = await server.newAccount('fresh', 0);
  await launchAs(seller);
});

test('a first sync that is still running says so', () => {
  expect(
    screen.getByText(/first sync with Amazon is still running/),
  ).toBeOnTheScreen();
});

test('a market that the first sync has not reached does not read as "No sales"', async () => {
  await tap('ES', 'radio');

  expect(await screen.findByText('Not read from Amazon')).toBeOnTheScreen();
});
