import {
  identifierFault,
  netOf,
  readTypedAmount,
  standardVatRate,
  tidyIdentifier,
  toUnitCost,
  type AmountFault,
  type CountedIn,
  type FeeQuote,
  type IdentifierFault,
  type Match,
} from '@margenfox/contract';
import { useState } from 'react';
import { useDebounce } from 'use-debounce';
import { useHomeMarket } from '../../../hooks/account';
import { useFeeQuote } from '../../../hooks/quotes';
import type { Read } from '../../../hooks/requests';
import type { PurchaseDraft } from '../../../navigation/routes';
import { usePreferences } from '../../../shared/services/preferences';
import { unitCostOf } from './calculation';

/** The start of an EAN can look like a whole identifier, so typing has to pause first. */
const TYPING_PAUSE_MS = 600;

/** What the seller has entered for one item. */
interface Entry {
  identifierText: string;
  wasScanned: boolean;
  /** Which of an EAN's several products was picked. */
  asin: string | null;
  countedIn: CountedIn | null;
  priceText: string;
  vatRate: string | null;
}

const EMPTY: Entry = {
  identifierText: '',
  wasScanned: false,
  asin: null,
  countedIn: null,
  priceText: '',
  vatRate: null,
};

export interface Calculator {
  entry: Entry;
  change(change: Partial<Entry>): void;
  typeIdentifier(text: string): void;
  startOver(scannedCode: string): void;
  /** Set once it is valid and the typing has paused. */
  identifier: string | null;
  identifierFault: IdentifierFault | null;
  priceFault: AmountFault | null;
  matches: Match[];
  product: Match | undefined;
  quote: Read<FeeQuote>;
  /** The VAT rate of the purchase. */
  vatRate: string;
  /** The typed price without VAT. */
  netPrice: string | null;
  /** The net cost of one unit as Amazon sells it. */
  unitCost: string | null;
  /** Null until there is something to save. */
  draft: PurchaseDraft | null;
}

export function useCalculator(): Calculator {
  const [entry, setEntry] = useState(EMPTY);
  const change = (changed: Partial<Entry>) =>
    setEntry(current => ({ ...current, ...changed }));

  const typed = tidyIdentifier(entry.identifierText);
  const [afterPause] = useDebounce(typed, TYPING_PAUSE_MS);
  const isSettled = typed !== '' && (entry.wasScanned || typed === afterPause);
  const fault = identifierFault(typed);
  const identifier = isSettled && !fault ? typed : null;

  const matches = useFeeQuote(identifier).data?.matches ?? [];
  const quote = useFeeQuote(entry.asin ?? identifier);
  const product =
    matches.length === 1
      ? matches[0]
      : matches.find(match => match.asin === entry.asin);

  // A product sold at a reduced rate is bought at one too.
  const homeMarket = useHomeMarket();
  const vatRate =
    entry.vatRate ??
    quote.data?.markets.find(({ market }) => market === homeMarket)?.vatRate ??
    standardVatRate(homeMarket);
  const isGross =
    usePreferences(preferences => preferences.priceBasis) === 'gross';
  const includedVatRate = isGross ? vatRate : '0';
  const { amount, fault: priceFault } = readTypedAmount(entry.priceText);
  const netPrice = amount && toUnitCost(netOf(amount, includedVatRate));
  const unitCost =
    amount &&
    unitCostOf({
      amount,
      includedVatRate,
      packSize: product?.packSize ?? 1,
      countedIn: entry.countedIn,
    });

  const draft: PurchaseDraft = {
    source: 'calculator',
    identifier: typed,
    product,
    unitCostNet: netPrice ?? undefined,
    grossPrice: isGross && amount ? amount : undefined,
    vatRate,
    countedIn: entry.countedIn ?? undefined,
  };
  return {
    entry,
    change,
    typeIdentifier: identifierText =>
      setEntry(({ priceText }) => ({ ...EMPTY, identifierText, priceText })),
    startOver: identifierText =>
      setEntry({ ...EMPTY, identifierText, wasScanned: true }),
    identifier,
    identifierFault: isSettled ? fault : null,
    priceFault: entry.priceText.trim() === '' ? null : priceFault,
    matches,
    product,
    quote,
    vatRate,
    netPrice,
    unitCost,
    draft: fault || netPrice === null ? null : draft,
  };
}
