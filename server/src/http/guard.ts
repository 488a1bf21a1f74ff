import { findCaller, type Caller } from '../access/sessions.ts';
import type { Context } from '../context.ts';
import type { App } from './app.ts';
import { Refusal } from './refusal.ts';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: 'public' | 'anyUser';
  }
  interface FastifyRequest {
    /** Set on every route that is not public. */
    caller: Caller;
    /** Set on every route that names no `access`. */
    sellerId: string;
  }
}

export const PUBLIC = { access: 'public' } as const;
export const ANY_USER = { access: 'anyUser' } as const;

/** A route needs a session and a linked seller account unless its config says otherwise. */
export function guardRoutes(app: App, context: Context): void {
  app.decorateRequest('caller');
  app.decorateRequest('sellerId');

  app.addHook('preParsing', async (request, reply) => {
    // Keeps figures out of the phone's HTTP cache, which outlives a sign-out.
    reply.header('cache-control', 'no-store');
    const { access } = request.routeOptions.config;
    if (access === 'public' || request.is404) {
      return;
    }

    const accessToken = request.headers.authorization?.replace(/^Bearer /i, '');
    request.caller = await findCaller(context, accessToken ?? '');
    if (access === 'anyUser') {
      return;
    }

    if (!request.caller.sellerId) {
      throw new Refusal('noSellerAccount');
    }
    request.sellerId = request.caller.sellerId;
  });
}
