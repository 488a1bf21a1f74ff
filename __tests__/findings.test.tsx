import { beforeEach, expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import {
  launchAs,
  server,
  setAirplaneMode,
  setUpPhone,
  tap,
  type,
} from '../dev/testing/app/phone';

setUpPhone();

let seller;
beforeEach(async () => {
  seller = await server.newAccount('demo');
  await launchAs(seller);
  await tap(/^Cases/, 'tab');
  await screen.findByText('Short on inbound');
});

async function casesFromFindings() {
  const { items } = (await (await server.apiOf(seller)).get('/cases')).data;
  return items.filter(
    item => item.findingId !== null && item.state === 'opened',
  );
}

test('acceptance check 8: with limit 2 and approval on, 2 of 3 findings open and 1 stays approved until the next day', async () => {
  await tap('Automation');
  await tap('Approve findings automatically', 'switch');
  await type('Daily case limit', '2');
  await tap('Save');
  await screen.findByText('2 of 2');
  await tap('Back');

  expect(await screen.findAllByText(/^Approved\./)).toHaveLength(1);
  await waitFor(async () => expect(await casesFromFindings()).toHaveLength(2));

  await server.play('next-day', seller);
  expect(await casesFromFindings()).toHaveLength(3);
});

test('acceptance check 9: a manual-only finding has no Approve button, and shows its steps', async () => {
  expect(screen.getAllByRole('button', { name: 'Dismiss' })).toHaveLength(4);
  expect(screen.getAllByRole('button', { name: 'Approve' })).toHaveLength(3);
  expect(screen.getByText('Manual only')).toBeOnTheScreen();
  expect(
    screen.getByText(/1\. In Seller Central, open shipment FBA15K7Q2041/),
  ).toBeOnTheScreen();
});

test('"Approve" opens that one finding', async () => {
  await tap('Approve');

  await waitFor(async () =>
    expect(await casesFromFindings()).toMatchObject([{ sku: 'VOL-LADER' }]),
  );
});

test('approval is disabled offline', async () => {
  setAirplaneMode(true);

  expect(
    screen.queryAllByRole('button', { name: 'Approve', disabled: false }),
  ).toHaveLength(0);
});
