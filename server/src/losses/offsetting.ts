import type { CaseType } from '@margenfox/contract';
import Big from 'big.js';
import { sumBy, uniqBy } from 'es-toolkit';
import { unitsPaidBy, type Payment } from './payments.ts';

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
  /** If it finds no unit to offset, its money goes to the debt that was paid last. */
  canTopUp?: boolean;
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

/** One unit of a credit, set against one unit of a debt. */
interface Pair {
  credit: Credit;
  account: Account;
}

/**
 * Sets one unit against the oldest open debt that it can offset. If there is
 * none, it takes the place of a credit that can move to another debt, since a
 * credit that is left over would have a settled unit claimed.
 */
function placeUnit(
  credit: Credit,
  accounts: Account[],
  pairs: Pair[],
  tried = new Set<Credit>(),
): boolean {
  tried.add(credit);
  const open = accounts.find(
    account => account.owedUnits > 0 && canOffset(credit, account),
  );
  if (open) {
    open.owedUnits -= 1;
    pairs.push({ credit, account: open });
    return true;
  }

  const inTheWay = pairs.filter(pair => canOffset(credit, pair.account));
  for (const pair of inTheWay) {
    if (
      !tried.has(pair.credit) &&
      placeUnit(pair.credit, accounts, pairs, tried)
    ) {
      pair.credit = credit;
      return true;
    }
  }
  return false;
}

function pairUp(accounts: Account[], credits: Credit[]): Pair[] {
  const pairs: Pair[] = [];
  for (const credit of credits) {
    let left = credit.units;
    while (left > 0 && placeUnit(credit, accounts, pairs)) {
      left -= 1;
    }
  }
  return pairs;
}

function sharesOf(credit: Credit, pairs: Pair[]): Share[] {
  const own = pairs.filter(pair => pair.credit === credit);
  return uniqBy(own, pair => pair.account).map(({ account }) => ({
    account,
    units: own.filter(pair => pair.account === account).length,
  }));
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
  const pairs = pairUp(accounts, unnamed);

  for (const credit of unnamed) {
    const { payment, units, canTopUp } = credit;
    const shares = sharesOf(credit, pairs);
    if (payment && shares.length > 0) {
      book(payment, shares, units);
    } else if (payment && canTopUp) {
      const paidLast = accounts.findLast(
        account => account.payments.length > 0 && canOffset(credit, account),
      );
      paidLast?.payments.push({ ...payment, cashUnits: 0, unitsInKind: 0 });
    }
  }
  return accounts;
}

export function creditOf(payment: Payment): Credit {
  return { units: unitsPaidBy(payment), payment };
}
