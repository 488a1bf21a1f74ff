import { readFileSync } from 'node:fs';
import { languageSchema, type Language } from '@margenfox/contract';
import { Eta } from 'eta';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { TEXTS, type Texts } from './texts.ts';

interface Link {
  label: string;
  url: string;
}

export interface Field {
  name: string;
  label: string;
  type: 'email' | 'password' | 'text';
  autocomplete: string;
  value?: string;
}

/** Every page is one card. A form posts back to the address that it is on. */
export interface Page {
  title: string;
  text: string;
  error?: string;
  facts?: [label: string, value: string][];
  link?: Link;
  form?: { fields: Field[]; submit: string };
  aside?: Link;
}

const eta = new Eta({ views: import.meta.dirname, cache: true });
const style = readFileSync(new URL('page.css', import.meta.url), 'utf8');
const logo = `data:image/svg+xml;base64,${readFileSync(new URL('../../../assets/logo.svg', import.meta.url), 'base64')}`;

const choiceSchema = z.object({
  lang: languageSchema.optional().catch(undefined),
});

/** The language that the link from the app or from a mail names. */
export function linkedLanguage(request: FastifyRequest): Language | undefined {
  return choiceSchema.parse(request.query).lang;
}

export function languageOf(request: FastifyRequest): Language {
  const browsers = request.headers['accept-language']?.startsWith('de')
    ? 'de'
    : 'en';
  return (
    linkedLanguage(request) ??
    choiceSchema.parse(request.cookies ?? {}).lang ??
    browsers
  );
}

export function textsFor(request: FastifyRequest): Texts {
  return TEXTS[languageOf(request)];
}

export function sendPage(reply: FastifyReply, page: Page): FastifyReply {
  const language = languageOf(reply.request);
  const html = eta.render('page', {
    ...page,
    language,
    style,
    logo,
    footer: TEXTS[language].independence,
  });
  return reply.type('text/html; charset=utf-8').send(html);
}
