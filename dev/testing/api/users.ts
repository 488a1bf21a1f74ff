import { randomUUID } from 'node:crypto';
import {
  tokensSchema,
  type Credentials,
  type Tokens,
} from '@margenfox/contract';
import type { AxiosInstance } from 'axios';
import { createUser } from '../../server/accounts.ts';
import { anonymousApi } from '../harness.ts';
import type { TestStack } from '../testStack.ts';

export function newAddress(): string {
  return `${randomUUID()}@margenfox.test`;
}

/** A user without a seller account, who has never signed in. */
export async function addUser(stack: TestStack): Promise<Credentials> {
  const login = { email: newAddress(), password: randomUUID() };
  await createUser(stack, login);
  return login;
}

export async function signIn(
  stack: TestStack,
  login: Credentials & { timeZone?: string },
): Promise<Tokens> {
  const { data } = await anonymousApi(stack).post('/auth/login', login);
  return tokensSchema.parse(data);
}

/** Sends this access token and never refreshes it. */
export function apiWith(stack: TestStack, tokens: Tokens): AxiosInstance {
  const api = anonymousApi(stack);
  api.defaults.headers.common.Authorization = `Bearer ${tokens.accessToken}`;
  return api;
}

/** Asks for a password link on one of the two pages, and takes it from the mail. */
export async function mailedLink(
  stack: TestStack,
  page: string,
  email: string,
): Promise<string> {
  await anonymousApi(stack).post(page, new URLSearchParams({ email }));
  const mail = stack.mails.findLast(({ to }) => to === email);
  return new URL(mail?.text.match(/http\S+/)?.[0] ?? '').href;
}
