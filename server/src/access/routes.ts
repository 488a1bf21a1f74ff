import {
  passwordSignInSchema,
  providerSchema,
  providerSignInSchema,
  refreshSchema,
  tokensSchema,
} from '@margenfox/contract';
import type { Context } from '../context.ts';
import type { App } from '../http/app.ts';
import { ANY_USER, PUBLIC } from '../http/guard.ts';
import { Refusal } from '../http/refusal.ts';
import { checkIdentity } from './identities.ts';
import { checkPassword } from './passwords.ts';
import {
  endAllSessions,
  endSessionOf,
  refreshSession,
  startSession,
} from './sessions.ts';

export function accessRoutes(app: App, context: Context): void {
  const response = { 200: tokensSchema };

  app.post(
    '/auth/login',
    { config: PUBLIC, schema: { body: passwordSignInSchema, response } },
    async ({ body, ip }) => {
      const userId = await checkPassword(context, body, ip);
      if (!userId) {
        throw new Refusal('wrongCredentials');
      }
      return startSession(context, userId, 'password', body.timeZone);
    },
  );

  for (const provider of providerSchema.options) {
    app.post(
      `/auth/${provider}`,
      { config: PUBLIC, schema: { body: providerSignInSchema, response } },
      async ({ body }) => {
        const userId = await checkIdentity(context, provider, body);
        return startSession(context, userId, provider, body.timeZone);
      },
    );
  }

  app.post(
    '/auth/refresh',
    { config: PUBLIC, schema: { body: refreshSchema, response } },
    ({ body }) => refreshSession(context, body.refreshToken),
  );

  // By refresh token, so that a phone that signed out offline can make up for it later.
  app.post(
    '/auth/logout',
    { config: PUBLIC, schema: { body: refreshSchema } },
    async ({ body }, reply) => {
      await endSessionOf(context.db, body.refreshToken);
      return reply.status(204).send();
    },
  );

  app.post(
    '/auth/logout-everywhere',
    { config: ANY_USER },
    async ({ caller }, reply) => {
      await endAllSessions(context.db, caller.userId);
      return reply.status(204).send();
    },
  );
}
