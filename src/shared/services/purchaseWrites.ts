import { purchaseSchema, type Purchase } from '@margenfox/contract';
import { nanoid } from 'nanoid/non-secure';
import { z } from 'zod';
import type { Api } from './api';

export const writeSchema = z.object({
  kind: z.enum(['create', 'update', 'delete', 'restore']),
  /** As it is to be shown until the server has answered. */
  purchase: purchaseSchema,
  /** An earlier purchase that this one takes the place of. */
  replaces: z.string().optional(),
  /** Why the server refused the write, which is then set aside. */
  refusal: z
    .enum(['notFound', 'invalidIdentifier', 'invalidRequest'])
    .catch('invalidRequest')
    .optional(),
});
export type Write = z.infer<typeof writeSchema>;

/** Resolves with the write as the server has stored it. Sending one twice does no harm. */
export async function sendWrite(api: Api, write: Write): Promise<Write> {
  const { kind, purchase, replaces } = write;
  const url = `/purchases/${purchase.id}`;
  const stored = (answer: unknown) => ({
    ...write,
    purchase: purchaseSchema.parse(answer),
  });
  switch (kind) {
    case 'create':
      return stored(
        await api.send('POST', '/purchases', { ...purchase, replaces }),
      );
    case 'update':
      return stored(await api.send('PUT', url, { ...purchase, replaces }));
    case 'restore':
      return stored(await api.send('POST', `${url}/restore`));
    case 'delete':
      // Our server answers with nothing. A hotspot's page is no confirmation.
      z.literal('').parse(await api.send('DELETE', url));
      return write;
  }
}

/** The write that takes the place of a refused one. A purchase that another phone has deleted is stored anew. */
export function mend(
  refused: Write,
  { purchase, replaces = refused.replaces }: Write,
): Write {
  if (refused.refusal === 'notFound') {
    return {
      kind: 'create',
      purchase: { ...purchase, id: nanoid() },
      replaces,
    };
  }
  return {
    kind: refused.kind === 'create' ? 'create' : 'update',
    purchase,
    replaces,
  };
}

export function newestFirst(first: Purchase, second: Purchase): number {
  return (
    second.date.localeCompare(first.date) ||
    second.createdAt.localeCompare(first.createdAt)
  );
}

/** The purchases as they stand after these writes. */
export function applyWrites(
  purchases: Purchase[],
  writes: Write[],
): Purchase[] {
  const byId = new Map(purchases.map(purchase => [purchase.id, purchase]));
  for (const { kind, purchase, replaces, refusal } of writes) {
    byId.set(purchase.id, purchase);
    const removedId = kind === 'delete' ? purchase.id : replaces;
    if (removedId && !refusal) {
      byId.delete(removedId);
    }
  }
  return [...byId.values()];
}
