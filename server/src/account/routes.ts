import {
  identityProofSchema,
  providerSchema,
  userChangeSchema,
  userSchema,
} from '@margenfox/contract';
import { z } from 'zod';
import { linkIdentity } from '../access/identities.ts';
import type { Context } from '../context.ts';
import type { App } from '../http/app.ts';
import { ANY_USER } from '../http/guard.ts';
import { deleteUser, readMe } from './me.ts';

export function accountRoutes(app: App, context: Context): void {
  const { db } = context;
  const response = { 200: userSchema };

  app.get('/me', { config: ANY_USER, schema: { response } }, ({ caller }) =>
    readMe(db, caller),
  );

  app.put(
    '/me',
    { config: ANY_USER, schema: { body: userChangeSchema, response } },
    async ({ caller, body }) => {
      await db
        .updateTable('users')
        .set(body)
        .where('id', '=', caller.userId)
        .execute();
      return readMe(db, caller);
    },
  );

  app.put(
    '/me/identities/:provider',
    {
      config: ANY_USER,
      schema: {
        params: z.object({ provider: providerSchema }),
        body: identityProofSchema,
        response,
      },
    },
    async ({ caller, params, body }) => {
      await linkIdentity(context, caller.userId, params.provider, body);
      return readMe(db, caller);
    },
  );

  app.delete('/me', { config: ANY_USER }, async ({ caller }, reply) => {
    await deleteUser(db, caller.userId);
    return reply.status(204).send();
  });
}
