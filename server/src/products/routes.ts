import {
  alertsSeenSchema,
  monitoringSchema,
  pageOf,
  periodQuerySchema,
  productCountsSchema,
  productDetailSchema,
  productSchema,
  productsQuerySchema,
} from '@margenfox/contract';
import type { Context } from '../context.ts';
import { idParams, type App } from '../http/app.ts';
import { markAlertsSeen, setMonitoring } from './monitoring.ts';
import { countProducts, listProducts, readProduct } from './queries.ts';

export function productRoutes(app: App, context: Context): void {
  const { db } = context;

  app.get(
    '/products',
    {
      schema: {
        querystring: productsQuerySchema,
        response: { 200: pageOf(productSchema) },
      },
    },
    ({ sellerId, query }) => listProducts(context, sellerId, query),
  );

  app.get(
    '/products/counts',
    { schema: { response: { 200: productCountsSchema } } },
    ({ sellerId }) => countProducts(db, sellerId),
  );

  app.get(
    '/products/:id',
    {
      schema: {
        params: idParams,
        querystring: periodQuerySchema,
        response: { 200: productDetailSchema },
      },
    },
    ({ sellerId, params, query }) =>
      readProduct(context, sellerId, params.id, query),
  );

  app.put(
    '/products/:id/monitoring',
    { schema: { params: idParams, body: monitoringSchema } },
    async ({ sellerId, params, body }, reply) => {
      await setMonitoring(db, sellerId, params.id, body.monitored);
      return reply.status(204).send();
    },
  );

  app.post(
    '/products/:id/alerts/seen',
    { schema: { params: idParams, body: alertsSeenSchema } },
    async ({ sellerId, params, body }, reply) => {
      await markAlertsSeen(db, sellerId, params.id, body.ids);
      return reply.status(204).send();
    },
  );
}
