import { range, sumBy } from 'es-toolkit';
import { HTMLElement, TextNode, type Node } from 'node-html-parser';
import { UnreadableDocument } from '../document.ts';
import {
  splitIntoWords,
  type Page,
  type Span,
  type Word,
} from '../rows/layout.ts';

/** An empty line stands for the gap between two table rows. */
type Line = Word[];

// Lengths are in type heights. The page is so wide that nested cells stay apart.
const PAGE: Span = { left: 0, right: 1_000_000 };
const CELL_PADDING = 1;
const LETTER_WIDTH = 0.6;
const DEEPEST_NESTING = 200;

const BLOCK =
  /^(ADDRESS|ARTICLE|BLOCKQUOTE|BR|CENTER|D[DLT]|DIV|FOOTER|H[1-6R]|HEADER|LI|P|SECTION|TABLE|TBODY|TFOOT|THEAD|TR)$/;
const CELL = /^T[DH]$/;
// Struck-out text is the price before a reduction.
const UNREAD = /^(HEAD|SCRIPT|STYLE|DEL|S|STRIKE)$/;
const UNREAD_STYLE = /display:\s*none|line-through/i;

export function layOutText(text: string): Page {
  const lines = text.split('\n').map(line => {
    const plain = line.replace(/^(> ?)+/, '').replaceAll('\t', '    ');
    return splitIntoWords({
      text: plain,
      left: 0,
      right: plain.length * LETTER_WIDTH,
    });
  });
  return toPage(lines);
}

/** Gives each table cell its share of the width, so that columns line up as on paper. */
export function layOutHtml(root: HTMLElement): Page {
  return toPage(layOutContent(root, PAGE, 0));
}

function toPage(lines: Line[]): Page {
  return lines.map((words, index) => ({ words, baseline: index, size: 1 }));
}

function layOutContent(
  container: HTMLElement,
  span: Span,
  depth: number,
): Line[] {
  const blocks: Line[][] = [];
  let text = '';

  function endLine(): void {
    const words = text.match(/\S+/g);
    if (words) {
      blocks.push([words.map(word => ({ text: word, ...span }))]);
    }
    text = '';
  }

  function visit(node: Node, level: number): void {
    if (level > DEEPEST_NESTING) {
      throw new UnreadableDocument('nestedTooDeep');
    }
    if (node instanceof TextNode) {
      text += node.text;
    }
    if (!(node instanceof HTMLElement) || isUnread(node)) {
      return;
    }
    const isBlock = BLOCK.test(node.tagName);
    if (isBlock) {
      endLine();
    }
    // By its cells, because mail templates leave out the `tr` around them.
    if (node.children.some(child => CELL.test(child.tagName))) {
      blocks.push(layOutTableRow(node, span, level));
      return;
    }
    node.childNodes.forEach(child => visit(child, level + 1));
    if (isBlock) {
      endLine();
    }
  }

  visit(container, depth);
  endLine();
  return blocks.flat();
}

function layOutTableRow(row: HTMLElement, span: Span, depth: number): Line[] {
  const share = (span.right - span.left) / sumBy(row.children, columnsSpanned);
  let left = span.left;
  const cells = row.children.map(cell => {
    const right = left + share * columnsSpanned(cell);
    const inner = { left: left + CELL_PADDING, right: right - CELL_PADDING };
    left = right;
    return layOutContent(cell, inner, depth + 1);
  });
  const filled = cells
    .map(lines => lines.filter(line => line.length > 0))
    .filter(lines => lines.length > 0);
  if (filled.length < 2) {
    return cells.flat();
  }
  const height = Math.max(...filled.map(lines => lines.length));
  const lines = range(height).map(index =>
    filled.flatMap(cell => cell[index] ?? []),
  );
  return [[], ...lines, []];
}

function columnsSpanned(cell: HTMLElement): number {
  return Number(cell.getAttribute('colspan')) || 1;
}

function isUnread(element: HTMLElement): boolean {
  return (
    UNREAD.test(element.tagName) ||
    UNREAD_STYLE.test(element.getAttribute('style') ?? '')
  );
}
