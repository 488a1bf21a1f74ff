import type { CaseState, Standing } from '@margenfox/contract';

/**
 * The allowed changes of state. No end is final, since Amazon can reopen a
 * case, pay late or reverse a payment; but a filed case is never a draft
 * again, and a draft cannot be asked about, answered or rejected.
 */
const NEXT_STATES: Record<CaseState, CaseState[]> = {
  draft: ['opened', 'reimbursed', 'closed'],
  opened: ['awaitingReply', 'answered', 'reimbursed', 'rejected', 'closed'],
  awaitingReply: ['opened', 'answered', 'reimbursed', 'rejected', 'closed'],
  answered: ['opened', 'awaitingReply', 'reimbursed', 'rejected', 'closed'],
  reimbursed: ['opened', 'awaitingReply', 'answered', 'rejected', 'closed'],
  rejected: ['opened', 'awaitingReply', 'answered', 'reimbursed', 'closed'],
  closed: [
    'draft',
    'opened',
    'awaitingReply',
    'answered',
    'reimbursed',
    'rejected',
  ],
};

const ENDINGS: Partial<Record<Standing, CaseState>> = {
  paid: 'reimbursed',
  refused: 'rejected',
  resolvedUnpaid: 'closed',
  nothingOwed: 'closed',
  expired: 'closed',
  closedBySeller: 'closed',
};

interface Progress {
  isFiled: boolean;
  amazonAsks: boolean;
  hasAnswered: boolean;
}

function stateWhileOpen({
  isFiled,
  amazonAsks,
  hasAnswered,
}: Progress): CaseState {
  if (!isFiled) {
    return 'draft';
  }
  if (amazonAsks) {
    return 'awaitingReply';
  }
  return hasAnswered ? 'answered' : 'opened';
}

export function nextState(
  current: CaseState,
  standing: Standing,
  progress: Progress,
): CaseState {
  const next = ENDINGS[standing] ?? stateWhileOpen(progress);
  if (next !== current && !NEXT_STATES[current].includes(next)) {
    throw new Error(`A case cannot go from ${current} to ${next}`);
  }
  return next;
}
