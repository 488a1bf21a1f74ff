import type { RefusalBody, RefusalCode } from '@margenfox/contract';

const REFUSALS: Record<RefusalCode, [status: number, message: string]> = {
  invalidRequest: [422, 'The request is not valid'],
  notFound: [404, 'Not found'],
  tooManyRequests: [429, 'Too many attempts; try again later'],
  serverFault: [500, 'The server failed'],
  amazonUnavailable: [503, 'Amazon did not give a usable answer'],

  wrongCredentials: [401, 'Wrong e-mail address or password'],
  identityRefused: [401, 'The identity token is not valid'],
  identityTaken: [409, 'This identity belongs to another account'],
  noAccount: [401, 'No account belongs to this identity'],
  accessTokenRefused: [401, 'The access token is missing or has expired'],
  sessionEnded: [401, 'The session has ended'],
  noSellerAccount: [403, 'No seller account linked'],

  invalidIdentifier: [422, 'Not an ASIN or a valid EAN'],
  productNotFound: [404, 'Product not found'],

  caseExists: [409, 'There is a case already'],
  manualOnly: [409, 'This type of case has to be opened by hand'],
  nothingOwed: [409, 'Amazon no longer owes anything for this'],
  windowClosed: [409, 'The claim window is not open'],
  reportsStale: [409, "Amazon's reports were last read over a day ago"],
  notPossibleNow: [409, 'The current state does not allow this'],

  creditNote: [422, 'The document is a credit note'],
  otherCurrency: [422, 'The document is not in euros'],
  unsupportedXml: [422, 'The XML is neither a CII nor a UBL invoice'],
  unsupportedFile: [422, 'The file is no PDF, XML invoice or photo'],
  lockedFile: [422, 'The file is locked with a password'],
  brokenFile: [422, 'The file is damaged'],
  noLines: [422, 'No priced line could be read'],
  severalInvoices: [422, 'The file holds several invoices'],
  fileTooLarge: [413, 'The file is over 20 MB'],
  tooManyPages: [413, 'The file has over 50 pages'],
  tooManyPixels: [413, 'The picture has over 50 megapixels'],
  nestedTooDeep: [413, 'The document is nested too deeply'],
};

/** An answer other than success that the API gives on purpose. */
export class Refusal extends Error {
  readonly status: number;
  readonly body: RefusalBody;

  constructor(
    code: RefusalCode,
    details: Partial<Omit<RefusalBody, 'code'>> = {},
  ) {
    const [status, message] = REFUSALS[code];
    super(details.message ?? message);
    this.status = status;
    this.body = { code, message, ...details };
  }
}

export function notFound(): Refusal {
  return new Refusal('notFound');
}
