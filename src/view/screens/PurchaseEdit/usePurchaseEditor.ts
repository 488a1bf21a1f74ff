import { zodResolver } from '@hookform/resolvers/zod';
import {
  identifierFault,
  netOf,
  standardVatRate,
  tidyIdentifier,
  type Match,
  type Purchase,
  type PurchaseSource,
} from '@margenfox/contract';
import Big from 'big.js';
import { useEffect } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { useHomeMarket } from '../../../hooks/account';
import { useUncostedSales } from '../../../hooks/overview';
import { useOwnProduct } from '../../../hooks/products';
import { useEarlierPurchases, useSuppliers } from '../../../hooks/purchases';
import { useWords } from '../../../hooks/useWords';
import type { KnownProduct, PurchaseDraft } from '../../../navigation/routes';
import { today } from '../../../shared/utils/days';
import { readTypedCount } from '../../../shared/utils/typedCount';
import { formSchema, type Entered, type FormValues } from './purchaseForm';
import { useSuggestion } from './useSuggestion';

export interface Editor {
  form: UseFormReturn<FormValues, unknown, Entered>;
  /** The purchase that is being changed, unless this is a new one. */
  edited: Purchase | undefined;
  source: PurchaseSource;
  /** Set while the field holds a valid one. */
  identifier: string | null;
  product: KnownProduct | undefined;
  /** The products to choose from, where the EAN has several. */
  candidates: Match[];
  /** The purchases that an imported line could take the place of. */
  earlier: Purchase[];
  /** The earliest day on which units of the product still lack a price. */
  uncostedSince: string | undefined;
  recentSuppliers: string[];
}

function productOf(purchase: Purchase | undefined): KnownProduct | undefined {
  return purchase?.asin
    ? {
        asin: purchase.asin,
        title: purchase.title ?? purchase.asin,
        packSize: purchase.packSize,
        imageUrl: null,
      }
    : undefined;
}

/** An imported line keeps its total when the seller counts its units differently. */
function costOfLine(
  { needsReview, lineTotal }: Purchase,
  quantityText: string,
): Big | null {
  const quantity = readTypedCount(quantityText);
  return needsReview && lineTotal && quantity
    ? Big(lineTotal).div(quantity)
    : null;
}

function costOfDraft(
  { grossPrice }: PurchaseDraft,
  vatRate: string | null,
): Big | null {
  return grossPrice && vatRate ? netOf(grossPrice, vatRate) : null;
}

export function usePurchaseEditor(
  edited: Purchase | undefined,
  draft: PurchaseDraft = { source: 'manual' },
): Editor {
  const words = useWords();
  const { format } = words;
  const homeMarket = useHomeMarket();
  const start = edited ?? draft;
  const form = useForm<FormValues, unknown, Entered>({
    resolver: zodResolver(formSchema(words)),
    defaultValues: {
      identifier: start.identifier ?? '',
      quantity: String(
        edited ? (edited.quantity ?? '') : (draft.quantity ?? 1),
      ),
      unitCostNet:
        start.unitCostNet && start.quantity !== null
          ? format.typed(start.unitCostNet)
          : '',
      vatRate: edited
        ? edited.vatRate
        : (draft.vatRate ?? standardVatRate(homeMarket)),
      countedIn: start.countedIn ?? null,
      supplier: edited?.supplier ?? '',
      date: edited?.date ?? today(),
      note: edited?.note ?? '',
      pickedAsin: null,
      replaces: null,
    },
  });
  const [identifierText, pickedAsin, quantity, vatRate] = useWatch({
    control: form.control,
    name: ['identifier', 'pickedAsin', 'quantity', 'vatRate'],
  });

  const tidied = tidyIdentifier(identifierText);
  const identifier = identifierFault(tidied) ? null : tidied;
  const isSameIdentifier = identifier === start.identifier;
  const candidates = isSameIdentifier ? (edited?.candidates ?? []) : [];
  const given = isSameIdentifier
    ? (draft.product ?? productOf(edited))
    : undefined;
  const ownProduct = useOwnProduct(given?.asin ?? identifier);
  const known = ownProduct?.packSize ? ownProduct : (given ?? ownProduct);
  const product =
    candidates.length > 0
      ? candidates.find(match => match.asin === pickedAsin)
      : known;
  const earlier = useEarlierPurchases(edited, product?.asin, identifier);

  const uncostedSales = useUncostedSales(product?.asin ?? identifier);
  const [uncostedSince] = [
    uncostedSales?.firstSoldOn,
    isSameIdentifier ? draft.uncostedSince : undefined,
  ].sort();
  const suppliers = useSuppliers();
  // What the seller answered for one product does not hold for another.
  const { setValue } = form;
  useEffect(() => {
    setValue('replaces', null);
    setValue('countedIn', isSameIdentifier ? (start.countedIn ?? null) : null);
  }, [setValue, identifier, pickedAsin, isSameIdentifier, start.countedIn]);

  // A purchase dated today cannot cost last week's sale.
  useSuggestion(
    form,
    'date',
    !edited && draft.source === 'manual' && (uncostedSince ?? today()),
  );
  useSuggestion(
    form,
    'supplier',
    !edited && draft.source === 'calculator' && suppliers.lastOfToday,
  );
  const cost = edited
    ? costOfLine(edited, quantity)
    : costOfDraft(draft, vatRate);
  useSuggestion(form, 'unitCostNet', cost !== null && format.typed(cost));

  return {
    form,
    edited,
    source: start.source,
    identifier,
    product,
    candidates,
    earlier,
    uncostedSince,
    recentSuppliers: suppliers.recent,
  };
}
