import type Big from 'big.js';
import { isPlainObject } from 'es-toolkit';
import { XMLParser } from 'fast-xml-parser';
import { parseDecimal } from '../amounts.ts';
import { UnreadableDocument } from '../document.ts';

const parser = new XMLParser({
  removeNSPrefix: true,
  // Identifiers keep their leading zeros only as text.
  parseTagValue: false,
  htmlEntities: true,
});

export function parseXml(bytes: Buffer): unknown {
  const xml = new TextDecoder().decode(bytes);
  // No e-invoice has a DOCTYPE, and its entities can exhaust memory.
  if (xml.includes('<!DOCTYPE')) {
    throw new UnreadableDocument('unsupportedXml');
  }
  try {
    return parser.parse(xml, true);
  } catch (cause) {
    throw new UnreadableDocument('brokenFile', { cause });
  }
}

/** Follows a path such as `Item/Name`. A step may offer names: `New|Old`. */
export function elementsAt(node: unknown, path: string): unknown[] {
  let elements = [node];
  for (const step of path.split('/')) {
    elements = elements
      .filter(isPlainObject)
      .flatMap(parent => step.split('|').flatMap(name => parent[name] ?? []));
  }
  return elements;
}

export function textAt(node: unknown, path: string): string | null {
  const [text] = elementsAt(node, path);
  if (typeof text !== 'string' || text === '') {
    return null;
  }
  return text.replace(/\s+/g, ' ');
}

export function decimalAt(node: unknown, path: string): Big | null {
  const text = textAt(node, path);
  const decimal = parseDecimal(text);
  if (text !== null && decimal === null) {
    throw new UnreadableDocument('brokenFile');
  }
  return decimal;
}
