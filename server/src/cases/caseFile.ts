import { groupBy } from 'es-toolkit';
import type { Selectable } from 'kysely';
import type { Database, Tables } from '../db/database.ts';
import { isAnyOf } from '../db/rows.ts';
import { notFound } from '../http/refusal.ts';
import { loadLossesById, type LossDetails } from '../losses/lossView.ts';

export type CaseRow = Selectable<Tables['cases']>;
export type Message = Selectable<Tables['caseMessages']>;

/** A case with its loss as it now stands, and its messages, oldest first. */
export interface CaseFile extends CaseRow {
  loss: LossDetails;
  messages: Message[];
}

export async function toCaseFiles(
  db: Database,
  cases: CaseRow[],
): Promise<CaseFile[]> {
  const lossesById = await loadLossesById(
    db,
    cases.map(row => row.lossId),
  );
  const messages = await db
    .selectFrom('caseMessages')
    .selectAll()
    .where(
      isAnyOf(
        'caseId',
        cases.map(row => row.id),
      ),
    )
    .orderBy('position')
    .execute();
  const messagesByCase = groupBy(messages, message => message.caseId);
  return cases.flatMap(row => {
    const loss = lossesById[row.lossId];
    return loss ? { ...row, loss, messages: messagesByCase[row.id] ?? [] } : [];
  });
}

/** All of a seller's cases, or the one with that id. */
export async function loadCaseFiles(
  db: Database,
  sellerId: string,
  id?: string,
): Promise<CaseFile[]> {
  return toCaseFiles(
    db,
    await db
      .selectFrom('cases')
      .selectAll()
      .where(eb => eb.and({ sellerId, id }))
      .execute(),
  );
}

export async function loadCaseFile(
  db: Database,
  sellerId: string,
  id: string,
): Promise<CaseFile> {
  const [file] = await loadCaseFiles(db, sellerId, id);
  if (!file) {
    throw notFound();
  }
  return file;
}

/** The one claim, answer or follow-up of a case that Amazon has not been given yet. */
export function unsentMessage({ messages }: CaseFile): Message | undefined {
  return messages.find(message => !message.sent);
}

export function hasAnswered({ messages }: CaseFile): boolean {
  const firstFromAmazon = messages.findIndex(
    message => message.author === 'marketplace',
  );
  return messages.some(
    (message, index) =>
      message.sent &&
      message.author !== 'marketplace' &&
      (message.kind === 'followUp' ||
        (firstFromAmazon >= 0 && index > firstFromAmazon)),
  );
}

/** For a return Amazon pays net sale price less fees; for anything else, the purchase price. */
export function unitAskedOf({
  loss,
  unitPayout,
  unitCost,
}: CaseFile): string | null {
  return loss.kind === 'return' ? unitPayout : unitCost;
}
