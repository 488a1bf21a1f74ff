import type { CaseType, ClaimWindow } from '@margenfox/contract';
import type { Seller } from '../account/seller.ts';
import type { LossKind } from '../db/tables/claims.ts';
import { addDays, earlier } from '../time.ts';

/**
 * The first and the last day for a claim, counted from the refund or the loss.
 * Amazon's window for returns opens on day 45, but its reports lag up to five
 * days. For the other types Amazon gets 14 days to pay unasked.
 */
const WINDOWS: Record<CaseType, [first: number, last: number]> = {
  notReturned: [50, 105],
  returnedDamaged: [50, 105],
  lostInWarehouse: [14, 60],
  damagedInWarehouse: [14, 60],
  damagedUnsellable: [14, 60],
  inboundShortage: [14, 180],
};

/** How long after a payment its amount can be disputed. */
export const DISPUTE_WINDOW = { days: 60 };

/** How long a payment can take to show in the reimbursements report. */
export const REPORT_LAG = { days: 5 };

const REPORTS_CURRENT_FOR = { days: 1 };

export const AUTO_OPENABLE: CaseType[] = [
  'lostInWarehouse',
  'damagedInWarehouse',
];

export interface ClaimDays {
  claimableFrom: string;
  deadline: string;
}

export function claimDaysOf(caseType: CaseType, occurredOn: string): ClaimDays {
  const [first, last] = WINDOWS[caseType];
  return {
    claimableFrom: addDays(occurredOn, first),
    deadline: addDays(occurredOn, last),
  };
}

export function windowOn(
  today: string,
  { claimableFrom, deadline }: ClaimDays,
): ClaimWindow {
  if (today < claimableFrom) {
    return 'early';
  }
  return today > deadline ? 'closed' : 'open';
}

export type CheckTimes = Pick<Seller, 'returnsCheckedAt' | 'findingsCheckedAt'>;

export function checkedAtOf(seller: CheckTimes, kind: LossKind): Date | null {
  return kind === 'return' ? seller.returnsCheckedAt : seller.findingsCheckedAt;
}

/** Nothing is handed over on reports that were read more than a day ago. */
export function isCurrent(checkedAt: Date | null, now: Date): boolean {
  return checkedAt !== null && checkedAt >= earlier(now, REPORTS_CURRENT_FOR);
}
