import type { AxiosResponse } from 'axios';
import pRetry from 'p-retry';
import { z } from 'zod';
import { AmazonError, hasFault, type AmazonFault } from './amazonError.ts';
import { readAnswer, send } from './http.ts';
import { OPERATIONS, type Operation, type Pace } from './operations.ts';

const RETRIES = 3;

type QueryValue = string | number | boolean | string[] | Date | undefined;

export interface Call<Answer> {
  operation: Operation;
  /** Fills the `:id` in the operation's path. */
  id?: string;
  query?: Record<string, QueryValue>;
  body?: unknown;
  answer: z.ZodType<Answer>;
  /** Fail as `throttled` instead of waiting for a turn. */
  nowOrNever?: boolean;
}

/** The Selling Partner API, for one seller. */
export interface AmazonClient {
  amazonSellerId: string;
  pace: Pace;
  stopping: AbortSignal;
  call<Answer>(call: Call<Answer>): Promise<Answer>;
}

export interface ClientParts extends Omit<AmazonClient, 'call'> {
  apiUrl: string;
  accessToken(): Promise<string>;
  forgetAccessToken(): void;
  awaitTurn(operation: Operation, nowOrNever: boolean): Promise<void>;
}

const errorsSchema = z
  .object({
    errors: z.array(
      z.object({
        code: z.string(),
        message: z.string().nullish(),
        details: z.string().nullish(),
      }),
    ),
  })
  .catch({ errors: [] });

function faultOf(status: number, cause: string): AmazonFault {
  // Amazon answers an expired token with 403, as it does a missing role.
  if (status === 403) {
    return /expired/i.test(cause) ? 'tokenExpired' : 'forbidden';
  }
  if (status === 429) {
    return 'throttled';
  }
  return status >= 500 ? 'unavailable' : 'refused';
}

function errorFor(
  operation: Operation,
  { status, data, headers }: AxiosResponse,
): AmazonError {
  const cause = errorsSchema
    .parse(data)
    .errors.flatMap(Object.values)
    .join(' ');
  const requestId = headers['x-amzn-requestid'] ?? 'unknown';
  return new AmazonError(
    faultOf(status, cause),
    `${operation} answered ${status}: ${cause} (request ${requestId})`,
  );
}

function toSearchParams(query: Record<string, QueryValue>): URLSearchParams {
  const params = new URLSearchParams();
  for (const [name, value] of Object.entries(query)) {
    if (value !== undefined) {
      // A list becomes its values joined by commas, as Amazon wants it.
      params.set(
        name,
        value instanceof Date ? value.toISOString() : String(value),
      );
    }
  }
  return params;
}

export function createClient(parts: ClientParts): AmazonClient {
  const { amazonSellerId, pace, stopping } = parts;

  async function attempt<Answer>(call: Call<Answer>): Promise<Answer> {
    const { operation, id = '', query = {}, nowOrNever = false } = call;
    const { method, path } = OPERATIONS[operation];
    await parts.awaitTurn(operation, nowOrNever);
    const response = await send(operation, {
      method,
      baseURL: parts.apiUrl,
      url: path.replace(':id', encodeURIComponent(id)),
      params: toSearchParams(query),
      data: call.body,
      headers: { 'x-amz-access-token': await parts.accessToken() },
      signal: stopping,
    });
    if (response.status === 403) {
      parts.forgetAccessToken();
    }
    if (response.status >= 300) {
      throw errorFor(operation, response);
    }
    return readAnswer(`The answer to ${operation}`, call.answer, response.data);
  }

  function isWorthRetrying(error: unknown, call: Call<unknown>): boolean {
    if (call.nowOrNever) {
      return hasFault(error, 'tokenExpired');
    }
    return hasFault(error, 'tokenExpired', 'throttled', 'unavailable');
  }

  return {
    amazonSellerId,
    pace,
    stopping,
    call: call =>
      pRetry(() => attempt(call), {
        retries: RETRIES,
        minTimeout: pace.firstRetryMs,
        shouldRetry: error => isWorthRetrying(error, call),
        signal: stopping,
      }),
  };
}
