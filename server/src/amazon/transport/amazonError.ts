export type AmazonFault =
  /** No answer, or a 5xx. */
  | 'unavailable'
  | 'throttled'
  | 'tokenExpired'
  /** The seller has not granted the role that the call needs. */
  | 'forbidden'
  | 'consentRevoked'
  | 'refused'
  | 'unreadable';

/** Carries no request and no answer, since those hold tokens. */
export class AmazonError extends Error {
  override readonly name = 'AmazonError';
  readonly fault: AmazonFault;

  constructor(fault: AmazonFault, message: string) {
    super(message);
    this.fault = fault;
  }
}

export function hasFault(error: unknown, ...faults: AmazonFault[]): boolean {
  return error instanceof AmazonError && faults.includes(error.fault);
}
