import { randomUUID } from 'node:crypto';
import { after } from 'node:test';
import type { Credentials, Tokens } from '@margenfox/contract';
import axios, { type AxiosInstance } from 'axios';
import { addListing, addSeller, DAY } from '../amazon/happenings.ts';
import type { LocalSeller } from '../amazon/world.ts';
import { SAMPLE_ASIN } from '../demo/catalog.ts';
import {
  connectSeller,
  createUser,
  syncNow,
  type Account,
} from '../server/accounts.ts';
import type { StackSetup } from '../server/stack.ts';
import { createTestStack, type TestStack } from './testStack.ts';

/** Every test seller lists this product: 29.99 in DE, with fees of 4.50 and 3.14. */
export const ASIN = SAMPLE_ASIN;
export const SKU = 'FROTHER';

export interface TestSeller extends Account {
  login: Credentials;
  /** Signed in, however far the clock moves. It resolves with any status. */
  api: AxiosInstance;
  sync(): Promise<void>;
}

/** One server for the tests of a file, stopped after them. */
export async function startServer(
  setup?: Partial<StackSetup>,
): Promise<TestStack> {
  const stack = await createTestStack(setup);
  await stack.start();
  after(() => stack.stop());
  return stack;
}

export function daysAgo(stack: TestStack, days: number): number {
  return stack.clock.now().getTime() - days * DAY;
}

/** Not signed in. It resolves with any status. */
export function anonymousApi(stack: TestStack): AxiosInstance {
  return axios.create({
    baseURL: stack.url,
    validateStatus: null,
    maxRedirects: 0,
  });
}

async function signedInApi(
  stack: TestStack,
  login: Credentials,
): Promise<AxiosInstance> {
  const anonymous = anonymousApi(stack);
  let session = anonymous.post<Tokens>('/auth/login', login);
  let { aheadMs } = stack.clock;
  await session;

  const api = anonymousApi(stack);
  api.interceptors.request.use(async request => {
    if (aheadMs !== stack.clock.aheadMs) {
      aheadMs = stack.clock.aheadMs;
      session = session.then(({ data }) =>
        anonymous.post<Tokens>('/auth/refresh', data),
      );
    }
    request.headers.setAuthorization(
      `Bearer ${(await session).data.accessToken}`,
    );
    return request;
  });
  return api;
}

/** One more seller, connected and fully synced. `arrange` sets up what Amazon knows beforehand. */
export async function addTestSeller(
  stack: TestStack,
  arrange?: (local: LocalSeller) => void,
): Promise<TestSeller> {
  const local = addSeller(stack.world, 'Test seller', daysAgo(stack, 0));
  addListing(local, { sku: SKU, asin: ASIN });
  arrange?.(local);

  const login = {
    email: `${randomUUID()}@margenfox.test`,
    password: randomUUID(),
  };
  const account = await connectSeller(
    stack,
    await createUser(stack, login),
    local,
  );
  await stack.settle();
  return {
    ...account,
    login,
    api: await signedInApi(stack, login),
    sync: () => syncNow(stack, account),
  };
}

/** For `beforeEach`: removes the users and twists that the last test left. */
export async function reset(stack: TestStack): Promise<void> {
  stack.amazon.twists.clear();
  stack.amazon.reportTwists.clear();
  await stack.settle();
  await stack.context.db.deleteFrom('users').execute();
  stack.mails.length = 0;
  stack.logLines.length = 0;
}
