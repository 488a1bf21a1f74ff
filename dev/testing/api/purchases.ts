import type { Import, NewPurchase, Purchase } from '@margenfox/contract';
import type { AxiosInstance, AxiosResponse } from 'axios';
import { addOrder } from '../../amazon/happenings.ts';
import {
  addTestSeller,
  ASIN,
  daysAgo,
  SKU,
  type TestSeller,
} from '../harness.ts';
import type { TestStack } from '../testStack.ts';
import { listOf } from './answers.ts';

/** Five of the test product at 10.00, bought before any sale. */
export function purchase(
  changes: Partial<NewPurchase> = {},
): Partial<NewPurchase> {
  return {
    identifier: ASIN,
    quantity: 5,
    unitCostNet: '10.00',
    vatRate: '0.19',
    date: '2020-01-01',
    ...changes,
  };
}

export function purchasesOf(
  api: AxiosInstance,
  search?: string,
): Promise<Purchase[]> {
  return listOf(api, '/purchases', { search });
}

/** Has sold one unit three days ago, which leaves 17.56 before its cost. */
export function addSellerWithSale(stack: TestStack): Promise<TestSeller> {
  return addTestSeller(stack, local =>
    addOrder(stack.world, local, { sku: SKU, at: daysAgo(stack, 3) }),
  );
}

export async function weeksProfit(api: AxiosInstance): Promise<string | null> {
  return (await api.get('/overview?period=7d')).data.profit;
}

export function upload(
  api: AxiosInstance,
  content: Buffer,
): Promise<AxiosResponse<Import>> {
  const form = new FormData();
  form.set('file', new Blob([new Uint8Array(content)]), 'document');
  return api.post('/purchases/import', form);
}
