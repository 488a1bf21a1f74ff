import { difference, sumBy } from 'es-toolkit';
import type { Seller } from '../account/seller.ts';
import { unitsPaidBy } from '../losses/payments.ts';
import {
  checkedAtOf,
  DISPUTE_WINDOW,
  isCurrent,
  REPORT_LAG,
  windowOn,
  type CheckTimes,
} from '../losses/windows.ts';
import { later, marketDayOf } from '../time.ts';
import {
  hasAnswered,
  unitAskedOf,
  unsentMessage,
  type CaseFile,
} from './caseFile.ts';
import { moneyOf, type CaseMoney } from './money.ts';
import { standingOf } from './standing.ts';
import { nextState } from './states.ts';

type ClaimFigures = Pick<
  CaseFile,
  'units' | 'unitCost' | 'unitPayout' | 'earlierPayments'
>;
export type Assessment = ClaimFigures &
  Pick<
    CaseFile,
    'state' | 'standing' | 'reimbursed' | 'unitsInKind' | 'tooLow' | 'shortfall'
  >;

/** Units follow the loss until the claim is filed. */
function claimedUnitsOf(
  file: CaseFile,
): Pick<CaseFile, 'units' | 'earlierPayments'> {
  const { loss, externalCaseId, units, earlierPayments } = file;
  if (externalCaseId === null) {
    return loss.owedUnits === 0
      ? { units, earlierPayments }
      : {
          units: loss.owedUnits,
          earlierPayments: loss.payments.map(payment => payment.ref),
        };
  }

  // What was paid under the case's number before we knew it was claimed too.
  const paidInCase = loss.payments.filter(
    payment =>
      payment.caseNumber === externalCaseId &&
      earlierPayments.includes(payment.ref),
  );
  return {
    units: units + sumBy(paidInCase, unitsPaidBy),
    earlierPayments: difference(
      earlierPayments,
      paidInCase.map(payment => payment.ref),
    ),
  };
}

/** Prices are fixed at the hand-over, or as soon after as they are known. */
function claimFiguresOf(file: CaseFile): ClaimFigures {
  const fixed = file.handedOverAt ? file : undefined;
  return {
    ...claimedUnitsOf(file),
    unitCost: fixed?.unitCost ?? file.loss.unitCost,
    unitPayout: fixed?.unitPayout ?? file.loss.unitPayout,
  };
}

export function moneyOfCase(
  file: CaseFile,
  now: Date,
): CaseMoney & { canDispute: boolean } {
  const { loss, externalCaseId } = file;
  const payments = loss.payments.filter(
    payment =>
      externalCaseId !== null && !file.earlierPayments.includes(payment.ref),
  );
  const claim = {
    ...file,
    unitAsked: unitAskedOf(file),
    owedUnits: loss.owedUnits,
  };
  return {
    ...moneyOf(claim, payments),
    canDispute: payments.some(
      payment => now <= later(new Date(payment.at), DISPUTE_WINDOW),
    ),
  };
}

/** Where a case stands, from the recorded facts alone. */
export function assess(
  stored: CaseFile,
  seller: CheckTimes & Pick<Seller, 'canReadCases'>,
  { now, hasDesk }: { now: Date; hasDesk: boolean },
): Assessment {
  const figures = claimFiguresOf(stored);
  const file = { ...stored, ...figures };
  const { loss, externalCaseId, amazonStatus } = file;
  const isFiled = externalCaseId !== null;
  const unsent = unsentMessage(file);

  const { isPaid, shortfall, canDispute, ...money } = moneyOfCase(file, now);
  const followUpIsOpen =
    file.followedUpAmount !== null &&
    file.followedUpAmount === money.reimbursed;

  const checkedAt = checkedAtOf(seller, loss.kind);
  const standing = standingOf({
    isFiled,
    isPaid,
    hasDesk,
    amazonStatus,
    followUpIsOpen,
    isShort: shortfall !== null,
    closedBySeller: file.closedBySeller,
    owedUnits: loss.owedUnits,
    window: windowOn(marketDayOf(now), loss),
    canReadCases: seller.canReadCases,
    unsentKind: unsent?.kind ?? null,
    reportsAreCurrent: isCurrent(checkedAt, now),
    reportsHaveCaughtUp:
      checkedAt !== null &&
      checkedAt >= later(file.amazonUpdatedAt ?? now, REPORT_LAG),
  });
  const progress = {
    isFiled,
    amazonAsks: amazonStatus === 'withSeller',
    hasAnswered: hasAnswered(file),
  };
  const canFollowUp = canDispute && !followUpIsOpen && !unsent;

  return {
    ...figures,
    ...money,
    standing,
    state: nextState(file.state, standing, progress),
    shortfall: canFollowUp ? shortfall : null,
  };
}
