import type { ClaimWindow, Standing } from '@margenfox/contract';
import type { SupportStatus } from '../amazon/support.ts';
import type { Message } from './caseFile.ts';

export interface Situation {
  isFiled: boolean;
  closedBySeller: boolean;
  hasDesk: boolean;
  owedUnits: number;
  window: ClaimWindow;
  reportsAreCurrent: boolean;
  /** Null until Amazon's list has shown the case. */
  amazonStatus: SupportStatus | null;
  canReadCases: boolean;
  unsentKind: Message['kind'] | null;
  isPaid: boolean;
  isShort: boolean;
  /** A follow-up was made, and no money has come since. */
  followUpIsOpen: boolean;
  /** A payment made with Amazon's last step would be in the reports by now. */
  reportsHaveCaughtUp: boolean;
}

function standingOfDraft({
  owedUnits,
  window,
  reportsAreCurrent,
  hasDesk,
}: Situation): Standing {
  if (owedUnits === 0) {
    return 'nothingOwed';
  }
  if (window !== 'open') {
    return window === 'early' ? 'waitsForWindow' : 'expired';
  }
  if (!reportsAreCurrent) {
    return 'waitsForReports';
  }
  return hasDesk ? 'waitsForDesk' : 'sellerToFile';
}

/** "Resolved" says nothing about money: only the reimbursements report does. */
function standingOfResolved({
  isPaid,
  owedUnits,
  reportsHaveCaughtUp,
}: Situation): Standing {
  if (isPaid) {
    return 'paid';
  }
  if (!reportsHaveCaughtUp) {
    return 'resolvedUnpaid';
  }
  return owedUnits === 0 ? 'nothingOwed' : 'refused';
}

function standingOfFiled(situation: Situation): Standing {
  const { amazonStatus, isPaid, isShort, unsentKind } = situation;
  const isSettled = isPaid && !isShort;
  if (isSettled) {
    return 'paid';
  }
  // A follow-up asks for money, which stale reports may not show as paid.
  if (unsentKind === 'followUp' && !situation.reportsAreCurrent) {
    return 'waitsForReports';
  }
  if (unsentKind) {
    return situation.hasDesk ? 'waitsForDesk' : 'sellerToSend';
  }
  if (amazonStatus === 'resolved') {
    return standingOfResolved(situation);
  }
  if (amazonStatus === 'withSeller') {
    return 'sellerToAnswer';
  }
  if (isPaid && !situation.followUpIsOpen) {
    return 'paid';
  }
  return situation.canReadCases && amazonStatus !== 'elsewhere'
    ? 'waitsForAmazon'
    : 'followInSellerCentral';
}

export function standingOf(situation: Situation): Standing {
  if (situation.closedBySeller) {
    return situation.isPaid ? 'paid' : 'closedBySeller';
  }
  return situation.isFiled
    ? standingOfFiled(situation)
    : standingOfDraft(situation);
}
