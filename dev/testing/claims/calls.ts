import assert from 'node:assert/strict';
import type {
  Automation,
  Case,
  CaseDetail,
  CaseGroup,
  CasesSummary,
  Finding,
  Notification,
  NotificationType,
  Page,
  Return,
} from '@margenfox/contract';
import type { AxiosResponse } from 'axios';
import { found } from '../../amazon/world.ts';
import { ASIN, type TestSeller } from '../harness.ts';

// What the app asks of the server. Each call fails the test unless it succeeds.

type Caller = Pick<TestSeller, 'api'>;

async function bodyOf<Body>(call: Promise<AxiosResponse<Body>>): Promise<Body> {
  const { status, data } = await call;
  assert.ok(status < 300, `${status} ${JSON.stringify(data)}`);
  return data;
}

async function itemsOf<Item>({ api }: Caller, path: string): Promise<Item[]> {
  return (await bodyOf(api.get<Page<Item>>(path))).items;
}

export function returnsOf(seller: Caller): Promise<Return[]> {
  return itemsOf(seller, '/returns');
}

export function findingsOf(seller: Caller): Promise<Finding[]> {
  return itemsOf(seller, '/findings');
}

export function casesOf(seller: Caller, group: CaseGroup): Promise<Case[]> {
  return itemsOf(seller, `/cases?group=${group}`);
}

export async function noticesOf(
  seller: Caller,
  type: NotificationType,
): Promise<Notification[]> {
  const notices = await itemsOf<Notification>(seller, '/notifications');
  return notices.filter(notice => notice.type === type);
}

export async function firstReturn(seller: Caller): Promise<Return> {
  return found((await returnsOf(seller))[0], 'return');
}

export async function firstFinding(seller: Caller): Promise<Finding> {
  return found((await findingsOf(seller))[0], 'finding');
}

export function summaryOf({ api }: Caller): Promise<CasesSummary> {
  return bodyOf(api.get('/cases/summary'));
}

export function caseOf({ api }: Caller, id: string): Promise<CaseDetail> {
  return bodyOf(api.get(`/cases/${id}`));
}

/** Taps "Create case" on the most urgent return. */
export async function claimReturn(seller: Caller): Promise<CaseDetail> {
  const { id } = await firstReturn(seller);
  return bodyOf(seller.api.post(`/returns/${id}/case`, {}));
}

export function setAutomation(
  { api }: Caller,
  autoOpenApproved: boolean,
  dailyLimit: number,
): Promise<Automation> {
  return bodyOf(
    api.put('/settings/automation', { autoOpenApproved, dailyLimit }),
  );
}

export async function recordPurchase(
  { api }: Caller,
  unitCostNet: string,
): Promise<void> {
  await bodyOf(
    api.post('/purchases', {
      identifier: ASIN,
      quantity: 10,
      unitCostNet,
      vatRate: '0.19',
      supplier: 'Nordhafen',
      date: '2026-01-15',
    }),
  );
}
