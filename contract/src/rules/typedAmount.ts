import Big from 'big.js';

const MAX_UNIT_COST = '999999';

export type AmountFault =
  'notAnAmount' | 'ambiguousAmount' | 'tooManyDecimals' | 'amountTooLarge';

export type TypedAmount =
  { amount: string; fault: null } | { amount: null; fault: AmountFault };

/** "1.299" is 1299 to a German and just under 1.30 to an Englishman. */
const AMBIGUOUS = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** Only at either end: without its sign, "14€99" would be 1499. */
const CURRENCY = /^\s*(€|euro?)|(€|euro?)\s*$/gi;

/** Each captures the whole euros, then the decimals. */
const SPELLINGS = [
  /^(\d*)(?:[.,](\d*))?$/,
  /^(\d{1,3}(?: \d{3})+)(?:[.,](\d*))?$/,
  /^(\d{1,3}(?:\.\d{3})+)(?:,(\d*))?$/,
  /^(\d{1,3}(?:,\d{3})+)(?:\.(\d*))?$/,
];

function refuse(fault: AmountFault): TypedAmount {
  return { amount: null, fault };
}

/** Reads a price as people type it: "14,99", "14.99", "1.299,00 €", "5,-". */
export function readTypedAmount(input: string): TypedAmount {
  const text = input
    .replace(CURRENCY, '')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/[.,][-–]$/, ',00');
  if (AMBIGUOUS.test(text)) {
    return refuse('ambiguousAmount');
  }

  const match = SPELLINGS.find(spelling => spelling.test(text))?.exec(text);
  if (!match || !/\d/.test(text)) {
    return refuse('notAnAmount');
  }
  const [, euros = '', decimals = ''] = match;
  if (decimals.length > 4) {
    return refuse('tooManyDecimals');
  }

  const amount = Big(`0${euros.replace(/\D/g, '')}.${decimals}`);
  if (amount.gt(MAX_UNIT_COST)) {
    return refuse('amountTooLarge');
  }
  return { amount: amount.toFixed(), fault: null };
}
