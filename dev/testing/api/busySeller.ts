import type { AxiosInstance } from 'axios';
import { addAdjustment, addRefundedOrder } from '../../amazon/happenings.ts';
import { found } from '../../amazon/world.ts';
import { makeCii } from '../documents/eInvoice.ts';
import { addTestSeller, daysAgo, SKU, type TestSeller } from '../harness.ts';
import type { TestStack } from '../testStack.ts';
import { listOf } from './answers.ts';
import { upload } from './purchases.ts';

export interface BusySeller extends TestSeller {
  /** One of the seller's ids for each path that an `:id` follows. */
  ids: Record<string, string>;
}

async function firstId(api: AxiosInstance, path: string): Promise<string> {
  const [item] = await listOf<{ id: string }>(api, path);
  return found(item, `item under ${path}`).id;
}

/** A seller with one of everything that has an id. */
export async function addBusySeller(stack: TestStack): Promise<BusySeller> {
  const seller = await addTestSeller(stack, local => {
    addRefundedOrder(stack.world, local, daysAgo(stack, 60), { sku: SKU });
    addAdjustment(local, {
      sku: SKU,
      at: daysAgo(stack, 30),
      reason: 'M',
      quantity: -2,
    });
  });
  const { api } = seller;
  const returnId = await firstId(api, '/returns');
  const ids = {
    '/returns': returnId,
    '/cases': (await api.post(`/returns/${returnId}/case`, {})).data.id,
    '/findings': await firstId(api, '/findings'),
    '/products': await firstId(api, '/products'),
    '/purchases/import': (await upload(api, makeCii())).data.id,
    '/purchases': await firstId(api, '/purchases'),
  };
  await stack.settle();
  return { ...seller, ids };
}
