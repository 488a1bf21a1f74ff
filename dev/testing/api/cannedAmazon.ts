import type { AmazonClient } from '../../../server/src/amazon/transport/client.ts';
import { PUBLISHED_PACE } from '../../../server/src/amazon/transport/operations.ts';

export const OUR_ID = 'AOURSELLERID1';

/** A client that gives this answer to every call. */
export function amazonAnswering(body: unknown): AmazonClient {
  return {
    amazonSellerId: OUR_ID,
    pace: PUBLISHED_PACE,
    stopping: new AbortController().signal,
    call: async ({ answer }) => answer.parse(body),
  };
}
