import {
  NEEDS_SELLER,
  OPEN_CASE_STATES,
  toCents,
  type Case,
  type CaseDetail,
  type CaseGroup,
  type CaseMessage,
  type CasesSummary,
  type Page,
} from '@margenfox/contract';
import { sql } from 'kysely';
import { loadSeller } from '../account/seller.ts';
import { sellerCentralUrl } from '../amazon/marketplaces.ts';
import type { Context } from '../context.ts';
import { readPage } from '../db/paging.ts';
import { amountFor, toLoss } from '../losses/lossView.ts';
import { sumClaimable } from '../losses/queries.ts';
import { marketDayOf } from '../time.ts';
import {
  loadCaseFile,
  toCaseFiles,
  type CaseFile,
  type Message,
} from './caseFile.ts';
import { followUpText } from './letters/letters.ts';

function toMessage(message: Message): CaseMessage {
  return { ...message, at: message.at.toISOString() };
}

function toCase(file: CaseFile, today: string): Case {
  const { loss, units } = file;
  const lastMessage = file.messages.at(-1);
  return {
    ...toLoss(loss, today),
    ...file,
    findingId: loss.kind === 'finding' ? loss.id : null,
    returnId: loss.kind === 'return' ? loss.id : null,
    orderRef: loss.orderRef,
    // A price entered a moment ago shows before the next review has stored it.
    claimed: amountFor(units, file.unitCost ?? loss.unitCost),
    expectedPayout: amountFor(units, file.unitPayout),
    lastMessage: lastMessage ? toMessage(lastMessage) : null,
    createdAt: file.createdAt.toISOString(),
  };
}

/** The most recently changed first. */
export async function listCases(
  { db, clock }: Context,
  sellerId: string,
  { group, cursor }: { group?: CaseGroup; cursor?: string },
): Promise<Page<Case>> {
  let query = db
    .selectFrom('cases')
    .selectAll()
    .where('sellerId', '=', sellerId);
  if (group) {
    query = query.where(
      'state',
      group === 'open' ? 'in' : 'not in',
      OPEN_CASE_STATES,
    );
  }
  const { items, nextCursor } = await readPage(
    query,
    { by: [sql`updated_at`, sql`id`], direction: 'desc' },
    cursor,
  );
  const today = marketDayOf(clock.now());
  const files = await toCaseFiles(db, items);
  return { items: files.map(file => toCase(file, today)), nextCursor };
}

export async function readCase(
  { db, clock }: Context,
  sellerId: string,
  id: string,
): Promise<CaseDetail> {
  const file = await loadCaseFile(db, sellerId, id);
  return {
    ...toCase(file, marketDayOf(clock.now())),
    messages: file.messages.map(toMessage),
    followUp: followUpText(file),
    sellerCentralUrl: sellerCentralUrl(file.loss.market, file.externalCaseId),
  };
}

export async function readSummary(
  context: Context,
  sellerId: string,
): Promise<CasesSummary> {
  const seller = await loadSeller(context.db, sellerId);
  const [returns, findings, cases] = await Promise.all([
    sumClaimable(context, seller, 'return'),
    sumClaimable(context, seller, 'finding'),
    context.db
      .selectFrom('cases')
      .select(eb => [
        eb.fn
          .countAll<number>()
          .filterWhere('standing', 'in', NEEDS_SELLER)
          .as('needingSeller'),
        eb.fn.sum<string | null>('reimbursed').as('recovered'),
      ])
      .where('sellerId', '=', sellerId)
      .executeTakeFirstOrThrow(),
  ]);
  return {
    returns,
    findings,
    casesNeedingSeller: cases.needingSeller,
    recovered: toCents(cases.recovered ?? 0),
    filedBy: context.caseDesk ? 'desk' : 'seller',
  };
}
