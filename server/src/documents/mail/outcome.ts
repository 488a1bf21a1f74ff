import type { ImportFailure } from '@margenfox/contract';
import { UnreadableDocument, type PurchaseDocument } from '../document.ts';

/** What came of one part of a mail. A failure there leaves the other parts to try. */
export type Outcome = PurchaseDocument | UnreadableDocument;

// These hold for the whole order, so no other part of the mail may overrule them.
const FINAL_FAILURES: ImportFailure[] = [
  'creditNote',
  'otherCurrency',
  'severalInvoices',
];

export async function outcomeOf<Result>(
  read: () => Result | Promise<Result>,
): Promise<Result | UnreadableDocument> {
  try {
    return await read();
  } catch (error) {
    if (error instanceof UnreadableDocument) {
      return error;
    }
    throw error;
  }
}

export function isFailure(outcome: Outcome): outcome is UnreadableDocument {
  return outcome instanceof UnreadableDocument;
}

export function isDocument(outcome: Outcome): outcome is PurchaseDocument {
  return !isFailure(outcome);
}

export function isConclusive(outcome: Outcome): boolean {
  return isDocument(outcome) || FINAL_FAILURES.includes(outcome.failure);
}

export function addsUp({ check }: PurchaseDocument): boolean {
  return check !== null && check.printedTotal.eq(check.linesTotal);
}
