import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { Market } from '@margenfox/contract';
import {
  draft,
  filed,
  loss,
} from '../../../../dev/testing/claims/caseFiles.ts';
import { claimText, factsText, followUpText, subjectOf } from './letters.ts';

const CLAIMS: [Market, subject: string, ...phrases: string[]][] = [
  [
    'DE',
    'Antrag auf Erstattung',
    'weder in meinen verkaufbaren Bestand zurückgelangt',
    'Bestellnummer: 302-1111111-1111111',
    'Einheiten: 2',
    'Erstattung an den Kunden: 8. März 2026',
    'Bitte erstatten Sie 35,12 €',
  ],
  [
    'FR',
    'Demande de remboursement',
    'n’est pas revenue',
    'Numéro de commande: 302-1111111-1111111',
    'Unités: 2',
    'Remboursement du client: 8 mars 2026',
    'Merci de me rembourser 35,12 €',
  ],
  [
    'IT',
    'Richiesta di rimborso',
    'non è rientrata',
    'Numero dell’ordine: 302-1111111-1111111',
    'Unità: 2',
    'Rimborso al cliente: 8 marzo 2026',
    'Vi chiedo di rimborsare 35,12 €',
  ],
  [
    'ES',
    'Solicitud de reembolso',
    'no ha vuelto',
    'Número de pedido: 302-1111111-1111111',
    'Unidades: 2',
    'Reembolso al cliente: 8 de marzo de 2026',
    'Les ruego que reembolsen 35,12 €',
  ],
];

const LOST = loss({
  kind: 'finding',
  caseType: 'lostInWarehouse',
  orderRef: null,
  fnsku: 'X001',
  refs: ['2041', '2042'],
});

function assertSays(text: string | null, phrases: string[]): void {
  for (const phrase of phrases) {
    assert.ok(
      text?.replace(/\s/g, ' ').includes(phrase),
      `"${phrase}" is missing from ${text}`,
    );
  }
}

for (const [market, subject, ...phrases] of CLAIMS) {
  test(`a claim in ${market} is complete and in that market's language`, () => {
    const file = draft({ units: 2, loss: loss({ market }) });
    assert.equal(
      subjectOf(file),
      `${subject} 302-1111111-1111111 [MF-0A1B2C3D]`,
    );
    assertSays(claimText(file), ['SKU: FROTHER', ...phrases]);
  });
}

test('the claim for a return names the payout and no other amount', () => {
  assert.deepEqual(claimText(draft()).match(/\d+,\d\d/g), ['17,56']);
});

test('the claim for a replacement gives its date as that of a replacement', () => {
  assertSays(claimText(draft({ loss: loss({ wasReplaced: true }) })), [
    'Ersatzlieferung: 8. März 2026',
  ]);
});

test('the claim for a finding quotes the ledger and asks for the purchase price', () => {
  assertSays(claimText(draft({ units: 3, loss: LOST })), [
    'verloren gegangen',
    'FNSKU: X001',
    'Referenznummer: 2041, 2042',
    '30,00 € (Einkaufspreis, netto)',
  ]);
});

test('without a price, or with a price of 0, a claim names no amount', () => {
  for (const unitCost of [null, '0.0000']) {
    const text = claimText(draft({ loss: LOST, unitCost }));
    assertSays(text, ['gemäß der Erstattungsrichtlinie']);
    assert.doesNotMatch(text, /€/);
  }
});

test('an answer leaves out what is not recorded', () => {
  assert.doesNotMatch(
    factsText(filed({ unitCost: null }), []),
    /Einkauf|FNSKU|null/,
  );
});

test('a follow-up asks for the rest alone', () => {
  assertSays(followUpText(filed({ reimbursed: '5.00', shortfall: '12.56' })), [
    'Sie haben 5,00 € erstattet',
    'die fehlenden 12,56 €',
  ]);
});

test('a full payment has no follow-up', () => {
  assert.equal(followUpText(filed({ reimbursed: '17.56' })), null);
});
