import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sortBy, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import {
  entry,
  march,
  reimbursement,
  settlements,
} from '../../../dev/testing/claims/records.ts';
import type { LedgerEntry } from '../amazon/reports/ledger.ts';
import type { Reimbursement } from '../amazon/reports/reimbursements.ts';
import { findFindings } from './findings.ts';

const FNSKUS = ['X001', 'X002'];
const RUNS = { seed: 20260301, numRuns: 400 };

/** What really became of some units. The reports are written from it. */
const storyArbitrary = fc.record({
  fnsku: fc.constantFrom(...FNSKUS),
  day: fc.integer({ min: 1, max: 12 }),
  daysToSettle: fc.integer({ min: 0, max: 8 }),
  units: fc.integer({ min: 1, max: 4 }),
  isDamage: fc.boolean(),
  namesReason: fc.boolean(),
  fate: fc.constantFrom(
    'unpaid',
    'found',
    'paid',
    'toppedUp',
    'inKind',
    'credited',
    'reversed',
  ),
});
type Story =
  typeof storyArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function isDamaged({ isDamage, fate }: Story): boolean {
  return isDamage && fate !== 'found';
}

function unpaidUnits({ fate, units }: Story): number {
  return fate === 'unpaid' || fate === 'reversed' ? units : 0;
}

function ledgerOf(story: Story): LedgerEntry[] {
  const { fnsku, units, day, daysToSettle, fate } = story;
  const entries = [
    entry(isDamaged(story) ? 'damagedInWarehouse' : 'lostInWarehouse', day, {
      fnsku,
      units,
    }),
  ];
  if (['found', 'inKind', 'credited'].includes(fate)) {
    entries.push(
      entry(fate === 'found' ? 'found' : 'credited', day + daysToSettle, {
        fnsku,
        units,
      }),
    );
  }
  return entries;
}

function paymentsOf(story: Story, index: number): Reimbursement[] {
  const { fnsku, units, day, daysToSettle, namesReason } = story;
  const reason = isDamaged(story) ? 'damaged' : 'lost';
  const paid = reimbursement({
    fnsku,
    ref: `paid ${index}`,
    at: march(day + daysToSettle),
    reason: namesReason ? reason : 'other',
    cashUnits: units,
  });
  const correction = {
    ...paid,
    ref: `correction ${index}`,
    originalRef: paid.ref,
  };
  return {
    unpaid: [],
    found: [],
    credited: [],
    paid: [paid],
    toppedUp: [paid, correction],
    inKind: [{ ...paid, euros: '0.00', cashUnits: 0, unitsInKind: units }],
    reversed: [paid, { ...correction, euros: '-10.00', cashUnits: -units }],
  }[story.fate];
}

test('in any ledger we claim the units that went missing and stayed unpaid, and no more', () => {
  fc.assert(
    fc.property(fc.array(storyArbitrary, { maxLength: 12 }), stories => {
      const findings = findFindings(
        {
          ledger: sortBy(stories.flatMap(ledgerOf), ['at']),
          inbound: [],
          arrivals: [],
          homeMarket: 'DE',
        },
        settlements(sortBy(stories.flatMap(paymentsOf), ['at'])),
      );
      for (const fnsku of FNSKUS) {
        const claimed = sumBy(
          findings.filter(finding => finding.fnsku === fnsku),
          finding => finding.owedUnits,
        );
        const unpaid = sumBy(
          stories.filter(story => story.fnsku === fnsku),
          unpaidUnits,
        );
        assert.equal(claimed, unpaid);
      }
    }),
    RUNS,
  );
});
