import { sumOf } from '@margenfox/contract';
import { sumBy } from 'es-toolkit';
import { sql } from 'kysely';
import type { Transaction } from '../db/database.ts';
import { isAnyOf } from '../db/rows.ts';
import type { Routine } from '../jobs/routine.ts';
import { notify } from './notify.ts';

/**
 * Remembers the stored reimbursements that are new, and whether they are to be
 * announced. The check calls it, so that a notice can name the case that was paid.
 */
export async function noteReimbursements(
  trx: Transaction,
  sellerId: string,
  { due }: { due: boolean },
): Promise<void> {
  await trx
    .insertInto('reimbursementNotices')
    .columns(['sellerId', 'ref', 'due'])
    .expression(
      trx
        .selectFrom('reimbursements')
        .select(eb => ['sellerId', 'ref', eb.lit(due).as('due')])
        .where('sellerId', '=', sellerId),
    )
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

async function takeUnannounced(
  trx: Transaction,
  sellerId: string,
): Promise<string[]> {
  const taken = await trx
    .updateTable('reimbursementNotices')
    .set({ due: false })
    .where(eb => eb.and({ sellerId, due: true }))
    .returning('ref')
    .execute();
  return taken.map(row => row.ref);
}

function casesPaidBy(
  trx: Transaction,
  sellerId: string,
  refs: string[],
): Promise<{ id: string; title: string }[]> {
  return trx
    .selectFrom('cases')
    .innerJoin('losses', 'losses.id', 'lossId')
    .innerJoin('products', join =>
      join
        .onRef('products.sellerId', '=', 'losses.sellerId')
        .onRef('products.asin', '=', 'losses.asin'),
    )
    .select(['cases.id', 'title'])
    .where('cases.sellerId', '=', sellerId)
    .where(
      sql<boolean>`jsonb_path_query_array(payments, '$[*].ref') ?| ${refs}`,
    )
    .execute();
}

/** Announces what Amazon has newly paid, asked or unasked. */
export const reimbursementNoticesRoutine: Routine = {
  name: 'reimbursementNotices',
  lane: 'quick',
  follows: ['lossCheck'],
  async run({ db, clock }, sellerId) {
    await db.transaction().execute(async trx => {
      const refs = await takeUnannounced(trx, sellerId);
      const payments = await trx
        .selectFrom('reimbursements')
        .selectAll()
        .where('sellerId', '=', sellerId)
        .where(isAnyOf('ref', refs))
        .where(sql<boolean>`least(euros, cash_units, units_in_kind) >= 0`)
        .execute();
      if (payments.length === 0) {
        return;
      }

      const cases = await casesPaidBy(
        trx,
        sellerId,
        payments.map(payment => payment.originalRef ?? payment.ref),
      );
      const onlyCase = payments.length === 1 ? cases[0] : undefined;
      const euros = sumOf(payments.map(payment => payment.euros ?? 0));
      const unitsInKind = sumBy(payments, payment => payment.unitsInKind);
      await notify(trx, sellerId, {
        type: 'reimbursed',
        at: clock.now(),
        caseId: onlyCase?.id,
        word: words => [
          words.reimbursed(payments.length),
          euros.gt(0) && words.euros(euros.toFixed()),
          unitsInKind > 0 && words.inKind(words.units(unitsInKind)),
          payments.some(payment => payment.euros === null) &&
            words.otherCurrency,
          onlyCase?.title,
        ],
      });
    });
  },
};
