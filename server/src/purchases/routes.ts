import { randomUUID } from 'node:crypto';
import {
  newPurchaseSchema,
  pageOf,
  purchaseInputSchema,
  purchaseSchema,
  searchQuerySchema,
} from '@margenfox/contract';
import { z } from 'zod';
import type { Context } from '../context.ts';
import type { App } from '../http/app.ts';
import { listPurchases, readPurchase } from './queries.ts';
import { createPurchase, setDeleted, updatePurchase } from './writes.ts';

const purchaseParams = z.object({ id: z.string() });

export function purchaseRoutes(app: App, context: Context): void {
  const { db } = context;

  app.get(
    '/purchases',
    {
      schema: {
        querystring: searchQuerySchema,
        response: { 200: pageOf(purchaseSchema) },
      },
    },
    ({ sellerId, query }) => listPurchases(db, sellerId, query),
  );

  app.post(
    '/purchases',
    { schema: { body: newPurchaseSchema, response: { 201: purchaseSchema } } },
    async ({ sellerId, body }, reply) => {
      const key = { sellerId, id: body.id ?? randomUUID() };
      await createPurchase(context, key, body);
      return reply.status(201).send(await readPurchase(db, key));
    },
  );

  app.put(
    '/purchases/:id',
    {
      schema: {
        params: purchaseParams,
        body: purchaseInputSchema,
        response: { 200: purchaseSchema },
      },
    },
    async ({ sellerId, params, body }) => {
      const key = { sellerId, id: params.id };
      await updatePurchase(context, key, body);
      return readPurchase(db, key);
    },
  );

  app.delete(
    '/purchases/:id',
    { schema: { params: purchaseParams } },
    async ({ sellerId, params }, reply) => {
      await setDeleted(context, { sellerId, id: params.id }, true);
      return reply.status(204).send();
    },
  );

  app.post(
    '/purchases/:id/restore',
    { schema: { params: purchaseParams, response: { 200: purchaseSchema } } },
    async ({ sellerId, params }) => {
      const key = { sellerId, id: params.id };
      await setDeleted(context, key, false);
      return readPurchase(db, key);
    },
  );
}
