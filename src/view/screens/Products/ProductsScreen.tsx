import { productStatusSchema, type ProductStatus } from '@margenfox/contract';
import { useState, type ReactNode } from 'react';
import { Chips } from '../../../design-system/components/Chips';
import { EmptyState } from '../../../design-system/components/EmptyState';
import { Column } from '../../../design-system/components/Layout';
import { useProductCounts, useProducts } from '../../../hooks/products';
import { useWords } from '../../../hooks/useWords';
import { joinFacts } from '../../../shared/utils/format';
import { ListBody, NoMatch } from '../../elements/ListBody';
import { Screen } from '../../elements/Screen';
import { SearchField } from '../../elements/SearchField';
import { SyncNotice } from '../../elements/SyncNotice';
import { ProductRow } from './ProductRow';

export function ProductsScreen(): ReactNode {
  const { t, format } = useWords();
  const [search, setSearch] = useState('');
  const [status, setStatus] = useState<ProductStatus>();
  const products = useProducts(search, status);
  const counts = useProductCounts().data;

  const statuses = productStatusSchema.options.map(value => ({
    value,
    label: joinFacts(
      t(`products.statuses.${value}`),
      counts && format.count(counts[value]),
    ),
  }));
  return (
    <Screen title={t('tabs.Products')} updatedAt={products.dataUpdatedAt}>
      <ListBody
        read={products}
        keyOf={product => product.id}
        renderItem={product => <ProductRow product={product} />}
        header={
          <>
            <SyncNotice />
            <Column gap="sm">
              <SearchField label={t('products.search')} onSearch={setSearch} />
              <Chips
                label={t('products.status')}
                options={[
                  { value: undefined, label: t('common.all') },
                  ...statuses,
                ]}
                chosen={status}
                onChoose={setStatus}
              />
            </Column>
          </>
        }
        empty={
          search || status ? (
            <NoMatch />
          ) : (
            <EmptyState
              icon="product"
              title={t('products.none')}
              text={t('products.noneText')}
            />
          )
        }
      />
    </Screen>
  );
}
