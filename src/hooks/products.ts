import {
  productCountsSchema,
  productDetailSchema,
  productSchema,
  type Product,
  type ProductCounts,
  type ProductDetail,
  type ProductStatus,
} from '@margenfox/contract';
import { useEffect, useState } from 'react';
import { usePeriod, useSession } from '../shared/context/contexts';
import {
  useList,
  useRead,
  useWrite,
  type ListRead,
  type Read,
  type Write,
} from './requests';

const ON_SCREEN_MS = 5000;

export function useProducts(
  search: string,
  status: ProductStatus | undefined,
): ListRead<Product> {
  const [period] = usePeriod();
  return useList('/products', productSchema, {
    params: { ...period, status, search },
    saved: search === '',
  });
}

/** The seller's own product with this ASIN or EAN, if there is exactly one. */
export function useOwnProduct(identifier: string | null): Product | undefined {
  const { data = [] } = useList('/products', productSchema, {
    params: { search: identifier },
    enabled: identifier !== null,
    saved: false,
  });
  const matches = data.filter(
    product => product.asin === identifier || product.ean === identifier,
  );
  return matches.length === 1 ? matches[0] : undefined;
}

export function useProductCounts(): Read<ProductCounts> {
  return useRead('/products/counts', productCountsSchema);
}

export function useProduct(id: string): Read<ProductDetail> {
  const [period] = usePeriod();
  return useRead(`/products/${id}`, productDetailSchema, {
    params: period,
    pollMs: () => ON_SCREEN_MS,
  });
}

export function useMonitoring(id: string): Write<boolean> {
  const { queryClient } = useSession();
  return useWrite(
    (api, monitored: boolean) =>
      api.send('PUT', `/products/${id}/monitoring`, { monitored }),
    (_answer, monitored) =>
      queryClient.setQueriesData<ProductDetail>(
        { queryKey: [`/products/${id}`] },
        product => product && { ...product, monitored },
      ),
  );
}

/** Reports a product's alerts as seen. Returns the ids of those that were new on this visit. */
export function useNewAlerts({ id, alerts }: ProductDetail): string[] {
  const { api } = useSession();
  const [newIds, setNewIds] = useState<string[]>([]);
  useEffect(() => {
    const ids = alerts.filter(alert => !alert.read).map(alert => alert.id);
    if (ids.length > 0) {
      setNewIds(known => [...known, ...ids]);
      // If this fails, they are simply still new on the next visit.
      Promise.allSettled([
        api.send('POST', `/products/${id}/alerts/seen`, { ids }),
      ]);
    }
  }, [api, id, alerts]);
  return newIds;
}
