import { beforeAll, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { launchAs, server, setUpPhone, tap } from '../dev/testing/app/phone';

setUpPhone();

let seller;
beforeAll(async () => {
  seller = await server.newAccount('fresh');
});

async function subscribeYearly(storeChoice) {
  await launchAs(seller);
  await tap('More', 'tab');
  await tap('Subscription');
  await tap('Subscribe');
  await tap(storeChoice);
}

// The current plan stands in the hero, and once more among the choices.
const isCurrent = plan => screen.getAllByText(plan).length === 2;

test('a purchase changes the plan', async () => {
  await subscribeYearly('Buy');

  await screen.findByText('Your plan is active.');
  await screen.findByRole('button', { name: 'Subscribe', busy: false });
  expect(isCurrent('Yearly')).toBe(true);
});

test.each(['Fail', 'Leave pending', 'Cancel'])(
  '"%s" in the store keeps the previous plan',
  async choice => {
    await subscribeYearly(choice);

    await screen.findByRole('button', { name: 'Subscribe', disabled: false });
    expect(isCurrent('Monthly')).toBe(true);
  },
);

test('without a store adapter there is no Subscription row', async () => {
  await launchAs(seller, { billing: null });

  await tap('More', 'tab');

  await screen.findByText('Notifications');
  expect(screen.queryByText('Subscription')).toBeNull();
});
