import { randomBytes } from 'node:crypto';
import { Refusal } from '../http/refusal.ts';
import { requestRoutines } from '../jobs/schedule.ts';
import type { Claims } from '../losses/claimsLock.ts';
import {
  expectClaimable,
  expectNoCase,
  setLossState,
} from '../losses/decisions.ts';
import type { LossDetails } from '../losses/lossView.ts';
import { recordCaseNumber } from './filing.ts';
import { claimText } from './letters/letters.ts';
import { reviewedCase } from './review.ts';

async function insertCase(claims: Claims, loss: LossDetails): Promise<string> {
  const { trx, sellerId, now } = claims;
  await setLossState(claims, loss, 'caseOpened');
  const { id } = await trx
    .insertInto('cases')
    .values({
      sellerId,
      lossId: loss.id,
      reference: `MF-${randomBytes(4).toString('hex').toUpperCase()}`,
      standing: 'waitsForWindow',
      units: loss.owedUnits,
      earlierPayments: loss.payments.map(payment => payment.ref),
      createdAt: now,
      updatedAt: now,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/** Makes the loss's one case, with its claim written out, and returns its id. */
export async function createCase(
  claims: Claims,
  loss: LossDetails,
): Promise<string> {
  const { trx, sellerId, now } = claims;
  expectClaimable(loss, now);
  const caseId = await insertCase(claims, loss);
  const body = claimText(await reviewedCase(claims, caseId));
  await trx
    .insertInto('caseMessages')
    .values({ caseId, kind: 'claim', author: 'service', body, at: now })
    .execute();
  await requestRoutines(trx, sellerId, ['handOvers']);
  return caseId;
}

/** Starts following a case that the seller has filed without us, and returns its id. */
export async function recordFiledCase(
  claims: Claims,
  loss: LossDetails,
  caseNumber: string,
): Promise<string> {
  expectNoCase(loss);
  if (loss.owedUnits === 0) {
    throw new Refusal('nothingOwed');
  }
  const caseId = await insertCase(claims, loss);
  await recordCaseNumber(claims, caseId, caseNumber);
  return caseId;
}
