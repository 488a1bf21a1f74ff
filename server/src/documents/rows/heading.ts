import { compact } from 'es-toolkit';
import type { DocumentHeading } from '../document.ts';
import { findDate, findDateOrder } from './dates.ts';
import {
  BUYER,
  INVOICE,
  INVOICE_DATE,
  LEGAL_FORM,
  ORDER,
  OTHER_DATE,
  SELLER,
} from './headingVocabulary.ts';
import { cellAbove, type Row } from './row.ts';
import { fold } from './vocabulary.ts';

/** A cell, with the two places where its label may stand. */
interface Field {
  text: string;
  left: string;
  above: string;
}

const NUMBER_AFTER_LABEL =
  /^(?:[\s:#.°º-]|\(\d+\)|n[ro]?\b|n(?=º)|num(?:ber|mer|ero)?\b)*(?<number>[a-z\d][\w/.-]*)/d;

export function readHeading(rows: Row[]): DocumentHeading {
  const fields = rows.flatMap(row =>
    row.cells.map((cell, index) => ({
      text: cell.text.normalize(),
      left: row.cells[index - 1]?.text.normalize() ?? '',
      above: cellAbove(row, cell).normalize(),
    })),
  );
  return {
    supplier: findSupplier(fields),
    date: findIssueDate(fields),
    number: findNumber(fields, INVOICE) ?? findNumber(fields, ORDER),
  };
}

function findSupplier(fields: Field[]): string | null {
  const named = fields.map(
    field =>
      textAfter(SELLER, field.text) ||
      textAfter(SELLER, `${field.left} ${field.text}`),
  );
  const notBuyers = fields.filter(
    field => !Object.values(field).some(text => BUYER.test(fold(text))),
  );
  const companies = notBuyers.map(field => companyIn(field.text));
  const letterhead = notBuyers
    .slice(0, 3)
    .map(field => field.text)
    .filter(
      text => /^\D*\p{L}{3}\D*$/u.test(text) && !INVOICE.test(fold(text)),
    );
  const [supplier] = compact([...named, ...companies, ...letterhead]);
  return supplier?.replace(/^[^\p{L}\d]+|[\s*]+$/gu, '') ?? null;
}

function companyIn(text: string): string | undefined {
  const form = LEGAL_FORM.exec(text);
  return form
    ? text
        .slice(0, form.index + form[0].length)
        .split(/: | [-·•] |© ?\d* /)
        .at(-1)
    : undefined;
}

function findIssueDate(fields: Field[]): string | null {
  const order = findDateOrder(fields.map(field => field.text).join(' '));
  const dated = fields.filter(field => findDate(field.text, order));
  const labelled = [
    ...withLabels(dated).map(text => textAfter(INVOICE_DATE, text)),
    ...dated
      .filter(field => findNumber([field], INVOICE))
      .map(field => textAfter(INVOICE, field.text)),
  ];
  const unclaimed = dated.filter(
    field => !OTHER_DATE.test(fold(labelOf(field))),
  );
  const texts = [
    ...labelled,
    ...[
      ...unclaimed,
      ...dated.filter(field => ORDER.test(fold(labelOf(field)))),
    ].map(field => field.text),
  ];
  return compact(texts.map(text => findDate(text, order)))[0] ?? null;
}

function labelOf({ text, left, above }: Field): string {
  const [own = ''] = text.split(/\d/);
  return (
    [own, left, above].find(label => /^\D*\p{L}{3}\D*$/u.test(label)) ?? ''
  );
}

function findNumber(fields: Field[], label: RegExp): string | null {
  for (const text of withLabels(fields).filter(
    labelled => !INVOICE_DATE.test(fold(labelled).slice(0, 25)),
  )) {
    const rest = textAfter(label, text);
    const place = NUMBER_AFTER_LABEL.exec(fold(rest))?.indices?.groups?.number;
    const number = place ? rest.slice(...place).replace(/\.$/, '') : '';
    if (/\d/.test(number)) {
      return number;
    }
  }
  return null;
}

/** Each field behind its possible labels, the likeliest readings first. */
function withLabels(fields: Field[]): string[] {
  return [
    ...fields.flatMap(field => [field.text, `${field.left} ${field.text}`]),
    ...fields.map(field => `${field.above} ${field.text}`),
  ];
}

function textAfter(label: RegExp, text: string): string {
  const match = label.exec(fold(text));
  return match
    ? text.slice(match.index + match[0].length).replace(/^[\s:]+/, '')
    : '';
}
