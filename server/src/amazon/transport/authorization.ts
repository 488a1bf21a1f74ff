import { compactDecrypt, CompactEncrypt } from 'jose';
import { z } from 'zod';
import { AmazonError } from './amazonError.ts';
import type { AmazonSettings } from './connector.ts';
import { readAnswer, send } from './http.ts';

const SELLER_CENTRAL_HOST =
  /^([a-z-]+\.)*amazon\.(com|de|fr|it|es|nl|pl|se|ie|co\.uk|com\.be)$/;

const refusalSchema = z
  .object({ error: z.string() })
  .catch({ error: 'no reason given' });

async function requestTokens<Answer>(
  settings: AmazonSettings,
  grant: Record<string, string>,
  schema: z.ZodType<Answer>,
): Promise<Answer> {
  const what = 'The token request';
  const { status, data } = await send(what, {
    method: 'POST',
    url: settings.tokenUrl,
    data: new URLSearchParams({
      ...grant,
      client_id: settings.clientId,
      client_secret: settings.clientSecret,
    }),
  });
  if (status === 200) {
    return readAnswer(what, schema, data);
  }

  const { error } = refusalSchema.parse(data);
  const message = `${what} answered ${status}: ${error}`;
  if (error === 'invalid_grant') {
    throw new AmazonError('consentRevoked', message);
  }
  if (status === 429) {
    throw new AmazonError('throttled', message);
  }
  throw new AmazonError(status >= 500 ? 'unavailable' : 'refused', message);
}

export function consentUrl(
  settings: AmazonSettings,
  state: string,
  redirectUri: string,
): string {
  const url = new URL(settings.consentUrl);
  url.searchParams.set('application_id', settings.applicationId);
  url.searchParams.set('state', state);
  url.searchParams.set('redirect_uri', redirectUri);
  return url.href;
}

/** What Amazon sends to our log-in address when the seller starts or renews in Seller Central. */
export const amazonStartSchema = z.object({
  amazon_callback_uri: z
    .url({ protocol: /^https$/, hostname: SELLER_CENTRAL_HOST })
    .optional(),
  amazon_state: z.string().max(2000).optional(),
});

/** The way back into a consent that began in Seller Central; null if it began here. */
export function callbackUrl(
  start: z.infer<typeof amazonStartSchema>,
  state: string,
  redirectUri: string,
): string | null {
  if (!start.amazon_callback_uri || !start.amazon_state) {
    return null;
  }
  const url = new URL(start.amazon_callback_uri);
  url.searchParams.set('amazon_state', start.amazon_state);
  url.searchParams.set('state', state);
  url.searchParams.set('redirect_uri', redirectUri);
  return url.href;
}

/** What Amazon sends to our redirect address once the seller has agreed. */
export const consentSchema = z
  .object({
    state: z.string(),
    selling_partner_id: z.string().regex(/^[A-Z0-9]{1,40}$/),
    spapi_oauth_code: z.string(),
  })
  .transform(query => ({
    state: query.state,
    amazonSellerId: query.selling_partner_id,
    code: query.spapi_oauth_code,
  }));

/** Trades the code of a consent for the seller's refresh token. */
export function redeemConsent(
  settings: AmazonSettings,
  code: string,
  redirectUri: string,
): Promise<string> {
  return requestTokens(
    settings,
    { grant_type: 'authorization_code', code, redirect_uri: redirectUri },
    z
      .object({ refresh_token: z.string() })
      .transform(answer => answer.refresh_token),
  );
}

export function requestAccessToken(
  settings: AmazonSettings,
  refreshToken: string,
): Promise<{ token: string; seconds: number }> {
  return requestTokens(
    settings,
    { grant_type: 'refresh_token', refresh_token: refreshToken },
    z
      .object({ access_token: z.string(), expires_in: z.number() })
      .transform(answer => ({
        token: answer.access_token,
        seconds: answer.expires_in,
      })),
  );
}

export function encryptToken(token: string, key: Uint8Array): Promise<string> {
  return new CompactEncrypt(Buffer.from(token))
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(key);
}

export async function decryptToken(
  encrypted: string,
  key: Uint8Array,
): Promise<string> {
  const { plaintext } = await compactDecrypt(encrypted, key);
  return Buffer.from(plaintext).toString();
}
