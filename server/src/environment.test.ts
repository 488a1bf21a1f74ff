import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readEnvironment } from './environment.ts';

const REQUIRED = {
  DATABASE_URL: 'postgres:///margenfox',
  PUBLIC_URL: 'https://margenfox.example/',
  PROXY_HOPS: '0',
  SIGNING_KEY: 'ab'.repeat(32),
  ENCRYPTION_KEY: 'cd'.repeat(32),
  AMAZON_APPLICATION_ID: 'application',
  AMAZON_CLIENT_ID: 'client',
  AMAZON_CLIENT_SECRET: 'secret',
  SMTP_URL: 'smtps://mail.margenfox.example',
  MAIL_FROM: 'hello@margenfox.example',
};

test('the required settings are enough, and name the real Amazon', () => {
  const settings = readEnvironment(REQUIRED);
  assert.equal(settings.PUBLIC_URL, 'https://margenfox.example');
  assert.equal(
    settings.AMAZON_API_URL,
    'https://sellingpartnerapi-eu.amazon.com',
  );
});

for (const name of Object.keys(REQUIRED)) {
  test(`a missing or empty ${name} is refused by name`, () => {
    for (const value of [undefined, '']) {
      assert.throws(
        () => readEnvironment({ ...REQUIRED, [name]: value }),
        new RegExp(name),
      );
    }
  });
}

test('a short key is refused without being repeated', () => {
  assert.throws(
    () => readEnvironment({ ...REQUIRED, SIGNING_KEY: 'abcdef12' }),
    ({ message }: Error) =>
      message.includes('SIGNING_KEY') && !message.includes('abcdef12'),
  );
});
