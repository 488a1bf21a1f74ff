import multipart from '@fastify/multipart';
import {
  importSchema,
  MAX_IMPORT_BYTES,
  orderMailSchema,
  pageOf,
  pageQuerySchema,
} from '@margenfox/contract';
import { updateSeller } from '../account/seller.ts';
import type { Context } from '../context.ts';
import { idParams, type App } from '../http/app.ts';
import { Refusal } from '../http/refusal.ts';
import { newMailbox, readOrderMail } from './mailbox.ts';
import { discardImport, listOpenImports, readImport } from './queries.ts';
import { importFile } from './reading.ts';

export function importRoutes(app: App, context: Context): void {
  const { db } = context;
  app.register(multipart, {
    limits: { fileSize: MAX_IMPORT_BYTES, files: 1, fields: 5 },
  });

  app.post(
    '/purchases/import',
    {
      schema: {
        description: 'Takes multipart/form-data with one part, `file`.',
        response: { 201: importSchema },
      },
    },
    async (request, reply) => {
      const file = await request.file();
      if (!file) {
        throw new Refusal('invalidRequest', {
          message: 'The request has no file',
        });
      }
      const { id, repeated } = await importFile(
        context,
        request.sellerId,
        await file.toBuffer(),
      );
      const result = await readImport(db, request.sellerId, id);
      return reply
        .status(201)
        .send({ ...result, repeated: repeated || result.repeated });
    },
  );

  app.get(
    '/purchases/import',
    {
      schema: {
        querystring: pageQuerySchema,
        response: { 200: pageOf(importSchema) },
      },
    },
    ({ sellerId, query }) => listOpenImports(db, sellerId, query.cursor),
  );

  app.get(
    '/purchases/import/:id',
    { schema: { params: idParams, response: { 200: importSchema } } },
    ({ sellerId, params }) => readImport(db, sellerId, params.id),
  );

  app.delete(
    '/purchases/import/:id',
    { schema: { params: idParams } },
    async ({ sellerId, params }, reply) => {
      await discardImport(db, sellerId, params.id);
      return reply.status(204).send();
    },
  );

  const schema = { response: { 200: orderMailSchema } };

  app.get('/settings/order-mail', { schema }, ({ sellerId }) =>
    readOrderMail(context, sellerId),
  );

  app.post('/settings/order-mail/renew', { schema }, async ({ sellerId }) => {
    await updateSeller(db, sellerId, { mailbox: newMailbox() });
    return readOrderMail(context, sellerId);
  });
}
