import { OPEN_CASE_STATES, toCents } from '@margenfox/contract';
import Big from 'big.js';
import { sortBy } from 'es-toolkit';
import {
  loadCaseFiles,
  unitAskedOf,
  type CaseFile,
} from '../../server/src/cases/caseFile.ts';
import { addReimbursement } from '../amazon/happenings.ts';
import { writeAsAmazon } from '../amazon/sellerCentral.ts';
import { found } from '../amazon/world.ts';
import { syncNow, type Account } from '../server/accounts.ts';
import type { Stack } from '../server/stack.ts';
import type { Scenario } from './scenarios.ts';

/** Old enough to be in a report that is asked for now. */
const PAYMENT_AGE_MS = 5 * 60_000;

type FiledCase = CaseFile & { caseNumber: string };

async function newestOpenCase(
  { context }: Stack,
  { sellerId, local }: Account,
): Promise<FiledCase> {
  const files = await loadCaseFiles(context.db, sellerId);
  const open = files.filter(
    file =>
      OPEN_CASE_STATES.includes(file.state) &&
      local.cases.some(known => known.id === file.externalCaseId),
  );
  const file = found(
    sortBy(open, ['createdAt']).at(-1),
    'open case: create one in the app first',
  );
  return { ...file, caseNumber: found(file.externalCaseId, 'case number') };
}

async function pay(
  stack: Stack,
  account: Account,
  file: FiledCase,
  euros: Big,
): Promise<string> {
  const { caseNumber, loss, units } = file;
  const now = stack.clock.now().getTime();
  const amount = toCents(euros);
  addReimbursement(account.local, {
    at: now - PAYMENT_AGE_MS,
    caseId: caseNumber,
    orderId: loss.orderRef ?? undefined,
    sku: loss.sku,
    reason: loss.orderRef ? 'CustomerReturn' : 'Lost_Warehouse',
    cashUnits: file.reimbursed ? 0 : units,
    amount,
  });
  const message = `Wir haben Ihren Antrag geprüft und ${amount.replace('.', ',')} € erstattet.`;
  writeAsAmazon(account.local, caseNumber, 'RESOLVED', message, now);
  await syncNow(stack, account);
  return `Amazon paid ${amount} € in case ${caseNumber}.`;
}

export const caseReply: Scenario = async (stack, account) => {
  await stack.settle();
  const { caseNumber } = await newestOpenCase(stack, account);
  const question =
    'Vielen Dank für Ihren Antrag. Bitte nennen Sie uns Einkaufspreis, Lieferant und Kaufdatum der Ware.';
  writeAsAmazon(
    account.local,
    caseNumber,
    'PENDING_MERCHANT_ACTION',
    question,
    stack.clock.now().getTime(),
  );
  await syncNow(stack, account);
  return `Amazon asked a question in case ${caseNumber}.`;
};

/** Pays what was asked, or what is still missing of it. */
export const reimbursed: Scenario = async (stack, account) => {
  await stack.settle();
  const file = await newestOpenCase(stack, account);
  const asked = Big(found(unitAskedOf(file), 'amount in the claim')).times(
    file.units,
  );
  return pay(stack, account, file, asked.minus(file.reimbursed ?? 0));
};

/** Pays half the purchase price. */
export const tooLow: Scenario = async (stack, account) => {
  await stack.settle();
  const file = await newestOpenCase(stack, account);
  return pay(
    stack,
    account,
    file,
    Big(found(file.unitCost, 'purchase price for the case'))
      .times(file.units)
      .div(2),
  );
};
