import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  CASE_NUMBER,
  draft,
  loss,
  message,
  NOW,
  payment,
} from '../../../dev/testing/claims/caseFiles.ts';
import type { SupportStatus } from '../amazon/support.ts';
import { earlier, later } from '../time.ts';
import { assess } from './assess.ts';
import { unsentMessage, type CaseFile, type Message } from './caseFile.ts';
import { nextState } from './states.ts';

type Happening = (file: CaseFile) => Partial<CaseFile>;

function onceFiled(happening: Happening): Happening {
  return file => (file.externalCaseId ? happening(file) : {});
}

function allSent({ messages }: CaseFile): Message[] {
  return messages.map(unsent => ({ ...unsent, sent: true }));
}

function amazonWrites(amazonStatus: SupportStatus): Happening {
  const reply = message({ kind: 'contact', author: 'marketplace', sent: true });
  return onceFiled(({ messages }) => ({
    amazonStatus,
    amazonUpdatedAt: NOW,
    messages: [...messages, reply],
  }));
}

function prepare(kind: Message['kind']): Happening {
  return onceFiled(file =>
    unsentMessage(file)
      ? {}
      : { messages: [...file.messages, message({ kind })] },
  );
}

const HAPPENINGS: Record<string, Happening> = {
  numberEnteredOrCorrected: file => ({
    externalCaseId: CASE_NUMBER,
    closedBySeller: false,
    amazonStatus: null,
    messages: allSent(file).filter(({ kind }) => kind !== 'contact'),
  }),
  asked: amazonWrites('withSeller'),
  acknowledged: amazonWrites('withAmazon'),
  resolved: amazonWrites('resolved'),
  transferred: amazonWrites('elsewhere'),
  answered: prepare('answer'),
  followedUp: prepare('followUp'),
  sent: onceFiled(file => ({
    amazonStatus: 'withAmazon',
    messages: allSent(file),
  })),
  closed: () => ({ closedBySeller: true }),
  cameBack: () => ({ loss: loss({ owedUnits: 0 }) }),
  paid: () => ({ loss: loss({ owedUnits: 0, payments: [payment()] }) }),
  underpaid: () => ({
    loss: loss({ owedUnits: 0, payments: [payment({ euros: '5.00' })] }),
  }),
  reversed: () => ({ loss: loss() }),
};

const stepArbitrary = fc.record({
  happening: fc.constantFrom(...Object.keys(HAPPENINGS)),
  daysLater: fc.constantFrom(0, 1, 15),
  reportAge: fc.constantFrom(0, 3),
  hasDesk: fc.boolean(),
  canReadCases: fc.boolean(),
});

test('every history stays within the table, and leaves draft or closed only with a number', () => {
  const reached = new Set<string>();
  fc.assert(
    fc.property(
      fc.array(stepArbitrary, { maxLength: 30, size: 'max' }),
      steps => {
        let file = draft();
        let now = earlier(NOW, { days: 20 });
        for (const {
          happening,
          daysLater,
          reportAge,
          hasDesk,
          canReadCases,
        } of steps) {
          now = later(now, { days: daysLater });
          const seller = {
            canReadCases,
            returnsCheckedAt: earlier(now, { days: reportAge }),
            findingsCheckedAt: null,
          };
          file = { ...file, ...HAPPENINGS[happening]?.(file) };
          file = { ...file, ...assess(file, seller, { now, hasDesk }) };
          reached.add(file.state);
          assert.ok(
            file.externalCaseId ?? ['draft', 'closed'].includes(file.state),
          );
        }
      },
    ),
    { seed: 20260507, numRuns: 600 },
  );
  assert.equal(reached.size, 7);
});

test('a filed case cannot become a draft again', () => {
  const progress = { isFiled: false, amazonAsks: false, hasAnswered: false };
  assert.throws(
    () => nextState('opened', 'waitsForDesk', progress),
    /from opened to draft/,
  );
});
