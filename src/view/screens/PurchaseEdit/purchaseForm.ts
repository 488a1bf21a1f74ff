import {
  identifierFault,
  MAX_QUANTITY,
  purchaseSchema,
  readTypedAmount,
  tidyIdentifier,
  toUnitCost,
  type Purchase,
  type PurchaseSource,
} from '@margenfox/contract';
import { nanoid } from 'nanoid/non-secure';
import { z } from 'zod';
import type { Words } from '../../../hooks/useWords';
import type { KnownProduct } from '../../../navigation/routes';
import { readTypedCount } from '../../../shared/utils/typedCount';

/** The fields as they are typed. */
export interface FormValues extends Pick<
  Purchase,
  'countedIn' | 'vatRate' | 'supplier' | 'date' | 'note'
> {
  identifier: string;
  quantity: string;
  unitCostNet: string;
  /** Which of an EAN's several products was picked. */
  pickedAsin: string | null;
  /** The earlier purchase that an imported line takes the place of: empty for none, null until answered. */
  replaces: string | null;
}

export type Entered = Omit<FormValues, 'quantity'> & { quantity: number };

export function formSchema({ t }: Words): z.ZodType<Entered, FormValues> {
  return z.object({
    identifier: z
      .string()
      .transform(tidyIdentifier)
      .superRefine((identifier, context) => {
        const fault = identifierFault(identifier);
        if (fault) {
          context.addIssue(t(`faults.${fault}`));
        }
      }),
    quantity: z
      .string()
      .transform(text => readTypedCount(text) ?? 0)
      .refine(
        quantity => quantity >= 1 && quantity <= MAX_QUANTITY,
        t('faults.quantity'),
      ),
    unitCostNet: z.string().transform((text, context) => {
      const { amount, fault } = readTypedAmount(text);
      if (fault) {
        context.addIssue(t(`faults.${fault}`));
        return z.NEVER;
      }
      return toUnitCost(amount);
    }),
    vatRate: z.string(t('faults.vatRate')),
    countedIn: purchaseSchema.shape.countedIn,
    supplier: z.string().trim(),
    date: z.string(),
    note: z.string().trim(),
    pickedAsin: z.string().nullable(),
    replaces: z.string().nullable(),
  });
}

/** Later than the version that was edited, even if this phone's clock is behind. */
function editTimeAfter(edited: Purchase | undefined): string {
  const earliest = edited ? Date.parse(edited.editedAt) + 1 : 0;
  return new Date(Math.max(Date.now(), earliest)).toISOString();
}

/** The purchase as the phone shows it until the server has answered. */
export function toPurchase(
  entered: Entered,
  source: PurchaseSource,
  product?: KnownProduct,
  edited?: Purchase,
): Purchase {
  const editedAt = editTimeAfter(edited);
  const packSize = product?.packSize ?? null;
  return {
    id: nanoid(),
    productId: null,
    importId: null,
    lineTotal: null,
    createdAt: editedAt,
    ...edited,
    ...entered,
    source,
    asin: product?.asin ?? null,
    title:
      product?.title ??
      (edited?.needsReview || edited?.identifier === entered.identifier
        ? edited.title
        : null),
    packSize,
    countedIn: packSize !== null && packSize > 1 ? entered.countedIn : null,
    needsReview: false,
    matchState: product ? 'matched' : 'lookingUp',
    candidates: [],
    editedAt,
  };
}
