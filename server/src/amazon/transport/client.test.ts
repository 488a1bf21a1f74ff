import assert from 'node:assert/strict';
import type { IncomingMessage } from 'node:http';
import { test, type TestContext } from 'node:test';
import { inspect } from 'node:util';
import { z } from 'zod';
import {
  CLIENT_BASICS,
  serveHttp,
} from '../../../../dev/testing/sales/fakeAmazon.ts';
import { createClient, type AmazonClient, type Call } from './client.ts';

type Answer = [status: number, body: object] | 'hang up';

function refusal(status: number, code: string, details = ''): Answer {
  return [status, { errors: [{ code, message: 'Refused.', details }] }];
}

const DONE: Answer = [200, { reportId: 'R1' }];
const THROTTLED = refusal(429, 'QuotaExceeded');
const CALL: Call<unknown> = {
  operation: 'getReport',
  id: 'R1',
  answer: z.object({ reportId: z.string() }),
};

interface Talk {
  client: AmazonClient;
  requests: IncomingMessage[];
  turns: string[];
}

/** A client whose Amazon gives these answers in turn, and then keeps to the last. */
async function talkTo(
  context: TestContext,
  ...answers: Answer[]
): Promise<Talk> {
  const requests: IncomingMessage[] = [];
  const turns: string[] = [];
  const tokens = ['first-token', 'second-token'];
  const apiUrl = await serveHttp(context, (request, response) => {
    const answer = answers[requests.length] ?? answers.at(-1) ?? 'hang up';
    requests.push(request);
    if (answer === 'hang up') {
      response.destroy();
      return;
    }
    response.writeHead(answer[0], { 'x-amzn-RequestId': 'request-7' });
    response.end(JSON.stringify(answer[1]));
  });
  const client = createClient({
    ...CLIENT_BASICS,
    apiUrl,
    accessToken: async () => String(tokens[0]),
    forgetAccessToken: () => tokens.shift(),
    async awaitTurn(operation) {
      turns.push(operation);
    },
  });
  return { client, requests, turns };
}

test('lists are joined by commas, and ids and tokens are encoded', async context => {
  const { client, requests } = await talkTo(context, DONE);
  await client.call({
    ...CALL,
    id: 'a/b',
    query: { ids: ['A', 'B'], token: 'x+y=', none: undefined },
  });
  assert.equal(
    requests[0]?.url,
    '/reports/2021-06-30/reports/a%2Fb?ids=A%2CB&token=x%2By%3D',
  );
});

test('a 403 for an expired token is repeated with a new token', async context => {
  const expired = refusal(
    403,
    'Unauthorized',
    'The access token you provided has expired.',
  );
  const { client, requests } = await talkTo(context, expired, DONE);
  await client.call(CALL);
  assert.deepEqual(
    requests.map(request => request.headers['x-amz-access-token']),
    ['first-token', 'second-token'],
  );
});

test('a 403 for a missing role is not repeated', async context => {
  const { client } = await talkTo(context, refusal(403, 'Unauthorized'), DONE);
  await assert.rejects(client.call(CALL), { fault: 'forbidden' });
});

test('a 400 fails at once with its cause and request id', async context => {
  const { client } = await talkTo(
    context,
    refusal(400, 'InvalidInput', 'Bad date'),
    DONE,
  );
  await assert.rejects(client.call(CALL), {
    fault: 'refused',
    message: /InvalidInput.*Bad date.*request-7/,
  });
});

test('a 429 is repeated, each time in a turn of its own', async context => {
  const { client, turns } = await talkTo(context, THROTTLED, THROTTLED, DONE);
  assert.deepEqual(await client.call(CALL), { reportId: 'R1' });
  assert.equal(turns.length, 3);
});

test('a call that cannot wait is not repeated after a 429', async context => {
  const { client } = await talkTo(context, THROTTLED, DONE);
  await assert.rejects(client.call({ ...CALL, nowOrNever: true }), {
    fault: 'throttled',
  });
});

test('a 503 and a lost connection are repeated', async context => {
  const { client } = await talkTo(context, [503, {}], 'hang up', DONE);
  assert.deepEqual(await client.call(CALL), { reportId: 'R1' });
});

test('a call is given up after four tries', async context => {
  const { client, requests } = await talkTo(
    context,
    refusal(500, 'InternalFailure'),
  );
  await assert.rejects(client.call(CALL), { fault: 'unavailable' });
  assert.equal(requests.length, 4);
});

test('an answer of another shape fails with the field that is wrong', async context => {
  const { client } = await talkTo(context, [200, { reportId: 7 }], DONE);
  await assert.rejects(client.call(CALL), {
    fault: 'unreadable',
    message: /reportId/,
  });
});

test('an error holds no access token', async context => {
  const { client } = await talkTo(context, 'hang up');
  await assert.rejects(
    client.call(CALL),
    error => !inspect(error, { depth: null }).includes('first-token'),
  );
});
