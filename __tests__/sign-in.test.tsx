import { beforeAll, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import axios from 'axios';
import { Linking } from 'react-native';
import {
  launch,
  launchAs,
  network,
  server,
  setUpPhone,
  signIn,
  tap,
} from '../dev/testing/app/phone';

setUpPhone();

let seller;
beforeAll(async () => {
  seller = await server.newAccount('fresh');
});

function identityOf(email) {
  const prove = async provider =>
    (await axios.post(`${server.url}/dev/identity-proof`, { provider, email }))
      .data;
  return { identity: { prove } };
}

test('acceptance check 1: a wrong password shows an inline error and stays on Sign-in', async () => {
  launch();

  await signIn({ ...seller, password: 'not the password' });

  expect(
    await screen.findByText('The e-mail address or password is wrong.'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('the address ignores case and stray spaces', async () => {
  launch();

  await signIn({ ...seller, email: ` ${seller.email.toUpperCase()} ` });

  expect(await screen.findByText('Revenue (gross)')).toBeOnTheScreen();
});

test('the sign-up link opens our page in the language of the app', async () => {
  launch();

  await tap('Create one on the web');

  expect(Linking.openURL).toHaveBeenCalledWith(
    `${network.url}/sign-up?lang=en`,
  );
});

test('a user without a seller account is told so, with the address in use', async () => {
  const unlinked = await server.newAccount('unlinked');
  launch();

  await signIn(unlinked);

  expect(await screen.findByText('No seller account linked')).toBeOnTheScreen();
  expect(screen.getByText(new RegExp(unlinked.email))).toBeOnTheScreen();
});

test('Google signs in to the account with its verified address', async () => {
  launch(identityOf(seller.email));

  await tap('Continue with Google');

  expect(await screen.findByText('Revenue (gross)')).toBeOnTheScreen();
});

test('an identity with no account is told so', async () => {
  launch(identityOf('nobody@margenfox.test'));

  await tap('Continue with Apple');

  expect(
    await screen.findByText(/No account belongs to that sign-in/),
  ).toBeOnTheScreen();
});

test("cancelling a provider's sheet is no error", async () => {
  launch();

  await tap('Continue with Apple');
  await tap('Cancel');

  await screen.findByRole('button', {
    name: 'Continue with Apple',
    disabled: false,
  });
  expect(screen.queryByRole('alert')).toBeNull();
});

test("Apple's hidden address can be linked under More", async () => {
  await launchAs(seller, identityOf('hidden@relay.test'));

  await tap('More', 'tab');
  await tap('Link Apple');

  expect(await screen.findByText('Apple is linked')).toBeOnTheScreen();
});
