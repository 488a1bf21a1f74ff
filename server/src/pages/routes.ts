import cookie from '@fastify/cookie';
import formBody from '@fastify/formbody';
import type { FastifyError } from 'fastify';
import type { Context } from '../context.ts';
import type { App } from '../http/app.ts';
import { reportRefusal } from '../http/errors.ts';
import { Refusal } from '../http/refusal.ts';
import { connectPages } from './connectPages.ts';
import { deskPage } from './deskPage.ts';
import { linkedLanguage, sendPage, textsFor } from './page.ts';
import { passwordPages } from './passwordPages.ts';

/** The few web pages: where accounts come from, and the case desk's. */
export function pageRoutes(app: App, context: Context): void {
  app.register(formBody);
  app.register(cookie, {
    parseOptions: {
      path: '/',
      httpOnly: true,
      sameSite: 'lax',
      secure: context.publicUrl.startsWith('https:'),
    },
  });

  // Pages are no part of the API's description.
  app.addHook('onRoute', route => {
    route.schema = { ...route.schema, hide: true };
  });
  app.addHook('preHandler', async (request, reply) => {
    if (
      request.method === 'POST' &&
      request.headers['sec-fetch-site'] === 'cross-site'
    ) {
      throw new Refusal('invalidRequest');
    }
    const language = linkedLanguage(request);
    if (language) {
      reply.setCookie('lang', language);
    }
  });
  app.setErrorHandler<FastifyError>((error, request, reply) => {
    const { status, body } = reportRefusal(error, request);
    const texts = textsFor(request);
    return sendPage(
      reply.status(status),
      body.code === 'tooManyRequests' ? texts.tooMany : texts.failed,
    );
  });

  passwordPages(app, context);
  connectPages(app, context);
  deskPage(app, context);
}
