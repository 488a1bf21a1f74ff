import type { Seller } from '../account/seller.ts';
import {
  checkedAtOf,
  DISPUTE_WINDOW,
  isCurrent,
  REPORT_LAG,
  windowOn,
} from '../losses/windows.ts';
import { later, marketDayOf } from '../time.ts';
import {
  hasAnswered,
  unitAskedOf,
  unsentMessage,
  type CaseFile,
} from './caseFile.ts';
import { moneyOf } from './money.ts';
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

/** Units follow the loss until the claim is filed. Prices are fixed at the hand-over, or as soon after as they are known. */
function claimFiguresOf(file: CaseFile): ClaimFigures {
  const { loss } = file;
  const fixed = file.handedOverAt ? file : undefined;
  const unitsAreFixed = file.externalCaseId !== null || loss.owedUnits === 0;
  return {
    units: unitsAreFixed ? file.units : loss.owedUnits,
    earlierPayments: unitsAreFixed
      ? file.earlierPayments
      : loss.payments.map(payment => payment.ref),
    unitCost: fixed?.unitCost ?? loss.unitCost,
    unitPayout: fixed?.unitPayout ?? loss.unitPayout,
  };
}

/** Where a case stands, from the recorded facts alone. */
export function assess(
  stored: CaseFile,
  seller: Seller,
  { now, hasDesk }: { now: Date; hasDesk: boolean },
): Assessment {
  const figures = claimFiguresOf(stored);
  const file = { ...stored, ...figures };
  const { loss, externalCaseId, amazonStatus } = file;
  const isFiled = externalCaseId !== null;

  const payments = loss.payments.filter(
    payment =>
      isFiled &&
      (payment.caseNumber === externalCaseId ||
        !file.earlierPayments.includes(payment.ref)),
  );
  const { isPaid, shortfall, ...money } = moneyOf(
    { ...figures, unitAsked: unitAskedOf(file), owedUnits: loss.owedUnits },
    payments,
  );
  const followUpIsOpen =
    file.followedUpAmount !== null &&
    file.followedUpAmount === money.reimbursed;
  const canDispute = payments.some(
    payment => now <= later(new Date(payment.at), DISPUTE_WINDOW),
  );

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
    hasUnsentMessage: unsentMessage(file) !== undefined,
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
  const canFollowUp = canDispute && !followUpIsOpen && !unsentMessage(file);

  return {
    ...figures,
    ...money,
    standing,
    state: nextState(file.state, standing, progress),
    shortfall: canFollowUp ? shortfall : null,
  };
}
