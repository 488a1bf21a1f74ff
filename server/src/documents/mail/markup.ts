import { attempt, isPlainObject } from 'es-toolkit';
import type { HTMLElement } from 'node-html-parser';

/** The schema.org things in a mail, from JSON-LD and microdata, in JSON-LD's shape. */
export function findMarkup(root: HTMLElement): unknown[] {
  const scripts = root.querySelectorAll('script[type="application/ld+json"]');
  const scopes = root.querySelectorAll('[itemtype$="/Order"]');
  return [...scripts.flatMap(readJsonLd), ...scopes.map(readScope)];
}

function readJsonLd(script: HTMLElement): unknown[] {
  // Shops send malformed markup, and the item table is still there to read.
  const [, json] = attempt((): unknown => JSON.parse(script.rawText));
  return [json]
    .flat()
    .filter(isPlainObject)
    .flatMap(thing => thing['@graph'] ?? thing);
}

function readScope(scope: HTMLElement): unknown {
  const properties = new Map<string, unknown[]>();
  for (const element of propertiesOf(scope)) {
    const name = element.getAttribute('itemprop') ?? '';
    const value = element.hasAttribute('itemscope')
      ? readScope(element)
      : (element.getAttribute('content') ?? element.text);
    properties.set(name, [...(properties.get(name) ?? []), value]);
  }
  const type = scope.getAttribute('itemtype')?.split('/').at(-1);
  return { ...Object.fromEntries(properties), '@type': type };
}

function propertiesOf(parent: HTMLElement): HTMLElement[] {
  return parent.children.flatMap(child =>
    child.hasAttribute('itemprop') ? [child] : propertiesOf(child),
  );
}
