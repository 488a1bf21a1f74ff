import { loadSeller } from '../account/seller.ts';
import type { Context } from '../context.ts';
import type { Routine } from '../jobs/routine.ts';
import { withClaims, type Claims } from '../losses/claimsLock.ts';
import { signToken } from '../signedTokens.ts';
import { startTodaysCount } from './allowance.ts';
import { unsentMessage } from './caseFile.ts';
import type { CaseDesk } from './desk.ts';
import { fixPrices } from './filing.ts';
import { subjectOf } from './letters/letters.ts';
import { reviewCases, reviewedCase } from './review.ts';

async function dueCaseIds(claims: Claims): Promise<string[]> {
  await reviewCases(claims);
  await startTodaysCount(claims);
  const due = await claims.trx
    .selectFrom('cases')
    .innerJoin('caseMessages', 'caseId', 'cases.id')
    .select('cases.id')
    .where(eb =>
      eb.and({
        sellerId: claims.sellerId,
        standing: 'waitsForDesk',
        sent: false,
        handedOver: false,
      }),
    )
    .orderBy('position')
    .execute();
  return due.map(row => row.id);
}

/**
 * A message counts as handed over only once the desk has it. After a crash in
 * between, the desk gets the same filing again, and its page says if it is done.
 */
async function handOver(
  context: Context,
  desk: CaseDesk,
  sellerId: string,
  caseId: string,
): Promise<void> {
  const file = await withClaims(context, sellerId, async claims => {
    const current = await reviewedCase(claims, caseId);
    if (current.standing === 'waitsForDesk') {
      await fixPrices(claims, current);
    }
    return current;
  });
  const message = unsentMessage(file);
  if (file.standing !== 'waitsForDesk' || !message) {
    return;
  }

  const { amazonSellerId } = await loadSeller(context.db, sellerId);
  await desk.handOver({
    id: `${message.id}.${file.updatedAt.getTime()}`,
    amazonSellerId,
    caseNumber: file.externalCaseId,
    subject: subjectOf(file),
    body: message.body,
    pageUrl: `${context.publicUrl}/desk?token=${await signToken(context, 'caseDesk', message.id)}`,
  });
  await context.db
    .updateTable('caseMessages')
    .set({ handedOver: true })
    .where('id', '=', message.id)
    .execute();
}

/** Moves cases along as time passes, and hands the desk what has fallen due. */
export const handOversRoutine: Routine = {
  name: 'handOvers',
  lane: 'quick',
  every: { minutes: 15 },
  follows: ['lossCheck'],
  async run(context, sellerId) {
    const caseIds = await withClaims(context, sellerId, dueCaseIds);
    const { caseDesk } = context;
    if (!caseDesk) {
      return;
    }
    for (const caseId of caseIds) {
      await handOver(context, caseDesk, sellerId, caseId);
    }
  },
};
