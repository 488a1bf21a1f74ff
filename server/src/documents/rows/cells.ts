import {
  splitIntoWords,
  splitWhere,
  textOf,
  type TextRow,
  type Word,
} from './layout.ts';

// In type heights. A space of a fixed-width font is 0.6 wide.
const WIDEST_SPACE = 0.9;

/** Spellings that hide a number from `parseNumber`, and their plain forms. */
const RESPELLINGS: [RegExp, string][] = [
  [/[−–—]/g, '-'],
  [/[|_]|\.{3,}/g, ' '],
  [/^-([€$£])/, '$1-'],
  [/[€$£¥]|^(EUR|USD|GBP|CHF)(?=\d)|(?<=\d)(EUR|USD|GBP|CHF)$/g, ' $& '],
  [/^([\d.,]+)([x×]|Stk?\.?|pcs|pz|uds?)$/, '$1 $2'],
  [/^(\d*)([x×])(\d+[.,]\d\d)$/, '$1 $2 $3'],
  [/^([x×])(\d+)$/, '$1 $2'],
  [/^(-?\d+[.,]\d\d-?)\*?([A-E])$/, '$1 $2'],
  [/^(\d\d?)\+(\d\d?%?)$/, '$1 +$2'],
  [/(?<=\p{L})[=:](?=\d)/u, '$& '],
];

/** Cuts a row at its wide gaps, with each number as one word. */
export function splitIntoCells(row: TextRow): Word[][] {
  const cells = splitWhere(
    row.words,
    (word, previous) => word.left - previous.right > row.size * WIDEST_SPACE,
  );
  return cells
    .map(cell => joinNumbers(cell.flatMap(respell)))
    .filter(cell => cell.length > 0);
}

function respell(word: Word): Word[] {
  let { text } = word;
  for (const [spelling, plain] of RESPELLINGS) {
    text = text.replace(spelling, plain);
  }
  return splitIntoWords({ ...word, text: text.trim() });
}

function joinNumbers(cell: Word[]): Word[] {
  function continuesNumber(word: Word, previous: Word): boolean {
    const pair = `${previous.text} ${word.text}`;
    const isPercent = /\d %[):,]*$/.test(pair);
    const isThousands = /^-?[1-9]\d{0,2} \d{3}[.,]\d+-?$/.test(pair);
    const isWholeThousands =
      cell.length <= 3 && previous === cell[0] && /^\d\d? \d{3}$/.test(pair);
    // Further into a cell, a dash is punctuation.
    const isMinus = previous === cell[0] && /^- \d+[.,]\d/.test(pair);
    return isPercent || isThousands || isWholeThousands || isMinus;
  }
  return splitWhere(cell, (word, previous) => !continuesNumber(word, previous))
    .map(joinWords)
    .map(word => ({
      ...word,
      text: word.text.replace(/(?<=^-) | (?=%)/g, ''),
    }));
}

export function joinWords(words: Word[]): Word {
  return {
    text: textOf(words),
    left: words[0]?.left ?? 0,
    right: words.at(-1)?.right ?? 0,
  };
}
