import { omitBy } from 'es-toolkit';
import { z } from 'zod';

const count = z
  .string()
  .regex(/^\d+$/, 'Expected a whole number')
  .transform(Number);

const port = count.pipe(z.number().max(65535));

const webAddress = z
  .string()
  .pipe(z.url({ protocol: /^https?$/, error: 'Expected https://…' }));

const smtpAddress = z
  .string()
  .pipe(
    z.url({ protocol: /^smtps?$/, error: 'Expected smtps://… or smtp://…' }),
  );

const key = z
  .string()
  .regex(/^[0-9a-f]{64}$/i, 'Expected 64 hex digits: openssl rand -hex 32')
  .transform(hex => Buffer.from(hex, 'hex'));

const list = z
  .string()
  .transform(text => text.split(',').map(entry => entry.trim()))
  .default([]);

export const environmentSchema = z.object({
  DATABASE_URL: z.string(),
  HOST: z.string().default('0.0.0.0'),
  PORT: port.default(3000),
  PUBLIC_URL: webAddress.transform(url => new URL(url).origin),
  PROXY_HOPS: count,
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error']).default('info'),
  SIGNING_KEY: key,
  ENCRYPTION_KEY: key,

  AMAZON_APPLICATION_ID: z.string(),
  AMAZON_CLIENT_ID: z.string(),
  AMAZON_CLIENT_SECRET: z.string(),
  AMAZON_API_URL: webAddress.default('https://sellingpartnerapi-eu.amazon.com'),
  AMAZON_TOKEN_URL: webAddress.default('https://api.amazon.com/auth/o2/token'),
  AMAZON_CONSENT_URL: webAddress.default(
    'https://sellercentral-europe.amazon.com/apps/authorize/consent',
  ),

  APPLE_CLIENT_IDS: list,
  GOOGLE_CLIENT_IDS: list,

  SMTP_URL: smtpAddress,
  MAIL_FROM: z.string(),
  CASE_DESK_EMAIL: z.email().optional(),
  ORDER_MAIL_PORT: port.optional(),
  ORDER_MAIL_DOMAIN: z.hostname().toLowerCase().optional(),
});

export type Environment = z.infer<typeof environmentSchema>;

/** An empty setting counts as missing. No message repeats a value, which may be a secret. */
export function readEnvironment(
  variables: NodeJS.ProcessEnv,
): z.ZodSafeParseResult<Environment> {
  return environmentSchema.safeParse(
    omitBy({ ...variables }, value => !value),
    { error: issue => (issue.input === undefined ? 'Not set' : undefined) },
  );
}

export function describeProblems({ issues }: z.ZodError): string {
  return [
    'The server cannot start with these settings (see .env.example):',
    ...issues.map(({ path, message }) => `  ${path.join('.')}: ${message}`),
  ].join('\n');
}
