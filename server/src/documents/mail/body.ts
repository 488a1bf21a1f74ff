import { compact } from 'es-toolkit';
import { parse, type HTMLElement } from 'node-html-parser';
import type { Email } from 'postal-mime';
import { UnreadableDocument, type PurchaseDocument } from '../document.ts';
import { textOf, type Page } from '../rows/layout.ts';
import { readRows } from '../rows/readRows.ts';
import { layOutHtml, layOutText } from './bodyRows.ts';
import { findMarkup } from './markup.ts';
import { readOrder } from './order.ts';
import { findOrigin } from './origin.ts';
import { addsUp, isDocument, outcomeOf } from './outcome.ts';

// Far above any order mail, and small enough to parse without stalling the API.
const LONGEST_BODY = 1_000_000;

export async function readBody(mail: Email): Promise<PurchaseDocument> {
  const { html = '', text = '' } = mail;
  if (Math.max(html.length, text.length) > LONGEST_BODY) {
    throw new UnreadableDocument('fileTooLarge');
  }
  const root = parse(html);
  const page = html ? layOutHtml(root) : layOutText(text);
  const origin = findOrigin(
    mail,
    text || page.map(row => textOf(row.words)).join('\n'),
  );
  const order = await readMarkedUpOrder(root, page);
  if (order) {
    return {
      ...order,
      supplier: order.supplier ?? origin.supplier,
      date: order.date ?? origin.date,
    };
  }
  return { ...readRows([page]), ...origin };
}

async function readMarkedUpOrder(
  root: HTMLElement,
  page: Page,
): Promise<PurchaseDocument | null> {
  const [order] = compact(findMarkup(root).map(readOrder));
  if (!order) {
    return null;
  }
  // Markup knows no VAT and no freight. A table of the same items supplies them.
  const table = await outcomeOf(() => readRows([page]));
  if (!isDocument(table) || !addsUp(table) || !listsSameItems(order, table)) {
    return order;
  }
  const lines = table.lines.map((line, index) => ({
    ...line,
    ean: order.lines[index]?.ean ?? line.ean,
  }));
  return {
    ...order,
    lines,
    check: table.check,
    otherCharges: table.otherCharges,
  };
}

function listsSameItems(
  order: PurchaseDocument,
  table: PurchaseDocument,
): boolean {
  return (
    order.lines.length === table.lines.length &&
    order.lines.every(({ title, quantity }, index) => {
      const line = table.lines[index];
      return line?.quantity.eq(quantity) && line.title.includes(title);
    })
  );
}
