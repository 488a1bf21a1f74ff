import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { TestContext } from 'node:test';
import { z } from 'zod';
import type {
  AmazonClient,
  Call,
} from '../../../server/src/amazon/transport/client.ts';
import { readAnswer } from '../../../server/src/amazon/transport/http.ts';
import { PUBLISHED_PACE } from '../../../server/src/amazon/transport/operations.ts';

export const CLIENT_BASICS = {
  amazonSellerId: 'ASELLER',
  pace: { ...PUBLISHED_PACE, reportPollMs: 1, firstRetryMs: 1 },
  stopping: new AbortController().signal,
};

/** Hands our readers a made-up answer, without HTTP. */
export function fakeAmazon(
  answerTo: (call: Call<unknown>) => unknown,
): AmazonClient {
  return {
    ...CLIENT_BASICS,
    call: async call => readAnswer(call.operation, call.answer, answerTo(call)),
  };
}

export async function collect<Item>(
  pages: AsyncIterable<Item[]>,
): Promise<Item[]> {
  const items: Item[] = [];
  for await (const page of pages) {
    items.push(...page);
  }
  return items;
}

/** Answers HTTP until the test ends. Returns its address. */
export async function serveHttp(
  context: TestContext,
  listener: RequestListener,
): Promise<string> {
  const server = createServer(listener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  context.after(() => server.close().closeAllConnections());
  const { port } = z.object({ port: z.number() }).parse(server.address());
  return `http://127.0.0.1:${port}`;
}
