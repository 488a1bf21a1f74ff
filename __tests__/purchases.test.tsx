import { beforeEach, expect, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import samples from '../dev/samples.json';
import {
  launchAs,
  restart,
  server,
  setAirplaneMode,
  setUpPhone,
  signIn,
  tap,
  type,
} from '../dev/testing/app/phone';
import { today } from '../src/shared/utils/days';

const PURCHASE = {
  id: 'first',
  identifier: 'B0SAMPLE01',
  quantity: 2,
  unitCostNet: '10.00',
  vatRate: '0.19',
  date: '2026-01-01',
};

setUpPhone();

let seller;
let api;
beforeEach(async () => {
  seller = await server.newAccount('fresh');
  api = await server.apiOf(seller);
  await launchAs(seller);
  await tap('Calculator', 'tab');
});

function expectOnServer(purchases) {
  return waitFor(async () =>
    expect((await api.get('/purchases')).data.items).toMatchObject(purchases),
  );
}

async function saveFromCalculator(identifier, quantity = '1') {
  await type('ASIN or EAN', identifier);
  await type('Purchase price in €', '10.00');
  await tap('Save as purchase');
  await type('Quantity', quantity);
  await tap('Save');
  await screen.findByText('Purchase saved');
}

async function listWithOnePurchase() {
  await api.post('/purchases', PURCHASE);
  await tap('Purchases');
  return screen.findByRole('button', { name: '2 × €10.00' });
}

async function editQuantityOffline() {
  await listWithOnePurchase();
  setAirplaneMode(true);
  await tap('2 × €10.00');
  await type('Quantity', '7');
  await tap('Save');
}

test('acceptance check 3: a calculated item saved with quantity 5 shows in Purchases with source calculator', async () => {
  await saveFromCalculator('B0SAMPLE01', '5');

  await tap('Purchases');

  expect(
    await screen.findByRole('button', { name: '5 × €10.00' }),
  ).toHaveTextContent(/Calculator/);
  await expectOnServer([{ quantity: 5, source: 'calculator' }]);
});

test('saving leaves the calculator ready for the next item', async () => {
  await saveFromCalculator('B0SAMPLE01');

  await waitFor(() =>
    expect(screen.getByLabelText('ASIN or EAN')).toHaveDisplayValue(''),
  );
});

test("a multipack's price per piece is saved as that", async () => {
  await type('ASIN or EAN', samples.multipack.code);
  await tap('Single pieces', 'radio');
  await type('Purchase price in €', '3,35');

  await tap('Save as purchase');
  await tap('Save');

  await expectOnServer([
    { unitCostNet: '3.3500', countedIn: 'pieces', matchState: 'matched' },
  ]);
});

test("today's last supplier is filled in for the next item", async () => {
  await api.post('/purchases', {
    ...PURCHASE,
    supplier: 'Marktkauf',
    date: today(),
  });
  await type('ASIN or EAN', 'B0SAMPLE01');
  await type('Purchase price in €', '10');

  await tap('Save as purchase');

  expect(await screen.findByDisplayValue('Marktkauf')).toBeOnTheScreen();
});

test('acceptance check 12: an edit in airplane mode is saved locally and syncs on reconnect', async () => {
  await editQuantityOffline();
  expect(
    await screen.findByRole('button', { name: '7 × €10.00' }),
  ).toHaveTextContent(/Waiting to sync/);

  setAirplaneMode(false);

  await expectOnServer([{ quantity: 7 }]);
});

test('a waiting purchase survives a restart', async () => {
  setAirplaneMode(true);
  await saveFromCalculator('B0SAMPLE01', '3');

  await restart();
  setAirplaneMode(false);

  await expectOnServer([{ quantity: 3 }]);
});

test('a waiting purchase outlives an expired session and is sent only as its own user', async () => {
  const other = await server.newAccount('fresh');
  setAirplaneMode(true);
  await saveFromCalculator('B0SAMPLE01', '3');
  await api.post('/auth/logout-everywhere', {});
  setAirplaneMode(false);

  await signIn(other);
  await tap('More', 'tab');
  await tap('Sign out');
  await tap('Yes, sign out');
  await signIn(seller);

  api = await server.apiOf(seller);
  await expectOnServer([{ quantity: 3 }]);
});

test('signing out with a purchase waiting warns of its loss', async () => {
  setAirplaneMode(true);
  await saveFromCalculator('B0SAMPLE01');

  await tap('More', 'tab');
  await tap('Sign out');

  expect(
    await screen.findByText(/has not reached the server and will be lost/),
  ).toBeOnTheScreen();
});

test("a purchase deleted by the screen reader's action comes back with Undo", async () => {
  const row = await listWithOnePurchase();
  await act(async () =>
    fireEvent(row, 'accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    }),
  );
  await expectOnServer([]);

  await tap('Undo');

  await expectOnServer([{ id: 'first' }]);
});

test('an edit that the server refuses is set aside and can be mended', async () => {
  await editQuantityOffline();
  await api.delete('/purchases/first');
  setAirplaneMode(false);

  await tap('Not saved: deleted on another device');
  await tap('Save');

  await expectOnServer([{ quantity: 7 }]);
});

test('for an EAN saved offline that several products carry, the list asks which', async () => {
  setAirplaneMode(true);
  await saveFromCalculator(samples.several.code);
  setAirplaneMode(false);
  await tap('Purchases');

  await tap('Which product is it?');
  await tap(/Verveine, 250 ml/, 'radio');
  await tap('Save');

  await expectOnServer([{ asin: 'B0SAMPLE03', matchState: 'matched' }]);
});

test('leaving with changes asks first', async () => {
  await listWithOnePurchase();
  await tap('2 × €10.00');
  await type('Quantity', '7');

  await tap('Back');
  await tap('Keep editing');

  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('7');
});
