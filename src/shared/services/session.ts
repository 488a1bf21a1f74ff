import {
  notificationSchema,
  pageOf,
  tokensSchema,
  type Tokens,
} from '@margenfox/contract';
import type { QueryClient } from '@tanstack/react-query';
import { z } from 'zod';
import type { PushService } from '../../services/push';
import type { Services } from '../../services/services';
import { createApi, createTransport, type Api, type Transport } from './api';
import { ApiError } from './apiError';
import { openPurchaseQueue, type PurchaseQueue } from './purchaseQueue';
import { keepReplaying, showSent } from './purchaseReplay';
import { sendWrite } from './purchaseWrites';
import { openSavedData } from './savedData';

export const loginSchema = tokensSchema.extend({ userId: z.string() });

/** What the token store holds. */
export type Login = z.infer<typeof loginSchema>;

/** Everything that belongs to one signed-in user. The next user gets their own. */
export interface Session {
  userId: string;
  api: Api;
  queryClient: QueryClient;
  queue: PurchaseQueue;
  push: PushService;
  /** Stops all work, and returns the newest tokens. */
  close(): Tokens;
}

export async function openSession(
  services: Services,
  { userId, ...firstTokens }: Login,
  onEnded: () => void,
): Promise<Session> {
  const transport = createTransport(services.serverUrl);
  let tokens = firstTokens;
  let isOpen = true;

  function expectOpen(): void {
    if (!isOpen) {
      throw new ApiError({
        code: 'noAnswer',
        message: 'The session is closed',
      });
    }
  }

  // A closed session sends nothing, and an answer that it still gets changes nothing on the phone.
  const whileOpen: Transport = async request => {
    expectOpen();
    return transport(request).finally(expectOpen);
  };
  const api = createApi(whileOpen, tokens, {
    onEnded,
    async onRefreshed(renewed) {
      await services.tokenStore.write(JSON.stringify({ userId, ...renewed }));
      tokens = renewed;
    },
  });

  const { queryClient, stop: stopSaving } = await openSavedData(userId);
  const queue = await openPurchaseQueue(userId, async write =>
    showSent(queryClient, await sendWrite(api, write)),
  );
  const stopReplaying = keepReplaying(queue);

  return {
    userId,
    api,
    queryClient,
    queue,
    push: services.createPush(cursor =>
      api.get('/notifications', pageOf(notificationSchema), {
        params: { cursor },
      }),
    ),
    close() {
      isOpen = false;
      stopReplaying();
      stopSaving();
      return tokens;
    },
  };
}
