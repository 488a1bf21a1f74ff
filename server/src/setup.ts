import { publicIssuers } from './access/identityTokens.ts';
import { PUBLISHED_PACE } from './amazon/transport/operations.ts';
import { createMailDesk } from './cases/desk.ts';
import type { ServerSetup } from './context.ts';
import type { Environment } from './environment.ts';
import { createLog } from './log.ts';
import { createSmtpMailer } from './mailer.ts';

/** Builds the real adapters from the settings. */
export function setupFrom(env: Environment): ServerSetup {
  const mailer = createSmtpMailer(env.SMTP_URL, env.MAIL_FROM);
  const orderMailDomain =
    env.ORDER_MAIL_DOMAIN ?? new URL(env.PUBLIC_URL).hostname;

  return {
    databaseUrl: env.DATABASE_URL,
    host: env.HOST,
    port: env.PORT,
    publicUrl: env.PUBLIC_URL,
    proxyHops: env.PROXY_HOPS,
    signingKey: env.SIGNING_KEY,
    encryptionKey: env.ENCRYPTION_KEY,
    amazonSettings: {
      apiUrl: env.AMAZON_API_URL,
      tokenUrl: env.AMAZON_TOKEN_URL,
      consentUrl: env.AMAZON_CONSENT_URL,
      applicationId: env.AMAZON_APPLICATION_ID,
      clientId: env.AMAZON_CLIENT_ID,
      clientSecret: env.AMAZON_CLIENT_SECRET,
      pace: PUBLISHED_PACE,
    },
    identityIssuers: publicIssuers({
      apple: env.APPLE_CLIENT_IDS,
      google: env.GOOGLE_CLIENT_IDS,
    }),
    mailer,
    caseDesk: env.CASE_DESK_EMAIL
      ? createMailDesk(mailer, env.CASE_DESK_EMAIL)
      : null,
    orderMail: env.ORDER_MAIL_PORT
      ? { domain: orderMailDomain, port: env.ORDER_MAIL_PORT }
      : null,
    clock: { now: () => new Date() },
    log: createLog(env.LOG_LEVEL),
  };
}
