import type { Automation, AutomationChange } from '@margenfox/contract';
import { loadSeller } from '../account/seller.ts';
import { Refusal } from '../http/refusal.ts';
import type { Routine } from '../jobs/routine.ts';
import { withClaims, type Claims } from '../losses/claimsLock.ts';
import { expectClaimable, setLossState } from '../losses/decisions.ts';
import type { LossDetails } from '../losses/lossView.ts';
import { claimableLosses } from '../losses/queries.ts';
import { AUTO_OPENABLE, isCurrent, windowOn } from '../losses/windows.ts';
import { marketDayOf } from '../time.ts';
import { readAllowance, takeAllowance } from './allowance.ts';
import { createCase } from './create.ts';

/** On stale reports, drafts would pile up and then go out on one day, past its limit. */
async function reportsAreCurrent({
  trx,
  sellerId,
  now,
}: Claims): Promise<boolean> {
  return isCurrent((await loadSeller(trx, sellerId)).findingsCheckedAt, now);
}

async function openWithinLimit(
  claims: Claims,
  finding: LossDetails,
): Promise<void> {
  if (await takeAllowance(claims)) {
    await createCase(claims, finding);
  } else {
    await setLossState(claims, finding, 'approved');
  }
}

/** Opens the finding's case now or, past the daily limit, leaves it approved. A repeat changes nothing. */
export async function approveFinding(
  claims: Claims,
  finding: LossDetails,
): Promise<void> {
  if (!AUTO_OPENABLE.includes(finding.caseType)) {
    throw new Refusal('manualOnly');
  }
  if (finding.caseId) {
    return;
  }
  expectClaimable(finding, claims.now);
  // An early draft would go out on a later day, on top of that day's limit.
  if (windowOn(marketDayOf(claims.now), finding) === 'early') {
    throw new Refusal('windowClosed');
  }
  if (!(await reportsAreCurrent(claims))) {
    throw new Refusal('reportsStale');
  }
  await openWithinLimit(claims, finding);
}

/** The toggle is a standing approval: findings open, nearest deadline first, within the limit. */
async function autoOpen(claims: Claims): Promise<void> {
  const { trx, sellerId, now } = claims;
  const { autoOpenApproved } = await readAllowance(claims);
  if (!autoOpenApproved || !(await reportsAreCurrent(claims))) {
    return;
  }
  const findings = await claimableLosses(trx, sellerId, 'finding', now)
    .where('caseType', 'in', AUTO_OPENABLE)
    .orderBy('deadline')
    .orderBy('id')
    .execute();
  for (const finding of findings) {
    await openWithinLimit(claims, finding);
  }
}

export async function saveAutomation(
  claims: Claims,
  change: AutomationChange,
): Promise<Automation> {
  await claims.trx
    .updateTable('automation')
    .set(change)
    .where('sellerId', '=', claims.sellerId)
    .execute();
  await autoOpen(claims);
  return readAllowance(claims);
}

export const autoOpenRoutine: Routine = {
  name: 'autoOpen',
  lane: 'quick',
  every: { minutes: 15 },
  follows: ['lossCheck'],
  run: (context, sellerId) => withClaims(context, sellerId, autoOpen),
};
