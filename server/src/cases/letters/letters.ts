import type { Market, Purchase } from '@margenfox/contract';
import Big from 'big.js';
import { compact } from 'es-toolkit';
import { formatDay, formatEuros } from '../../format.ts';
import { amountFor } from '../../losses/lossView.ts';
import { unitAskedOf, type CaseFile } from '../caseFile.ts';
import { de } from './de.ts';
import { es } from './es.ts';
import { fr } from './fr.ts';
import { it } from './it.ts';
import type { Label, Phrases } from './phrases.ts';

const PHRASES: Record<Market, Phrases> = { DE: de, FR: fr, IT: it, ES: es };
const PURCHASES_NAMED = 3;

type Fact = [label: string, value: string | null];

/** What is not recorded is left out. */
function listFacts(facts: Fact[]): string {
  return facts
    .filter(([, value]) => value)
    .map(([label, value]) => `${label}: ${value}`)
    .join('\n');
}

function dateLabelOf({ loss }: CaseFile): Label {
  if (loss.kind === 'finding') {
    return 'recordedOn';
  }
  return loss.wasReplaced ? 'replacedOn' : 'refundedOn';
}

function factsOf(file: CaseFile): Fact[] {
  const { loss } = file;
  const { labels, language } = PHRASES[loss.market];
  return [
    [labels.order, loss.orderRef],
    ['SKU', loss.sku],
    ['ASIN', loss.asin],
    ['FNSKU', loss.fnsku],
    [labels.units, String(file.units)],
    [labels[dateLabelOf(file)], formatDay(loss.occurredOn, language)],
    [labels.references, loss.refs.join(', ')],
    [labels.ourReference, file.reference],
  ];
}

function letter(
  { greeting, closing }: Phrases,
  ...paragraphs: string[]
): string {
  return [greeting, ...paragraphs, closing].join('\n\n');
}

function requestOf(file: CaseFile, phrases: Phrases): string {
  const asked = amountFor(file.units, unitAskedOf(file));
  if (!asked || Big(asked).eq(0)) {
    return phrases.askWithoutAmount;
  }
  const amount = formatEuros(asked, phrases.language);
  return file.loss.kind === 'return'
    ? phrases.askForPayout(amount)
    : phrases.askForCost(amount);
}

export function subjectOf({ loss, reference }: CaseFile): string {
  return `${PHRASES[loss.market].subject} ${loss.orderRef ?? loss.fnsku} [${reference}]`;
}

export function claimText(file: CaseFile): string {
  const phrases = PHRASES[file.loss.market];
  return letter(
    phrases,
    phrases.whatHappened[file.loss.caseType],
    listFacts(factsOf(file)),
    requestOf(file, phrases),
  );
}

/** The answer to a question: the claim's facts, the purchase price and where it comes from. */
export function factsText(file: CaseFile, purchases: Purchase[]): string {
  const phrases = PHRASES[file.loss.market];
  const { labels, language } = phrases;
  const bought = purchases
    .slice(0, PURCHASES_NAMED)
    .map(({ date, supplier }): Fact => [
      labels.purchase,
      compact([formatDay(date, language), supplier]).join(', '),
    ]);
  const cost: Fact = [
    labels.unitCost,
    file.unitCost && formatEuros(file.unitCost, language),
  ];
  return letter(
    phrases,
    phrases.factsFollow,
    listFacts([...factsOf(file), cost, ...bought]),
  );
}

/** Null unless a payment has fallen short of what was asked. */
export function followUpText(file: CaseFile): string | null {
  const { reimbursed, shortfall } = file;
  if (!reimbursed || !shortfall) {
    return null;
  }
  const phrases = PHRASES[file.loss.market];
  const request = phrases.askForRest(
    formatEuros(reimbursed, phrases.language),
    formatEuros(shortfall, phrases.language),
  );
  return letter(phrases, request, listFacts(factsOf(file)));
}
