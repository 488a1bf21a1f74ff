import { beforeAll, expect, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import {
  device,
  launchAs,
  network,
  restart,
  server,
  setAirplaneMode,
  setUpPhone,
  signIn,
  tap,
} from '../dev/testing/app/phone';

const REFRESH = 'POST /auth/refresh';

setUpPhone();

let seller;
beforeAll(async () => {
  seller = await server.newAccount('fresh');
});

async function restartWithExpiredAccessToken() {
  device.tokens = JSON.stringify({
    ...JSON.parse(device.tokens),
    accessToken: 'expired',
  });
  await restart();
}

async function signOut() {
  await tap('More', 'tab');
  await tap('Sign out');
  await tap('Yes, sign out');
}

test('the saved figures show at launch while the server is unreachable', async () => {
  await launchAs(seller);
  network.fateOf = () => 'hangs';

  await restart();

  expect(await screen.findByText('Revenue (gross)')).toBeOnTheScreen();
  expect(screen.getByText(/^Last updated/)).toBeOnTheScreen();
});

test('a screen that was opened offline loads on reconnect', async () => {
  await launchAs(seller);
  setAirplaneMode(true);
  await tap('Products', 'tab');
  await screen.findByText('You are offline');

  setAirplaneMode(false);

  expect(await screen.findByText(/Milchaufschäumer/)).toBeOnTheScreen();
});

test('a read is tried three times before it shows an error', async () => {
  await launchAs(seller);
  network.fateOf = request => (request === 'GET /products' ? 500 : 'arrives');

  await tap('Products', 'tab');

  await screen.findByText('Could not load');
  expect(
    network.requests.filter(request => request === 'GET /products'),
  ).toHaveLength(3);
});

test('many simultaneous 401s cause one refresh', async () => {
  await launchAs(seller);

  await restartWithExpiredAccessToken();
  await tap('Products', 'tab');

  await screen.findByText(/Milchaufschäumer/);
  expect(network.requests.filter(request => request === REFRESH)).toHaveLength(
    1,
  );
});

test.each([
  ['whose reply is lost', 'replyLost'],
  ['that times out', 'hangs'],
  ['that meets a 500', 500],
  ["that meets a hotspot's 401", 401],
])('a refresh %s does not sign out', async (_what, fate) => {
  await launchAs(seller);
  network.fateOf = request =>
    request === REFRESH && !network.requests.includes(REFRESH)
      ? fate
      : 'arrives';

  await restartWithExpiredAccessToken();
  await tap('Products', 'tab');

  expect(await screen.findByText(/Milchaufschäumer/)).toBeOnTheScreen();
  expect(network.requests.filter(request => request === REFRESH)).toHaveLength(
    2,
  );
});

test('a refused refresh token returns to Sign-in and says why', async () => {
  await launchAs(seller);

  await (await server.apiOf(seller)).post('/auth/logout-everywhere', {});

  expect(await screen.findByText(/Your session has expired/)).toBeOnTheScreen();
});

test('signing out leaves no tokens and no saved data on the phone', async () => {
  await launchAs(seller);
  await restart();

  await signOut();

  await screen.findByLabelText('Password');
  expect(device.tokens).toBeNull();
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('signing out ends the session on the server', async () => {
  await launchAs(seller);
  const headers = {
    authorization: `Bearer ${JSON.parse(device.tokens).accessToken}`,
  };

  await signOut();

  await waitFor(() =>
    expect(axios.get(`${server.url}/me`, { headers })).rejects.toThrow('401'),
  );
});

test('a second user on the phone sees nothing of the first', async () => {
  const [first, second] = [await server.newAccount('fresh'), seller];
  await launchAs(first);
  await restart();
  await (await server.apiOf(first)).post('/auth/logout-everywhere', {});
  network.fateOf = request =>
    request === 'GET /overview' ? 'hangs' : 'arrives';

  await signIn(second);

  expect(await screen.findByRole('progressbar')).toBeOnTheScreen();
  expect(screen.queryByText('Revenue (gross)')).toBeNull();
});
