import { credentialsSchema } from '@margenfox/contract';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { checkPassword } from '../access/passwords.ts';
import {
  connectAmazon,
  redirectUri,
  type ConnectOutcome,
} from '../account/connect.ts';
import {
  amazonStartSchema,
  callbackUrl,
  consentSchema,
  consentUrl,
} from '../amazon/transport/authorization.ts';
import { hasFault } from '../amazon/transport/amazonError.ts';
import type { Context } from '../context.ts';
import type { App } from '../http/app.ts';
import { PUBLIC } from '../http/guard.ts';
import { readToken, signToken } from '../signedTokens.ts';
import { sendPage, textsFor, type Field, type Page } from './page.ts';
import type { Texts } from './texts.ts';

const STATE_COOKIE = 'consent';

export function emailField(texts: Texts, value: string): Field {
  return {
    name: 'email',
    label: texts.email,
    type: 'email',
    autocomplete: 'username',
    value,
  };
}

function signInPage(texts: Texts, email = ''): Page {
  return {
    ...texts.connect,
    form: {
      fields: [
        emailField(texts, email),
        {
          name: 'password',
          label: texts.password,
          type: 'password',
          autocomplete: 'current-password',
        },
      ],
      submit: texts.signIn,
    },
    aside: { label: texts.forgotPassword, url: '/reset-password' },
  };
}

/** The state also goes into a cookie, so a consent counts only in the browser in which its user signed in. */
export async function sendConsentPage(
  context: Context,
  reply: FastifyReply,
  userId: string,
): Promise<FastifyReply> {
  const texts = textsFor(reply.request);
  const state = await signToken(context, 'amazonConsent', userId);
  const start = amazonStartSchema.parse(reply.request.query);
  const url =
    callbackUrl(start, state, redirectUri(context)) ??
    consentUrl(context.amazonSettings, state, redirectUri(context));
  return sendPage(reply.setCookie(STATE_COOKIE, state), {
    ...texts.consent,
    link: { label: texts.toAmazon, url },
  });
}

async function finishConsent(
  context: Context,
  request: FastifyRequest,
): Promise<ConnectOutcome> {
  const consent = consentSchema.safeParse(request.query).data;
  if (!consent || consent.state !== request.cookies[STATE_COOKIE]) {
    return 'consentFailed';
  }
  const userId = await readToken(context, 'amazonConsent', consent.state);
  try {
    return userId
      ? await connectAmazon(context, userId, consent)
      : 'consentFailed';
  } catch (error) {
    if (hasFault(error, 'consentRevoked')) {
      return 'consentFailed';
    }
    throw error;
  }
}

export function connectPages(app: App, context: Context): void {
  app.get(
    '/connect',
    { config: PUBLIC, schema: { querystring: amazonStartSchema.loose() } },
    (request, reply) => sendPage(reply, signInPage(textsFor(request))),
  );

  app.post(
    '/connect',
    {
      config: PUBLIC,
      schema: {
        querystring: amazonStartSchema.loose(),
        body: z.object({ email: z.string(), password: z.string() }),
      },
    },
    async (request, reply) => {
      const credentials = credentialsSchema.safeParse(request.body).data;
      const userId =
        credentials && (await checkPassword(context, credentials, request.ip));
      if (userId) {
        return sendConsentPage(context, reply, userId);
      }
      const texts = textsFor(request);
      return sendPage(reply.status(401), {
        ...signInPage(texts, request.body.email),
        error: texts.wrongCredentials,
      });
    },
  );

  app.get('/connect/done', { config: PUBLIC }, async (request, reply) => {
    const texts = textsFor(request);
    const outcome = await finishConsent(context, request);
    reply.clearCookie(STATE_COOKIE);
    if (outcome === 'connected') {
      return sendPage(reply, texts.outcomes.connected);
    }
    return sendPage(reply.status(409), {
      ...texts.outcomes[outcome],
      link: { label: texts.tryAgain, url: '/connect' },
    });
  });
}
