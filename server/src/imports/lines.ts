import {
  MAX_QUANTITY,
  MAX_SUPPLIER_LENGTH,
  MAX_TITLE_LENGTH,
  toCents,
  toUnitCost,
} from '@margenfox/contract';
import type { Insertable } from 'kysely';
import { sha256 } from '../access/secrets.ts';
import type { Tables, Transaction } from '../db/database.ts';
import { lock } from '../db/locks.ts';
import { insertAll } from '../db/rows.ts';
import type { DocumentLine, PurchaseDocument } from '../documents/document.ts';
import { requestRoutines } from '../jobs/schedule.ts';
import { marketDayOf } from '../time.ts';

/** Without a number, two documents that read alike can be two purchases. */
function fingerprintOf({
  number,
  date,
  lines,
}: PurchaseDocument): string | null {
  return (
    number &&
    sha256(
      JSON.stringify([
        number,
        date,
        lines.map(line => [line.quantity, line.netAmount]),
      ]),
    )
  );
}

function storableText(text: string, maxLength: number): string {
  return text.replaceAll('\0', '').slice(0, maxLength);
}

function lineColumns({
  title,
  ean,
  quantity,
  netAmount,
  vatRate,
}: DocumentLine): Pick<
  Insertable<Tables['purchases']>,
  | 'identifier'
  | 'title'
  | 'quantity'
  | 'unitCostNet'
  | 'lineTotal'
  | 'vatRate'
  | 'matchState'
> {
  const isCountable = quantity.mod(1).eq(0) && quantity.lte(MAX_QUANTITY);
  return {
    identifier: ean,
    title: storableText(title, MAX_TITLE_LENGTH),
    // A weight or a length is left for the seller to turn into units.
    quantity: isCountable ? quantity.toNumber() : null,
    unitCostNet: toUnitCost(isCountable ? netAmount.div(quantity) : netAmount),
    lineTotal: toUnitCost(netAmount),
    vatRate: vatRate?.toFixed() ?? null,
    matchState: ean ? 'lookingUp' : 'notFound',
  };
}

/** Makes a purchase for review of every line, unless the document has been imported before. */
export async function finishImport(
  trx: Transaction,
  sellerId: string,
  id: string,
  document: PurchaseDocument,
): Promise<void> {
  const { check, otherCharges } = document;
  const fingerprint = fingerprintOf(document);
  const supplier = storableText(document.supplier ?? '', MAX_SUPPLIER_LENGTH);
  await lock(trx, sellerId, 'imports');
  const earlier = await trx
    .selectFrom('imports')
    .select('id')
    .where('sellerId', '=', sellerId)
    .where('fingerprint', '=', fingerprint)
    .executeTakeFirst();

  const finished = await trx
    .updateTable('imports')
    .set({
      state: 'done',
      progress: 1,
      content: null,
      repeats: earlier?.id,
      fingerprint: earlier ? null : fingerprint,
      supplier: supplier || null,
      date: document.date,
      printedTotal: check && toCents(check.printedTotal),
      gap: check && toCents(check.printedTotal.minus(check.linesTotal)),
      otherCharges: otherCharges && toCents(otherCharges),
    })
    .where(eb => eb.and({ id, state: 'reading' }))
    .returning(['source', 'createdAt'])
    .executeTakeFirst();
  if (!finished || earlier) {
    return;
  }

  const { source, createdAt } = finished;
  const common = {
    sellerId,
    source,
    supplier,
    note: '',
    importId: id,
    needsReview: true,
    createdAt,
    editedAt: createdAt,
  };
  await insertAll(
    trx,
    'purchases',
    document.lines.map((line, index) => ({
      ...common,
      ...lineColumns(line),
      // Sorts the lines as the document has them.
      id: `${id}-${String(index).padStart(5, '0')}`,
      date: document.date ?? marketDayOf(createdAt),
    })),
  );
  await requestRoutines(trx, sellerId, ['purchaseLookups']);
}
