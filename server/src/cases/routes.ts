import {
  answerSchema,
  automationChangeSchema,
  automationSchema,
  caseDetailSchema,
  caseNumberSchema,
  caseSchema,
  casesQuerySchema,
  casesSummarySchema,
  filingSchema,
  pageOf,
  type CaseDetail,
} from '@margenfox/contract';
import type { Context } from '../context.ts';
import { idParams, type App } from '../http/app.ts';
import { requestUnlessRecent } from '../jobs/schedule.ts';
import { withClaims, type Claims } from '../losses/claimsLock.ts';
import { readAllowance } from './allowance.ts';
import { saveAutomation } from './automation.ts';
import { handToSeller, recordCaseNumber, recordSent } from './filing.ts';
import { listCases, readCase, readSummary } from './queries.ts';
import { answerAsSeller, closeCase, followUp } from './replies.ts';

/** A case on screen is read from Amazon this often. */
const ON_SCREEN_AGE = { minutes: 1 };

export function caseRoutes(app: App, context: Context): void {
  const schema = { params: idParams, response: { 200: caseDetailSchema } };

  async function changeCase(
    { sellerId, params }: { sellerId: string; params: { id: string } },
    change: (claims: Claims, caseId: string) => Promise<void>,
  ): Promise<CaseDetail> {
    await withClaims(context, sellerId, claims => change(claims, params.id));
    return readCase(context, sellerId, params.id);
  }

  app.get(
    '/cases',
    {
      schema: {
        querystring: casesQuerySchema,
        response: { 200: pageOf(caseSchema) },
      },
    },
    ({ sellerId, query }) => listCases(context, sellerId, query),
  );

  app.get(
    '/cases/summary',
    { schema: { response: { 200: casesSummarySchema } } },
    ({ sellerId }) => readSummary(context, sellerId),
  );

  app.get('/cases/:id', { schema }, async ({ sellerId, params }) => {
    await requestUnlessRecent(context, sellerId, 'supportCases', ON_SCREEN_AGE);
    return readCase(context, sellerId, params.id);
  });

  app.post(
    '/cases/:id/filing',
    { schema: { params: idParams, response: { 200: filingSchema } } },
    ({ sellerId, params }) =>
      withClaims(context, sellerId, claims => handToSeller(claims, params.id)),
  );

  app.put(
    '/cases/:id/number',
    { schema: { ...schema, body: caseNumberSchema } },
    request =>
      changeCase(request, (claims, id) =>
        recordCaseNumber(claims, id, request.body.externalCaseId),
      ),
  );

  app.post(
    '/cases/:id/messages',
    { schema: { ...schema, body: answerSchema } },
    request =>
      changeCase(request, (claims, id) =>
        answerAsSeller(claims, id, request.body.body),
      ),
  );

  app.post('/cases/:id/follow-up', { schema }, request =>
    changeCase(request, followUp),
  );
  app.post('/cases/:id/sent', { schema }, request =>
    changeCase(request, recordSent),
  );
  app.post('/cases/:id/close', { schema }, request =>
    changeCase(request, closeCase),
  );

  app.get(
    '/settings/automation',
    { schema: { response: { 200: automationSchema } } },
    ({ sellerId }) => withClaims(context, sellerId, readAllowance),
  );

  app.put(
    '/settings/automation',
    {
      schema: {
        body: automationChangeSchema,
        response: { 200: automationSchema },
      },
    },
    ({ sellerId, body }) =>
      withClaims(context, sellerId, claims => saveAutomation(claims, body)),
  );
}
