import {
  caseDetailSchema,
  caseNumberSchema,
  findingSchema,
  pageOf,
  pageQuerySchema,
  returnSchema,
} from '@margenfox/contract';
import { approveFinding } from '../cases/automation.ts';
import { createCase, recordFiledCase } from '../cases/create.ts';
import { readCase } from '../cases/queries.ts';
import type { Context } from '../context.ts';
import type { LossKind } from '../db/tables/claims.ts';
import { idParams, type App } from '../http/app.ts';
import { marketDayOf } from '../time.ts';
import { withClaims, type Claims } from './claimsLock.ts';
import { setLossState } from './decisions.ts';
import type { LossDetails } from './lossView.ts';
import { listFindings, listReturns, loadLoss, toFinding } from './queries.ts';

interface LossRequest {
  sellerId: string;
  params: { id: string };
}

export function lossRoutes(app: App, context: Context): void {
  function withLoss<Result>(
    kind: LossKind,
    { sellerId, params }: LossRequest,
    change: (claims: Claims, loss: LossDetails) => Promise<Result>,
  ): Promise<Result> {
    return withClaims(context, sellerId, async claims =>
      change(claims, await loadLoss(claims.trx, sellerId, kind, params.id)),
    );
  }

  app.get(
    '/returns',
    {
      schema: {
        querystring: pageQuerySchema,
        response: { 200: pageOf(returnSchema) },
      },
    },
    ({ sellerId, query }) => listReturns(context, sellerId, query.cursor),
  );

  app.post(
    '/returns/:id/case',
    { schema: { params: idParams, response: { 201: caseDetailSchema } } },
    async (request, reply) => {
      const caseId = await withLoss('return', request, createCase);
      return reply
        .status(201)
        .send(await readCase(context, request.sellerId, caseId));
    },
  );

  app.get(
    '/findings',
    {
      schema: {
        querystring: pageQuerySchema,
        response: { 200: pageOf(findingSchema) },
      },
    },
    ({ sellerId, query }) => listFindings(context, sellerId, query.cursor),
  );

  app.post(
    '/findings/:id/approve',
    { schema: { params: idParams, response: { 200: findingSchema } } },
    async request => {
      await withLoss('finding', request, approveFinding);
      const finding = await loadLoss(
        context.db,
        request.sellerId,
        'finding',
        request.params.id,
      );
      return toFinding(finding, marketDayOf(context.clock.now()));
    },
  );

  for (const kind of ['return', 'finding'] as const) {
    app.post(
      `/${kind}s/:id/dismiss`,
      { schema: { params: idParams } },
      async (request, reply) => {
        await withLoss(kind, request, (claims, loss) =>
          setLossState(claims, loss, 'dismissed'),
        );
        return reply.status(204).send();
      },
    );

    app.post(
      `/${kind}s/:id/restore`,
      { schema: { params: idParams } },
      async (request, reply) => {
        await withLoss(kind, request, (claims, loss) =>
          setLossState(claims, loss, 'found'),
        );
        return reply.status(204).send();
      },
    );

    app.post(
      `/${kind}s/:id/filed`,
      {
        schema: {
          params: idParams,
          body: caseNumberSchema,
          response: { 201: caseDetailSchema },
        },
      },
      async (request, reply) => {
        const caseId = await withLoss(kind, request, (claims, loss) =>
          recordFiledCase(claims, loss, request.body.externalCaseId),
        );
        return reply
          .status(201)
          .send(await readCase(context, request.sellerId, caseId));
      },
    );
  }
}
