import { beforeEach, expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import {
  launchAs,
  network,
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
  await tap(/^Returns/, 'radio');
  await screen.findByText(/Kopfhörer/);
});

const createButtons = () =>
  screen.queryAllByRole('button', { name: 'Create case' });

test('acceptance check 10: "Create case" puts the case under Open, and the button disappears', async () => {
  const before = createButtons().length;

  await tap('Create case');

  await waitFor(() => expect(createButtons()).toHaveLength(before - 1));
  await tap(/^Open/, 'radio');
  expect(
    await screen.findByRole('button', { name: /Kopfhörer/ }),
  ).toBeOnTheScreen();
});

test('retrying after a lost reply ends at the same case', async () => {
  network.fateOf = request =>
    request.endsWith('/case') ? 'replyLost' : 'arrives';
  await tap('Create case');
  await screen.findByText(/server cannot be reached/);
  network.fateOf = () => 'arrives';

  await tap('Retry');

  await screen.findByText(/Case created/);
  const { items } = (await (await server.apiOf(seller)).get('/cases')).data;
  expect(items.filter(item => item.sku === 'TON-HOERER')).toHaveLength(1);
});

test('offline, "Create case" is disabled and says why', async () => {
  setAirplaneMode(true);

  expect(createButtons()[0]).toBeDisabled();
  expect(screen.getAllByText(/Not possible offline/)).not.toHaveLength(0);
});

test('a dismissed return comes back with Undo', async () => {
  await tap('Dismiss');
  await waitFor(() =>
    expect(screen.queryByText(/Kopfhörer/)).not.toBeOnTheScreen(),
  );

  await tap('Undo');

  expect(await screen.findByText(/Kopfhörer/)).toBeOnTheScreen();
});

test("the seller answers Amazon's question in the app", async () => {
  await tap(/^Open/, 'radio');
  await tap(/Trekkingstöcke/);

  await type('Your answer', 'Gekauft bei Nordhafen für 18,60 €.');
  await tap('Submit answer');

  expect(await screen.findByText('Answered')).toBeOnTheScreen();
});
