import { omitBy } from 'es-toolkit';
import { z } from 'zod';

const port = z.coerce.number().int().min(0).max(65535);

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
  PUBLIC_URL: z.url().transform(url => new URL(url).origin),
  PROXY_HOPS: z.coerce.number().int().min(0),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error']).default('info'),
  SIGNING_KEY: key,
  ENCRYPTION_KEY: key,

  AMAZON_APPLICATION_ID: z.string(),
  AMAZON_CLIENT_ID: z.string(),
  AMAZON_CLIENT_SECRET: z.string(),
  AMAZON_API_URL: z.url().default('https://sellingpartnerapi-eu.amazon.com'),
  AMAZON_TOKEN_URL: z.url().default('https://api.amazon.com/auth/o2/token'),
  AMAZON_CONSENT_URL: z
    .url()
    .default('https://sellercentral-europe.amazon.com/apps/authorize/consent'),

  APPLE_CLIENT_IDS: list,
  GOOGLE_CLIENT_IDS: list,

  SMTP_URL: z.url(),
  MAIL_FROM: z.string(),
  CASE_DESK_EMAIL: z.email().optional(),
  ORDER_MAIL_PORT: port.optional(),
  ORDER_MAIL_DOMAIN: z.hostname().toLowerCase().optional(),
});

export type Environment = z.infer<typeof environmentSchema>;

/** Throws with every setting that is missing or wrong. An empty one counts as missing. */
export function readEnvironment(variables: NodeJS.ProcessEnv): Environment {
  const result = environmentSchema.safeParse(
    omitBy({ ...variables }, value => !value),
  );
  if (!result.success) {
    throw new Error(
      `The settings are incomplete (see .env.example):\n${z.prettifyError(result.error)}`,
    );
  }
  return result.data;
}
