import {
  missingCostSchema,
  missingCostsQuerySchema,
  overviewQuerySchema,
  overviewSchema,
  pageOf,
} from '@margenfox/contract';
import type { Context } from '../context.ts';
import type { App } from '../http/app.ts';
import { listMissingCosts } from './missingCosts.ts';
import { readOverview } from './overview.ts';

export function overviewRoutes(app: App, context: Context): void {
  app.get(
    '/overview',
    {
      schema: {
        querystring: overviewQuerySchema,
        response: { 200: overviewSchema },
      },
    },
    ({ sellerId, query }) => readOverview(context, sellerId, query),
  );

  app.get(
    '/missing-costs',
    {
      schema: {
        querystring: missingCostsQuerySchema,
        response: { 200: pageOf(missingCostSchema) },
      },
    },
    ({ sellerId, query }) => listMissingCosts(context.db, sellerId, query),
  );
}
