import { OPEN_CASE_STATES } from '@margenfox/contract';
import { Refusal } from '../http/refusal.ts';
import { requestRoutines } from '../jobs/schedule.ts';
import type { Claims } from '../losses/claimsLock.ts';
import { purchasesBehindCost } from '../purchases/queries.ts';
import { hasAnswered, type Message } from './caseFile.ts';
import { factsText, followUpText } from './letters/letters.ts';
import { reviewCases, reviewedCase } from './review.ts';

/** It goes to Amazon the way that the claim went. */
async function prepare(
  claims: Claims,
  message: Pick<Message, 'caseId' | 'kind' | 'author' | 'body'>,
): Promise<void> {
  const { trx, sellerId, now } = claims;
  await trx
    .insertInto('caseMessages')
    .values({ ...message, at: now })
    .execute();
  await reviewCases(claims, message.caseId);
  await requestRoutines(trx, sellerId, ['handOvers']);
}

export async function answerAsSeller(
  claims: Claims,
  caseId: string,
  body: string,
): Promise<void> {
  const file = await reviewedCase(claims, caseId);
  const isRepeat =
    file.messages.at(-1)?.kind === 'answer' &&
    file.messages.at(-1)?.body === body;
  if (isRepeat) {
    return;
  }
  if (file.standing !== 'sellerToAnswer') {
    throw new Refusal('notPossibleNow');
  }
  await prepare(claims, { caseId, kind: 'answer', author: 'seller', body });
}

/** Answers Amazon's first question with the recorded facts. Later ones wait for the seller. */
export async function answerWithFacts(
  claims: Claims,
  caseId: string,
): Promise<void> {
  const file = await reviewedCase(claims, caseId);
  const isFirst =
    !hasAnswered(file) && file.messages.every(({ kind }) => kind !== 'facts');
  const hasComeBack = file.loss.owedUnits === 0 && file.shortfall === null;
  if (file.standing !== 'sellerToAnswer' || !isFirst || hasComeBack) {
    return;
  }
  const purchases = await purchasesBehindCost(
    claims.trx,
    claims.sellerId,
    file.loss.asin,
    file.loss.costedOn,
  );
  await prepare(claims, {
    caseId,
    kind: 'facts',
    author: 'service',
    body: factsText(file, purchases),
  });
}

export async function followUp(claims: Claims, caseId: string): Promise<void> {
  const file = await reviewedCase(claims, caseId);
  const body = followUpText(file);
  if (!body) {
    throw new Refusal('notPossibleNow');
  }
  await claims.trx
    .updateTable('cases')
    .set({ followedUpAmount: file.reimbursed, closedBySeller: false })
    .where('id', '=', caseId)
    .execute();
  await prepare(claims, { caseId, kind: 'followUp', author: 'service', body });
}

/** Stops following a case. A draft is then not sent; a payment that still comes is still counted. */
export async function closeCase(claims: Claims, caseId: string): Promise<void> {
  const file = await reviewedCase(claims, caseId);
  if (OPEN_CASE_STATES.includes(file.state)) {
    await claims.trx
      .updateTable('cases')
      .set({ closedBySeller: true })
      .where('id', '=', caseId)
      .execute();
    await reviewCases(claims, caseId);
  }
}
