import formBody from '@fastify/formbody';
import Fastify, { type FastifyError } from 'fastify';
import {
  OPERATIONS,
  type Operation,
} from '../../server/src/amazon/transport/operations.ts';
import type { Clock } from '../../server/src/time.ts';
import { authorizationRoutes, callerOf } from './authorization.ts';
import type { Call, Handler } from './call.ts';
import { listTransactions } from './operations/finances.ts';
import {
  getMarketplaceParticipations,
  searchOrders,
} from './operations/orders.ts';
import {
  getItemOffersBatch,
  getListingOffersBatch,
  getMyFeesEstimates,
} from './operations/pricing.ts';
import {
  getInventorySummaries,
  searchCatalogItems,
  searchListingsItems,
} from './operations/products.ts';
import { createReports, type ReportTwist } from './operations/reports.ts';
import {
  getShipmentItemsByShipmentId,
  getShipments,
} from './operations/shipments.ts';
import { listCases, listContacts } from './operations/support.ts';
import { pictureOf } from './pictures.ts';
import { found, type LocalSeller, type World } from './world.ts';

/** Lets a test watch, delay, refuse or replace the answers of one operation. */
export type Twist = (call: Call, usualAnswer: Handler) => unknown;

export interface LocalAmazon {
  url: string;
  /** By the operation's name. */
  twists: Map<string, Twist>;
  /** By the report's type. */
  reportTwists: Map<string, ReportTwist>;
  stop(): Promise<void>;
}

interface Setup {
  world: World;
  clock: Clock;
  port: number;
  /** Makes the seller account of someone who passes through the consent page. */
  newSeller(): LocalSeller;
}

/** Speaks the Selling Partner API's protocol, for the calls that we make. */
export async function startLocalAmazon({
  world,
  clock,
  port,
  newSeller,
}: Setup): Promise<LocalAmazon> {
  const twists = new Map<string, Twist>();
  const reports = createReports();
  const handlers: Record<string, Handler> = {
    ...reports.handlers,
    getMarketplaceParticipations,
    searchOrders,
    listTransactions,
    searchCatalogItems,
    getItemOffersBatch,
    getListingOffersBatch,
    getMyFeesEstimates,
    searchListingsItems,
    getInventorySummaries,
    getShipments,
    getShipmentItemsByShipmentId,
    listCases,
    listContacts,
  } satisfies Record<Operation, Handler>;

  const app = Fastify({ forceCloseConnections: true });
  await app.register(formBody);
  app.setErrorHandler<FastifyError>(
    (
      { statusCode = 500, code = 'InternalFailure', message },
      _request,
      reply,
    ) =>
      reply
        .status(statusCode)
        .send({ errors: [{ code, message: code, details: message }] }),
  );
  authorizationRoutes(app, world, clock, newSeller);

  for (const [operation, { method, path }] of Object.entries(OPERATIONS)) {
    app.route<{ Params: { id?: string }; Querystring: Call['query'] }>({
      method,
      url: path,
      async handler({ headers, params, query, body }, reply) {
        const now = clock.now().getTime();
        const seller = callerOf(
          world,
          String(headers['x-amz-access-token']),
          now,
        );
        const call = {
          world,
          seller,
          now,
          origin: app.listeningOrigin,
          id: params.id ?? '',
          query,
          body,
        };
        const usualAnswer = found(
          handlers[operation],
          `operation ${operation}`,
        );
        const twist = twists.get(operation);
        reply.status(operation === 'createReport' ? 202 : 200);
        return twist ? twist(call, usualAnswer) : usualAnswer(call);
      },
    });
  }

  app.get<{ Params: { id: string } }>('/downloads/:id', ({ params }, reply) => {
    const { contentType, bytes } = reports.download(params.id);
    return reply.type(contentType).send(bytes);
  });
  app.get<{ Params: { asin: string } }>(
    '/images/I/:asin.png',
    async ({ params }, reply) =>
      reply.type('image/png').send(await pictureOf(params.asin)),
  );

  const url = await app.listen({ host: '127.0.0.1', port });
  return { url, twists, reportTwists: reports.twists, stop: () => app.close() };
}
