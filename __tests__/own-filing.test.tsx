import { beforeEach, expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import {
  device,
  launchAs,
  server,
  setUpPhone,
  tap,
  type,
} from '../dev/testing/app/phone';

const ORDER = '302-1234567-7654321';

setUpPhone('--no-desk');

beforeEach(async () => {
  const seller = await server.newAccount('fresh');
  await server.play('returns', seller, [
    { orderRef: ORDER, refunds: [{ sku: 'A', daysAgo: 60, units: 1 }] },
  ]);
  await launchAs(seller);
  await tap(/^Cases/, 'tab');
  await tap(/^Returns/, 'radio');
});

async function openNewCase() {
  await tap('Create case');
  await tap('View case');
}

test('without a desk, the app says that claims are prepared, not opened', async () => {
  expect(
    await screen.findByText(/prepared for you, not opened/),
  ).toBeOnTheScreen();
});

test('one button copies the claim and opens Seller Central', async () => {
  await openNewCase();

  await tap('Copy and open Seller Central');

  await waitFor(() =>
    expect(Linking.openURL).toHaveBeenCalledWith(
      expect.stringContaining('sellercentral.amazon.de'),
    ),
  );
  expect(device.clipboard).toContain(`Bestellnummer: ${ORDER}`);
});

test('a case is a draft until its number is entered', async () => {
  await openNewCase();
  await screen.findByText('Draft');

  await tap('Enter case number');
  await type('Case number', '1148 027 5399');
  await tap('Save');

  expect(await screen.findByText('Opened')).toBeOnTheScreen();
});
