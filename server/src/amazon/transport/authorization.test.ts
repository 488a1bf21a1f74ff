import assert from 'node:assert/strict';
import { test, type TestContext } from 'node:test';
import {
  CLIENT_BASICS,
  serveHttp,
} from '../../../../dev/testing/sales/fakeAmazon.ts';
import { requestAccessToken } from './authorization.ts';

async function refusedWith(
  context: TestContext,
  status: number,
  error: string,
): Promise<unknown> {
  const url = await serveHttp(context, (_request, response) =>
    response.writeHead(status).end(JSON.stringify({ error })),
  );
  const settings = {
    apiUrl: url,
    tokenUrl: url,
    consentUrl: url,
    applicationId: 'application',
    clientId: 'client',
    clientSecret: 'secret',
    pace: CLIENT_BASICS.pace,
  };
  return requestAccessToken(settings, 'refresh-token');
}

test('an invalid grant means that the consent is revoked', async context => {
  await assert.rejects(refusedWith(context, 400, 'invalid_grant'), {
    fault: 'consentRevoked',
  });
});

test('our own outdated secret is not blamed on the seller', async context => {
  await assert.rejects(refusedWith(context, 401, 'invalid_client'), {
    fault: 'refused',
  });
});

test('a throttled token request is not a refusal', async context => {
  await assert.rejects(refusedWith(context, 429, 'slow_down'), {
    fault: 'throttled',
  });
});
