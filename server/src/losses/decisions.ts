import type { FindingState } from '@margenfox/contract';
import { Refusal } from '../http/refusal.ts';
import { marketDayOf } from '../time.ts';
import type { Claims } from './claimsLock.ts';
import type { LossDetails } from './lossView.ts';
import { windowOn } from './windows.ts';

export function expectNoCase({ caseId }: LossDetails): void {
  if (caseId) {
    throw new Refusal('caseExists', { caseId });
  }
}

/** An early loss passes: its case waits as a draft until the window opens. */
export function expectClaimable(loss: LossDetails, now: Date): void {
  expectNoCase(loss);
  if (loss.owedUnits === 0) {
    throw new Refusal('nothingOwed');
  }
  if (windowOn(marketDayOf(now), loss) === 'closed') {
    throw new Refusal('windowClosed');
  }
}

export async function setLossState(
  { trx }: Claims,
  loss: LossDetails,
  state: FindingState,
): Promise<void> {
  expectNoCase(loss);
  await trx
    .updateTable('losses')
    .set({ state })
    .where('id', '=', loss.id)
    .execute();
}
