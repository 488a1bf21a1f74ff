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

test('returns read as not checked, and not as €0.00, until the sales are imported', async () => {
  await tap(/^Cases/, 'tab');
  await tap('Returns', 'radio');

  await screen.findByText(/^(Not checked yet|Can be claimed now)$/);
  expect(screen.getByText('Not checked yet')).toBeOnTheScreen();
});
