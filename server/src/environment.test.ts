import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { parseEnv } from 'node:util';
import {
  describeProblems,
  environmentSchema,
  readEnvironment,
} from './environment.ts';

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

const EXAMPLE = parseEnv(
  await readFile(new URL('../../.env.example', import.meta.url), 'utf8'),
);

function problemsWith(changes: NodeJS.ProcessEnv): string[] {
  const { error } = readEnvironment({ ...REQUIRED, ...changes });
  assert.ok(error);
  const [, ...problems] = describeProblems(error).split('\n');
  return problems.map(problem => problem.trim());
}

test('the required settings are enough, and name the real Amazon', () => {
  const { data } = readEnvironment(REQUIRED);
  assert.equal(data?.PUBLIC_URL, 'https://margenfox.example');
  assert.equal(data.AMAZON_API_URL, 'https://sellingpartnerapi-eu.amazon.com');
});

for (const name of Object.keys(REQUIRED)) {
  test(`a missing or empty ${name} is refused by name`, () => {
    for (const value of [undefined, '']) {
      assert.deepEqual(problemsWith({ [name]: value }), [`${name}: Not set`]);
    }
  });
}

test('a short key is refused without being repeated', () => {
  assert.deepEqual(problemsWith({ SIGNING_KEY: 'abcdef12' }), [
    'SIGNING_KEY: Expected 64 hex digits: openssl rand -hex 32',
  ]);
});

test('a host and port without a scheme are no address', () => {
  assert.deepEqual(
    problemsWith({
      PUBLIC_URL: 'margenfox.example:443',
      SMTP_URL: 'mail.margenfox.example:465',
    }),
    [
      'PUBLIC_URL: Expected https://…',
      'SMTP_URL: Expected smtps://… or smtp://…',
    ],
  );
});

test('.env.example names every setting and no other', () => {
  assert.deepEqual(
    Object.keys(EXAMPLE).toSorted(),
    Object.keys(environmentSchema.shape).toSorted(),
  );
});

test('the values in .env.example are the defaults', () => {
  assert.deepEqual(
    readEnvironment({ ...EXAMPLE, ...REQUIRED }),
    readEnvironment(REQUIRED),
  );
});
