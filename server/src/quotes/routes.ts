import {
  feeQuoteQuerySchema,
  feeQuoteSchema,
  stockChoiceSchema,
  vatChoiceSchema,
} from '@margenfox/contract';
import type { Context } from '../context.ts';
import type { App } from '../http/app.ts';
import { chooseStock, chooseVatRate } from './choices.ts';
import { quoteFees } from './feeQuote.ts';

export function quoteRoutes(app: App, context: Context): void {
  app.get(
    '/fee-quote',
    {
      schema: {
        querystring: feeQuoteQuerySchema,
        response: { 200: feeQuoteSchema },
      },
    },
    ({ sellerId, query, socket }) =>
      quoteFees(context, sellerId, query, () => !socket.destroyed),
  );

  app.put(
    '/settings/stock',
    { schema: { body: stockChoiceSchema } },
    async ({ sellerId, body }, reply) => {
      await chooseStock(context.db, sellerId, body);
      return reply.status(204).send();
    },
  );

  app.put(
    '/settings/vat-rate',
    { schema: { body: vatChoiceSchema } },
    async ({ sellerId, body }, reply) => {
      await chooseVatRate(context.db, sellerId, body);
      return reply.status(204).send();
    },
  );
}
