import { z } from 'zod';
import { listField, timeField } from './fields.ts';
import type { AmazonClient } from './transport/client.ts';
import { allPages, eachPage } from './transport/paging.ts';

export type SupportStatus =
  'withAmazon' | 'withSeller' | 'resolved' | 'elsewhere';

export interface SupportCase {
  caseNumber: string;
  subject: string;
  status: SupportStatus;
  updatedAt: Date;
}

export interface Contact {
  ref: string;
  fromSeller: boolean;
  body: string;
  at: Date;
}

const PAGE_SIZE = 50;

const STATUSES: Record<string, SupportStatus> = {
  PENDING_AMAZON_ACTION: 'withAmazon',
  PENDING_MERCHANT_ACTION: 'withSeller',
  RESOLVED: 'resolved',
};

const caseSchema = z
  .object({
    caseId: z.string(),
    subject: z.string(),
    status: z.string(),
    lastUpdatedDate: timeField,
  })
  .transform((entry): SupportCase => ({
    caseNumber: entry.caseId,
    subject: entry.subject,
    // A transferred case goes on in another, which Amazon does not name.
    status: STATUSES[entry.status] ?? 'elsewhere',
    updatedAt: entry.lastUpdatedDate,
  }));

const contactSchema = z
  .object({
    contactId: z.string(),
    createdDate: timeField,
    emailContent: z
      .object({ sender: z.object({ role: z.string() }), message: z.string() })
      .nullish(),
    chatContent: z.object({ transcript: z.string().nullish() }).nullish(),
    phoneContent: z.object({ callNotes: z.string().nullish() }).nullish(),
  })
  .transform(
    ({
      contactId,
      createdDate,
      emailContent,
      chatContent,
      phoneContent,
    }): Contact => ({
      ref: contactId,
      fromSeller: emailContent?.sender.role === 'SELLING_PARTNER',
      body:
        emailContent?.message ??
        chatContent?.transcript ??
        phoneContent?.callNotes ??
        '',
      at: createdDate,
    }),
  );

/** The seller's cases, newest first, page by page. Amazon has no call that opens or answers one. */
export function fetchSupportCases(
  amazon: AmazonClient,
): AsyncGenerator<SupportCase[]> {
  return eachPage(async token => {
    const { cases, nextToken } = await amazon.call({
      operation: 'listCases',
      body: { sortOrder: 'DESC', maxResults: PAGE_SIZE, nextToken: token },
      answer: z.object({
        cases: z.array(caseSchema),
        nextToken: z.string().nullish(),
      }),
    });
    return { items: cases, nextToken };
  });
}

/** The messages of a case that have any text, oldest first. */
export function fetchContacts(
  amazon: AmazonClient,
  caseNumber: string,
): Promise<Contact[]> {
  return allPages(async token => {
    const { contacts, nextToken } = await amazon.call({
      operation: 'listContacts',
      id: caseNumber,
      query: { sortOrder: 'ASC', maxResults: PAGE_SIZE, nextToken: token },
      answer: z.object({
        contacts: listField(contactSchema),
        nextToken: z.string().nullish(),
      }),
    });
    return {
      items: contacts.filter(contact => contact.body.trim() !== ''),
      nextToken,
    };
  });
}
