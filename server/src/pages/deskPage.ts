import { caseNumberSchema } from '@margenfox/contract';
import { z } from 'zod';
import { loadSeller } from '../account/seller.ts';
import { sellerCentralUrl } from '../amazon/marketplaces.ts';
import type { CaseFile, Message } from '../cases/caseFile.ts';
import { recordCaseNumber, recordSent } from '../cases/filing.ts';
import { subjectOf } from '../cases/letters/letters.ts';
import { reviewedCase } from '../cases/review.ts';
import type { Context } from '../context.ts';
import type { App } from '../http/app.ts';
import { PUBLIC } from '../http/guard.ts';
import { notFound } from '../http/refusal.ts';
import { withClaims } from '../losses/claimsLock.ts';
import { readToken } from '../signedTokens.ts';
import { sendPage, textsFor, type Field, type Page } from './page.ts';
import type { Texts } from './texts.ts';

interface DeskItem {
  amazonSellerId: string;
  file: CaseFile;
  message: Message;
}

const querystring = z.object({ token: z.string() });

/** What the signed link stands for, checked again this moment. */
async function loadItem(context: Context, token: string): Promise<DeskItem> {
  const messageId = await readToken(context, 'caseDesk', token);
  const { sellerId, caseId } = await context.db
    .selectFrom('caseMessages')
    .innerJoin('cases', 'cases.id', 'caseId')
    .select(['sellerId', 'caseId'])
    .where('caseMessages.id', '=', messageId)
    .executeTakeFirstOrThrow(notFound);
  const { amazonSellerId } = await loadSeller(context.db, sellerId);
  const file = await withClaims(context, sellerId, claims =>
    reviewedCase(claims, caseId),
  );
  const message = file.messages.find(candidate => candidate.id === messageId);
  if (!message) {
    throw notFound();
  }
  return { amazonSellerId, file, message };
}

function pageOf(
  { desk }: Texts,
  { amazonSellerId, file, message }: DeskItem,
): Page {
  const caseFacts: Page['facts'] = file.externalCaseId
    ? [[desk.caseNumber, file.externalCaseId]]
    : [[desk.subject, subjectOf(file)]];
  if (message.sent) {
    return { ...desk.filed, facts: caseFacts };
  }
  if (file.standing !== 'waitsForDesk') {
    return { ...desk.notToFile, facts: caseFacts };
  }
  const numberField: Field = {
    name: 'externalCaseId',
    label: desk.caseNumber,
    type: 'text',
    autocomplete: 'off',
  };
  return {
    ...desk.toFile,
    facts: [
      [desk.seller, `${amazonSellerId} (${file.loss.market})`],
      ...caseFacts,
      [desk.body, message.body],
    ],
    link: {
      label: desk.open,
      url: sellerCentralUrl(file.loss.market, file.externalCaseId),
    },
    form: {
      fields: message.kind === 'claim' ? [numberField] : [],
      submit: desk.done,
    },
  };
}

export function deskPage(app: App, context: Context): void {
  app.get(
    '/desk',
    { config: PUBLIC, schema: { querystring } },
    async (request, reply) =>
      sendPage(
        reply,
        pageOf(textsFor(request), await loadItem(context, request.query.token)),
      ),
  );

  app.post(
    '/desk',
    { config: PUBLIC, schema: { querystring } },
    async (request, reply) => {
      const texts = textsFor(request);
      const item = await loadItem(context, request.query.token);
      const { file, message } = item;
      const caseNumber = caseNumberSchema.safeParse(request.body).data
        ?.externalCaseId;
      if (message.sent) {
        return sendPage(reply, pageOf(texts, item));
      }

      if (message.kind !== 'claim') {
        await withClaims(context, file.sellerId, claims =>
          recordSent(claims, file.id),
        );
      } else if (caseNumber) {
        await withClaims(context, file.sellerId, claims =>
          recordCaseNumber(claims, file.id, caseNumber),
        );
      } else {
        return sendPage(reply.status(422), {
          ...pageOf(texts, item),
          error: texts.desk.invalidCaseNumber,
        });
      }
      return sendPage(
        reply,
        pageOf(texts, await loadItem(context, request.query.token)),
      );
    },
  );
}
