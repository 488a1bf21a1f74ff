import { OPEN_CASE_STATES } from '@margenfox/contract';
import { updateSeller } from '../account/seller.ts';
import {
  fetchContacts,
  fetchSupportCases,
  type Contact,
  type SupportCase,
} from '../amazon/support.ts';
import { hasFault } from '../amazon/transport/amazonError.ts';
import type { Context } from '../context.ts';
import type { Routine } from '../jobs/routine.ts';
import { withClaims, type Claims } from '../losses/claimsLock.ts';
import { DISPUTE_WINDOW } from '../losses/windows.ts';
import { notify } from '../notifications/notify.ts';
import { earlier, marketDayOf } from '../time.ts';
import { readAllowance } from './allowance.ts';
import { loadCaseFile, toCaseFiles, type CaseFile } from './caseFile.ts';
import { recordCaseNumber } from './filing.ts';
import { answerWithFacts } from './replies.ts';
import { reviewCases, reviewedCase } from './review.ts';

function withoutSpaces(text: string): string {
  return text.replace(/\s/g, '');
}

/** Our own messages come back in Amazon's record, and stay on the timeline once. */
async function storeContacts(
  { trx }: Claims,
  file: CaseFile,
  contacts: Contact[],
): Promise<void> {
  const unmatched = new Set(
    file.messages.filter(message => !message.contactRef),
  );
  for (const { ref, fromSeller, body, at } of contacts) {
    const ours = [...unmatched].find(
      message =>
        fromSeller && withoutSpaces(body).includes(withoutSpaces(message.body)),
    );
    const seen = { contactRef: ref, sent: true, at };
    if (ours) {
      unmatched.delete(ours);
      await trx
        .updateTable('caseMessages')
        .set(seen)
        .where('id', '=', ours.id)
        .execute();
    } else {
      const author = fromSeller ? 'seller' : 'marketplace';
      await trx
        .insertInto('caseMessages')
        .values({ ...seen, caseId: file.id, kind: 'contact', author, body })
        .execute();
    }
  }
}

/** A case whose number nobody has entered is found by our reference in its subject. */
function isSameCase(file: CaseFile, entry: SupportCase): boolean {
  return file.externalCaseId
    ? entry.caseNumber === file.externalCaseId
    : entry.subject.includes(file.reference);
}

async function applyUpdate(
  claims: Claims,
  caseId: string,
  update: SupportCase,
  contacts: Contact[],
): Promise<void> {
  const { trx, sellerId, now } = claims;
  // The number can have been corrected while Amazon was being read.
  if (!isSameCase(await loadCaseFile(trx, sellerId, caseId), update)) {
    return;
  }
  await recordCaseNumber(claims, caseId, update.caseNumber);
  const file = await reviewedCase(claims, caseId);
  const news = contacts.filter(
    contact =>
      !file.messages.some(message => message.contactRef === contact.ref),
  );
  await storeContacts(claims, file, news);
  await trx
    .updateTable('cases')
    .set({
      amazonStatus: update.status,
      amazonUpdatedAt: update.updatedAt,
      updatedAt: now,
    })
    .where('id', '=', caseId)
    .execute();
  await reviewCases(claims, caseId);
  if (news.every(contact => contact.fromSeller)) {
    return;
  }

  await notify(trx, sellerId, {
    type: 'caseReply',
    at: now,
    caseId,
    word: words => [words.caseReply, file.loss.title, file.reference],
  });
  if ((await readAllowance(claims)).autoOpenApproved) {
    await answerWithFacts(claims, caseId);
  }
}

async function followedCases(
  { db, clock }: Context,
  sellerId: string,
): Promise<CaseFile[]> {
  const cases = await db
    .selectFrom('cases')
    .selectAll()
    .where('sellerId', '=', sellerId)
    .where(eb =>
      eb('state', 'in', OPEN_CASE_STATES).or(
        'updatedAt',
        '>',
        earlier(clock.now(), DISPUTE_WINDOW),
      ),
    )
    .execute();
  return toCaseFiles(db, cases);
}

async function syncCases(
  context: Context,
  sellerId: string,
  files: CaseFile[],
): Promise<void> {
  const amazon = await context.amazon.clientFor(sellerId);
  let unseen = files;
  for await (const page of fetchSupportCases(amazon)) {
    for (const file of unseen) {
      const entry = page.find(candidate => isSameCase(file, candidate));
      if (
        entry &&
        entry.updatedAt.getTime() !== file.amazonUpdatedAt?.getTime()
      ) {
        const contacts = await fetchContacts(amazon, entry.caseNumber);
        await withClaims(context, sellerId, claims =>
          applyUpdate(claims, file.id, entry, contacts),
        );
      }
    }
    // No case is older than its loss, so the list need not be read further back than that.
    unseen = unseen.filter(
      file =>
        !page.some(
          entry =>
            isSameCase(file, entry) ||
            marketDayOf(entry.updatedAt) < file.loss.occurredOn,
        ),
    );
    if (unseen.length === 0) {
      return;
    }
  }
}

/** Whether Amazon let us read. Without its Support role everything else keeps working. */
async function trySyncCases(
  context: Context,
  sellerId: string,
  files: CaseFile[],
): Promise<boolean> {
  try {
    await syncCases(context, sellerId, files);
    return true;
  } catch (error) {
    if (hasFault(error, 'forbidden')) {
      return false;
    }
    throw error;
  }
}

export const supportCasesRoutine: Routine = {
  name: 'supportCases',
  lane: 'slow',
  every: { minutes: 10 },
  async run(context, sellerId) {
    const files = await followedCases(context, sellerId);
    if (files.length === 0) {
      return;
    }
    const canReadCases = await trySyncCases(context, sellerId, files);
    await updateSeller(context.db, sellerId, { canReadCases });
    await withClaims(context, sellerId, reviewCases);
  },
};
