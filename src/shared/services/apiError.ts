import {
  refusalSchema,
  type RefusalBody,
  type RefusalCode,
} from '@margenfox/contract';
import axios from 'axios';

export type FailureCode = RefusalCode | 'noAnswer';

/** These say nothing about the request itself, so it is worth sending again. */
const PASSING: FailureCode[] = [
  'noAnswer',
  'serverFault',
  'amazonUnavailable',
  'tooManyRequests',
  'accessTokenRefused',
  'sessionEnded',
];

export class ApiError extends Error {
  readonly code: FailureCode;
  readonly caseId?: string;

  constructor({
    code,
    message,
    caseId,
  }: Omit<RefusalBody, 'code'> & { code: FailureCode }) {
    super(message);
    this.code = code;
    this.caseId = caseId;
  }
}

/** Only a body in our own form counts as a refusal: a hotspot's or proxy's 401 is just a fault. */
export function toApiError(error: unknown): ApiError {
  const response = axios.isAxiosError(error) ? error.response : undefined;
  const refusal = refusalSchema.safeParse(response?.data).data;
  return new ApiError(
    refusal ?? {
      code: response ? 'serverFault' : 'noAnswer',
      message: String(error),
    },
  );
}

export function failureCodeOf(error: unknown): FailureCode | 'unexpected' {
  return error instanceof ApiError ? error.code : 'unexpected';
}

/** The server has looked at the request and said no. */
export function isRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && !PASSING.includes(error.code);
}
