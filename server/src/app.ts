import helmet from '@fastify/helmet';
import Fastify from 'fastify';
import {
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import { accessRoutes } from './access/routes.ts';
import { accountRoutes } from './account/routes.ts';
import { caseRoutes } from './cases/routes.ts';
import type { Context } from './context.ts';
import type { App } from './http/app.ts';
import { answerErrors } from './http/errors.ts';
import { guardRoutes } from './http/guard.ts';
import { healthRoutes } from './http/health.ts';
import { describeApi } from './http/openApi.ts';
import { importRoutes } from './imports/routes.ts';
import { lossRoutes } from './losses/routes.ts';
import { notificationRoutes } from './notifications/routes.ts';
import { overviewRoutes } from './overview/routes.ts';
import { pageRoutes } from './pages/routes.ts';
import { productRoutes } from './products/routes.ts';
import { purchaseRoutes } from './purchases/routes.ts';
import { quoteRoutes } from './quotes/routes.ts';

const MAX_BODY_BYTES = 64 * 1024;

const FEATURES = [
  healthRoutes,
  accessRoutes,
  accountRoutes,
  overviewRoutes,
  productRoutes,
  quoteRoutes,
  purchaseRoutes,
  importRoutes,
  lossRoutes,
  caseRoutes,
  notificationRoutes,
  pageRoutes,
];

export async function buildApp(context: Context): Promise<App> {
  const loggerInstance: App['log'] = context.log;
  const app = Fastify({
    loggerInstance,
    trustProxy: (_address, hop) => hop < context.proxyHops,
    bodyLimit: MAX_BODY_BYTES,
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  await app.register(helmet);
  answerErrors(app);
  guardRoutes(app, context);
  await describeApi(app);

  for (const routes of FEATURES) {
    // Its own scope keeps a feature's body parsers and hooks to itself.
    app.register(async (scope: App) => routes(scope, context));
  }
  return app;
}
