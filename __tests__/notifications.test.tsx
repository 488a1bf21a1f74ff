import { expect, test } from '@jest/globals';
import { act, screen, waitFor } from '@testing-library/react-native';
import {
  device,
  launchAs,
  network,
  restart,
  server,
  setUpPhone,
  tap,
} from '../dev/testing/app/phone';

setUpPhone();

const shownTypes = () =>
  device.notifications.map(notification => notification.type);

async function openSettings() {
  await tap('More', 'tab');
  await tap('Notifications');
}

test('acceptance check 11: with case replies off, a reply sends no push and still reaches the timeline', async () => {
  const seller = await server.newAccount('demo');
  const api = await server.apiOf(seller);
  await launchAs(seller);
  await openSettings();
  await tap('Reply in a case', 'switch');
  await waitFor(async () =>
    expect((await api.get('/settings/notifications')).data.caseReply).toBe(
      false,
    ),
  );
  await tap('Back');
  await tap(/^Cases/, 'tab');
  await tap(/^Open/, 'radio');
  await tap(/Trekkingstöcke/);

  await server.play('case-reply', seller);
  // The feed keeps its order, so a push for the reply would come before the sale's.
  await server.play('sale', seller);

  await waitFor(() => expect(screen.getAllByText('Amazon')).toHaveLength(2));
  await waitFor(() => expect(shownTypes()).toEqual(['newSale']));
});

test("a tap on a sale's notification opens its product", async () => {
  const seller = await server.newAccount('fresh');
  await launchAs(seller);
  await server.play('sale', seller);
  await waitFor(() => expect(shownTypes()).toEqual(['newSale']));

  act(() => device.tapNotification(device.notifications[0]));

  expect(await screen.findByText('Monitor this product')).toBeOnTheScreen();
});

test('a failed registration is tried again at the next launch', async () => {
  network.fateOf = request =>
    request === 'PUT /settings/notifications' ? 500 : 'arrives';
  await launchAs(await server.newAccount('fresh'));
  await openSettings();
  await screen.findByText(/not set up for notifications/);
  network.fateOf = () => 'arrives';

  await restart();
  await openSettings();

  await screen.findByText('New sale');
  await waitFor(() =>
    expect(
      screen.queryByText(/not set up for notifications/),
    ).not.toBeOnTheScreen(),
  );
});

test('the time zone is chosen from a searchable list', async () => {
  await launchAs(await server.newAccount('fresh'));
  await openSettings();
  await tap('Time zone');

  await tap('Europe/Athens', 'radio');

  expect(
    await screen.findByRole('button', { name: 'Europe/Athens' }),
  ).toBeOnTheScreen();
});
