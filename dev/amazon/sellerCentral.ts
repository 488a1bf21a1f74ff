import { found, type LocalSeller, type SupportCase } from './world.ts';

// What people do in Seller Central, for which Amazon's API has no call.

const FIRST_CASE_NUMBER = 11_480_275_301;

function write(
  supportCase: SupportCase,
  role: 'AMAZON' | 'SELLING_PARTNER',
  message: string,
  now: number,
): void {
  supportCase.updatedAt = Math.max(now, supportCase.updatedAt + 1);
  supportCase.contacts.push({ role, message, at: supportCase.updatedAt });
}

function caseOf(seller: LocalSeller, id: string): SupportCase {
  return found(
    seller.cases.find(candidate => candidate.id === id),
    `case ${id} at the local Amazon`,
  );
}

export function openCase(
  seller: LocalSeller,
  subject: string,
  message: string,
  now: number,
): string {
  const id = String(FIRST_CASE_NUMBER + seller.cases.length);
  seller.cases.push({
    id,
    subject,
    status: 'PENDING_AMAZON_ACTION',
    updatedAt: 0,
    contacts: [],
  });
  writeAsSeller(seller, id, message, now);
  return id;
}

export function writeAsSeller(
  seller: LocalSeller,
  caseId: string,
  message: string,
  now: number,
): void {
  const supportCase = caseOf(seller, caseId);
  supportCase.status = 'PENDING_AMAZON_ACTION';
  write(supportCase, 'SELLING_PARTNER', message, now);
}

export function writeAsAmazon(
  seller: LocalSeller,
  caseId: string,
  status: SupportCase['status'],
  message: string,
  now: number,
): void {
  const supportCase = caseOf(seller, caseId);
  supportCase.status = status;
  write(supportCase, 'AMAZON', message, now);
}
