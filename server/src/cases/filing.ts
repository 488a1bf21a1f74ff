import type { Filing, RefusalCode, Standing } from '@margenfox/contract';
import { sellerCentralUrl } from '../amazon/marketplaces.ts';
import { Refusal } from '../http/refusal.ts';
import { requestRoutines } from '../jobs/schedule.ts';
import type { Claims } from '../losses/claimsLock.ts';
import { unsentMessage, type CaseFile } from './caseFile.ts';
import { subjectOf } from './letters/letters.ts';
import { reviewCases, reviewedCase } from './review.ts';

const NOT_TO_FILE: Partial<Record<Standing, RefusalCode>> = {
  nothingOwed: 'nothingOwed',
  expired: 'windowClosed',
  waitsForWindow: 'windowClosed',
  waitsForReports: 'reportsStale',
};

/** From the first hand-over on, the claim's prices no longer follow the purchases. */
export async function fixPrices(
  { trx, now }: Claims,
  file: CaseFile,
): Promise<void> {
  await trx
    .updateTable('cases')
    .set({ handedOverAt: file.handedOverAt ?? now })
    .where('id', '=', file.id)
    .execute();
}

/** Checks the case once more and gives the seller what to paste into Seller Central. */
export async function handToSeller(
  claims: Claims,
  caseId: string,
): Promise<Filing> {
  const file = await reviewedCase(claims, caseId);
  const message = unsentMessage(file);
  if (!message || !['sellerToFile', 'sellerToSend'].includes(file.standing)) {
    throw new Refusal(NOT_TO_FILE[file.standing] ?? 'notPossibleNow');
  }
  await fixPrices(claims, file);
  return {
    text:
      message.kind === 'claim'
        ? `${subjectOf(file)}\n\n${message.body}`
        : message.body,
    url: sellerCentralUrl(file.loss.market, file.externalCaseId),
  };
}

async function markMessageSent(
  { trx, now }: Claims,
  caseId: string,
): Promise<void> {
  await trx
    .updateTable('caseMessages')
    .set({ sent: true, at: now })
    .where('caseId', '=', caseId)
    .where('sent', '=', false)
    .execute();
}

/** What was read under a mistyped number, and any answer to it, belongs to another case. */
async function dropForeignMessages(
  { trx }: Claims,
  caseId: string,
): Promise<void> {
  await trx
    .deleteFrom('caseMessages')
    .where('caseId', '=', caseId)
    .where(eb =>
      eb.or([
        eb('kind', '=', 'contact'),
        eb('kind', 'in', ['answer', 'facts']).and('sent', '=', false),
      ]),
    )
    .execute();
}

/** Amazon has given the case this number. A different one corrects a mistyped number. */
export async function recordCaseNumber(
  claims: Claims,
  caseId: string,
  externalCaseId: string,
): Promise<void> {
  const { trx, sellerId } = claims;
  const file = await reviewedCase(claims, caseId);
  if (file.externalCaseId === externalCaseId) {
    return;
  }

  await fixPrices(claims, file);
  await trx
    .updateTable('cases')
    .set({
      externalCaseId,
      closedBySeller: false,
      amazonStatus: null,
      amazonUpdatedAt: null,
    })
    .where('id', '=', caseId)
    .execute();
  if (file.externalCaseId) {
    await dropForeignMessages(claims, caseId);
  } else {
    await markMessageSent(claims, caseId);
  }
  await reviewCases(claims, caseId);
  await requestRoutines(trx, sellerId, ['supportCases', 'lossCheck']);
}

/** The answer or follow-up of a filed case has been put into Seller Central. */
export async function recordSent(
  claims: Claims,
  caseId: string,
): Promise<void> {
  const { trx, sellerId } = claims;
  const file = await reviewedCase(claims, caseId);
  if (!file.externalCaseId) {
    throw new Refusal('notPossibleNow');
  }
  if (!unsentMessage(file)) {
    return;
  }
  await markMessageSent(claims, caseId);
  await trx
    .updateTable('cases')
    .set({ amazonStatus: 'withAmazon' })
    .where('id', '=', caseId)
    .execute();
  await reviewCases(claims, caseId);
  await requestRoutines(trx, sellerId, ['supportCases']);
}
