import { tokensSchema, type Tokens } from '@margenfox/contract';
import axios, { type AxiosRequestConfig } from 'axios';
import type { z } from 'zod';
import { failureCodeOf, toApiError } from './apiError';

const TIMEOUT_MS = 15_000;

/** A photo or a PDF takes longer than that to leave a phone. */
const UPLOAD_TIMEOUT_MS = 120_000;

export type Transport = (request: AxiosRequestConfig) => Promise<unknown>;

export interface Api {
  get<Answer>(
    url: string,
    answer: z.ZodType<Answer>,
    options?: Pick<AxiosRequestConfig, 'params' | 'signal'>,
  ): Promise<Answer>;
  send(
    method: 'POST' | 'PUT' | 'DELETE',
    url: string,
    data?: object,
  ): Promise<unknown>;
  upload(url: string, form: FormData): Promise<unknown>;
}

export function createTransport(baseURL: string): Transport {
  const http = axios.create({ baseURL, timeout: TIMEOUT_MS });
  return async request => {
    try {
      return (await http.request(request)).data;
    } catch (error) {
      throw toApiError(error);
    }
  };
}

export function withBearer(
  request: AxiosRequestConfig,
  { accessToken }: Tokens,
): AxiosRequestConfig {
  return {
    ...request,
    headers: { ...request.headers, authorization: `Bearer ${accessToken}` },
  };
}

export interface TokenEvents {
  onRefreshed(tokens: Tokens): Promise<void>;
  /** Our own server has refused the refresh token. Nothing else ends a session. */
  onEnded(): void;
}

/** The API as one signed-in user. */
export function createApi(
  transport: Transport,
  firstTokens: Tokens,
  events: TokenEvents,
): Api {
  let tokens = firstTokens;
  let refreshing: Promise<void> | null = null;

  async function refresh(): Promise<void> {
    try {
      const answer = await transport({
        method: 'POST',
        url: '/auth/refresh',
        data: { refreshToken: tokens.refreshToken },
      });
      const renewed = tokensSchema.parse(answer);
      // Stored before it is used, since using it retires the stored one.
      await events.onRefreshed(renewed);
      tokens = renewed;
    } catch (error) {
      if (failureCodeOf(error) === 'sessionEnded') {
        events.onEnded();
      }
      throw error;
    } finally {
      refreshing = null;
    }
  }

  async function call(request: AxiosRequestConfig): Promise<unknown> {
    const used = tokens;
    try {
      return await transport(withBearer(request, used));
    } catch (error) {
      if (failureCodeOf(error) !== 'accessTokenRefused') {
        throw error;
      }
    }
    // All requests that were refused with one token share one refresh.
    if (tokens === used) {
      refreshing ??= refresh();
      await refreshing;
    }
    return transport(withBearer(request, tokens));
  }

  return {
    get: async (url, answer, options) =>
      answer.parse(await call({ url, ...options })),
    send: (method, url, data = {}) => call({ method, url, data }),
    upload: (url, data) =>
      call({
        method: 'POST',
        url,
        data,
        timeout: UPLOAD_TIMEOUT_MS,
        headers: { 'content-type': 'multipart/form-data' },
      }),
  };
}
