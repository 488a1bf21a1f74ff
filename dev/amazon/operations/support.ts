import { z } from 'zod';
import { AmazonRefusal, paged, type Call } from '../call.ts';
import { found, iso, type LocalSeller, type SupportCase } from '../world.ts';

function casesOf(seller: LocalSeller): SupportCase[] {
  if (!seller.grantsSupportRole) {
    throw new AmazonRefusal(403, 'Unauthorized');
  }
  return seller.cases;
}

export function listCases({ seller, body }: Call): unknown {
  const asked = z.object({ nextToken: z.string().optional() }).parse(body);
  const { items, nextToken } = paged(
    casesOf(seller).toReversed(),
    asked.nextToken,
    50,
  );
  return {
    nextToken,
    cases: items.map(({ id, subject, status, updatedAt, contacts }) => ({
      caseId: id,
      subject,
      status,
      primaryEmail: 'seller@margenfox.test',
      ccEmails: [],
      createdDate: iso(contacts[0]?.at ?? updatedAt),
      lastUpdatedDate: iso(updatedAt),
    })),
  };
}

export function listContacts({ seller, id, query }: Call): unknown {
  const { contacts } = found(
    casesOf(seller).find(candidate => candidate.id === id),
    `case ${id}`,
  );
  const all = contacts.map(({ role, message, at }, index) => ({
    contactId: `${id}-${index}`,
    channel: 'EMAIL',
    createdDate: iso(at),
    emailContent: {
      sender: { role, displayName: role === 'AMAZON' ? 'Amazon' : seller.name },
      message,
    },
  }));
  const { items, nextToken } = paged(all, query.nextToken, 50);
  return { contacts: items, nextToken };
}
