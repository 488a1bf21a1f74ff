import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { z } from 'zod';
import manifest from '../../../package.json' with { type: 'json' };
import { AmazonError } from './amazonError.ts';

const MAX_CAUSE_LENGTH = 500;

const http = axios.create({
  timeout: 30_000,
  maxRedirects: 0,
  validateStatus: null,
  headers: {
    'user-agent': `Margenfox/${manifest.version} (Language=TypeScript)`,
  },
});

/** Resolves with any answer, whatever its status. */
export async function send<Body = unknown>(
  what: string,
  request: AxiosRequestConfig,
): Promise<AxiosResponse<Body>> {
  try {
    return await http.request<Body>(request);
  } catch (error) {
    throw new AmazonError('unavailable', `${what} got no answer: ${error}`);
  }
}

export function readAnswer<Answer>(
  what: string,
  schema: z.ZodType<Answer>,
  data: unknown,
): Answer {
  const result = schema.safeParse(data);
  if (!result.success) {
    const cause = z.prettifyError(result.error).slice(0, MAX_CAUSE_LENGTH);
    throw new AmazonError('unreadable', `${what} cannot be read: ${cause}`);
  }
  return result.data;
}
