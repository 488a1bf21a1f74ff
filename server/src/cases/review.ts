import { isEqual } from 'es-toolkit';
import { loadSeller, type Seller } from '../account/seller.ts';
import type { Claims } from '../losses/claimsLock.ts';
import { amountFor } from '../losses/lossView.ts';
import { notify } from '../notifications/notify.ts';
import { assess, moneyOfCase } from './assess.ts';
import {
  loadCaseFile,
  loadCaseFiles,
  unsentMessage,
  type CaseFile,
} from './caseFile.ts';
import { claimText, followUpText } from './letters/letters.ts';

async function announceTooLow(
  { trx, sellerId, now }: Claims,
  file: CaseFile,
): Promise<void> {
  const claimed = amountFor(file.units - file.unitsInKind, file.unitCost);
  const { reimbursed } = file;
  if (claimed && reimbursed) {
    await notify(trx, sellerId, {
      type: 'tooLow',
      at: now,
      caseId: file.id,
      word: words => [
        words.tooLow,
        words.insteadOf(words.euros(reimbursed), words.euros(claimed)),
        file.loss.title,
      ],
    });
  }
}

/** An unsent claim always states what is owed now. */
async function rewriteClaim({ trx }: Claims, file: CaseFile): Promise<void> {
  const message = unsentMessage(file);
  if (message?.kind === 'claim' && message.body !== claimText(file)) {
    await trx
      .updateTable('caseMessages')
      .set({ body: claimText(file) })
      .where('id', '=', message.id)
      .execute();
  }
}

/** An unsent follow-up goes once its figures no longer hold, or it is too late to dispute them. */
async function withdrawOutdatedFollowUp(
  { trx, now }: Claims,
  file: CaseFile,
): Promise<CaseFile> {
  const message = unsentMessage(file);
  if (message?.kind !== 'followUp') {
    return file;
  }
  const money = moneyOfCase(file, now);
  if (
    money.canDispute &&
    message.body === followUpText({ ...file, ...money })
  ) {
    return file;
  }
  await trx.deleteFrom('caseMessages').where('id', '=', message.id).execute();
  await trx
    .updateTable('cases')
    .set({ followedUpAmount: null })
    .where('id', '=', file.id)
    .execute();
  return loadCaseFile(trx, file.sellerId, file.id);
}

async function review(
  claims: Claims,
  seller: Seller,
  stored: CaseFile,
): Promise<void> {
  const { trx, now } = claims;
  const before = await withdrawOutdatedFollowUp(claims, stored);
  const assessment = assess(before, seller, claims);
  const after = { ...before, ...assessment };
  await rewriteClaim(claims, after);
  if (isEqual(before, after)) {
    return;
  }

  const updatedAt = after.standing === before.standing ? undefined : now;
  await trx
    .updateTable('cases')
    .set({ ...assessment, updatedAt })
    .where('id', '=', before.id)
    .execute();
  if (after.tooLow && !before.tooLow) {
    await announceTooLow(claims, after);
  }
  // The desk may have been told to leave it meanwhile, so it gets the filing again.
  if (after.standing === 'waitsForDesk' && before.standing !== 'waitsForDesk') {
    await trx
      .updateTable('caseMessages')
      .set({ handedOver: false })
      .where('caseId', '=', before.id)
      .where('sent', '=', false)
      .execute();
  }
}

/** Brings the amounts and state of all of a seller's cases, or of one, in line with the facts. */
export async function reviewCases(
  claims: Claims,
  caseId?: string,
): Promise<void> {
  const seller = await loadSeller(claims.trx, claims.sellerId);
  for (const file of await loadCaseFiles(claims.trx, claims.sellerId, caseId)) {
    await review(claims, seller, file);
  }
}

/** The case as it stands this moment. */
export async function reviewedCase(
  claims: Claims,
  caseId: string,
): Promise<CaseFile> {
  await reviewCases(claims, caseId);
  return loadCaseFile(claims.trx, claims.sellerId, caseId);
}
