import { median, sortBy } from 'es-toolkit';

export interface Span {
  left: number;
  right: number;
}

export interface Word extends Span {
  text: string;
}

/** A row of text from any source. Lengths share one unit, and grow right and down. */
export interface TextRow {
  words: Word[];
  baseline: number;
  /** The height of the type. */
  size: number;
}

export type Page = TextRow[];
export type PlacedWord = Word & Omit<TextRow, 'words'>;

/** Shares the width of a run of text among its words, by their letters. */
export function splitIntoWords({ text, left, right }: Word): Word[] {
  const letterWidth = (right - left) / text.length;
  return [...text.matchAll(/\S+/g)].map(match => ({
    text: match[0],
    left: left + match.index * letterWidth,
    right: left + (match.index + match[0].length) * letterWidth,
  }));
}

export function arrangeInRows(words: PlacedWord[]): Page {
  const rows = splitWhere(
    sortBy(words, ['baseline']),
    (word, above) =>
      word.baseline - above.baseline > Math.min(word.size, above.size) / 3,
  );
  return rows.map(row => ({
    words: sortBy(row, ['left']),
    baseline: median(row.map(word => word.baseline)),
    size: median(row.map(word => word.size)),
  }));
}

/** The width that two spans share. Below zero, it is the gap between them. */
export function overlap(first: Span, second: Span): number {
  return (
    Math.min(first.right, second.right) - Math.max(first.left, second.left)
  );
}

export function textOf(words: Word[]): string {
  return words.map(word => word.text).join(' ');
}

export function splitWhere<Part>(
  parts: Part[],
  startsGroup: (part: Part, previous: Part) => boolean,
): Part[][] {
  const groups: Part[][] = [];
  for (const part of parts) {
    const group = groups.at(-1);
    const previous = group?.at(-1);
    if (group && previous && !startsGroup(part, previous)) {
      group.push(part);
    } else {
      groups.push([part]);
    }
  }
  return groups;
}
