import type { CaseType } from '@margenfox/contract';
import Big from 'big.js';
import { sumBy } from 'es-toolkit';
import type { Payment } from './payments.ts';

export interface Debt {
  caseType: CaseType;
  occurredOn: string;
  units: number;
  /** The number under which it was claimed, if it was. */
  caseNumber: string | null;
}

/** Units that came back, were found or were paid for. */
export interface Credit {
  units: number;
  /** It cannot offset what happened after this day. */
  day?: string;
  /** It offsets only these types. */
  types?: CaseType[];
  payment?: Payment;
}

export interface Balance {
  owedUnits: number;
  /** This debt's share of each payment. */
  payments: Payment[];
}

type Account = Debt & Balance;

interface Share {
  account: Account;
  units: number;
}

function offsetOldestFirst(accounts: Account[], creditUnits: number): Share[] {
  const shares: Share[] = [];
  let left = creditUnits;
  for (const account of accounts) {
    const units = Math.min(account.owedUnits, left);
    if (units > 0) {
      account.owedUnits -= units;
      left -= units;
      shares.push({ account, units });
    }
  }
  return shares;
}

function book(payment: Payment, shares: Share[], ofUnits: number): void {
  let inKindLeft = payment.unitsInKind;
  for (const { account, units } of shares) {
    const unitsInKind = Math.min(inKindLeft, units);
    inKindLeft -= unitsInKind;
    account.payments.push({
      ...payment,
      euros:
        payment.euros && Big(payment.euros).times(units).div(ofUnits).toFixed(),
      cashUnits: units - unitsInKind,
      unitsInKind,
    });
  }
}

/** All money under a case's number is that case's. Returns the units that are left over. */
function creditToCase(accounts: Account[], credit: Credit): Credit {
  const { payment } = credit;
  const ofCase = accounts.filter(
    account =>
      account.caseNumber !== null && account.caseNumber === payment?.caseNumber,
  );
  if (!payment || !ofCase[0]) {
    return credit;
  }

  const shares = offsetOldestFirst(ofCase, credit.units);
  const offsetUnits = sumBy(shares, share => share.units);
  if (offsetUnits === 0) {
    ofCase[0].payments.push(payment);
  }
  book(payment, shares, offsetUnits);
  return { ...credit, payment: undefined, units: credit.units - offsetUnits };
}

function canOffset({ day, types }: Credit, debt: Debt): boolean {
  return (
    debt.occurredOn <= (day ?? debt.occurredOn) &&
    (types?.includes(debt.caseType) ?? true)
  );
}

/**
 * What is still owed on each debt of one pool; debts and credits stand oldest
 * first. A payment goes to the case that it names. Every other credit offsets
 * the oldest debt that it can, once.
 */
export function offset<Entry extends Debt>(
  debts: Entry[],
  credits: Credit[],
): (Entry & Balance)[] {
  const accounts = debts.map((debt): Entry & Balance => ({
    ...debt,
    owedUnits: debt.units,
    payments: [],
  }));
  const unnamed = credits.map(credit => creditToCase(accounts, credit));

  for (const credit of unnamed) {
    const shares = offsetOldestFirst(
      accounts.filter(account => canOffset(credit, account)),
      credit.units,
    );
    if (credit.payment) {
      book(credit.payment, shares, credit.units);
    }
  }
  return accounts;
}

export function creditOf(payment: Payment): Credit {
  return { units: payment.cashUnits + payment.unitsInKind, payment };
}
