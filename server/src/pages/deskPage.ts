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

const querystring = z.looseObject({ token: z.string() });

/** What the signed link stands for, checked again this moment. Null if it has been withdrawn. */
async function loadItem(
  context: Context,
  token: string,
): Promise<DeskItem | null> {
  const messageId = await readToken(context, 'caseDesk', token);
  if (!messageId) {
    throw notFound();
  }
  const owner = await context.db
    .selectFrom('caseMessages')
    .innerJoin('cases', 'cases.id', 'caseId')
    .select(['sellerId', 'caseId'])
    .where('caseMessages.id', '=', messageId)
    .executeTakeFirst();
  if (!owner) {
    return null;
  }
  const { amazonSellerId } = await loadSeller(context.db, owner.sellerId);
  const file = await withClaims(context, owner.sellerId, claims =>
    reviewedCase(claims, owner.caseId),
  );
  const message = file.messages.find(candidate => candidate.id === messageId);
  return message ? { amazonSellerId, file, message } : null;
}

function pageOf({ desk }: Texts, item: DeskItem | null): Page {
  if (!item) {
    return desk.notToFile;
  }
  const { amazonSellerId, file, message } = item;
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
      if (!item || item.message.sent) {
        return sendPage(reply, pageOf(texts, item));
      }

      const { file, message } = item;
      const caseNumber = caseNumberSchema.safeParse(request.body).data
        ?.externalCaseId;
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
