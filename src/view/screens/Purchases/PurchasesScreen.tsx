import { useState, type ReactNode } from 'react';
import { EmptyState } from '../../../design-system/components/EmptyState';
import { usePurchases } from '../../../hooks/purchases';
import { useWords } from '../../../hooks/useWords';
import { ListBody, NoMatch } from '../../elements/ListBody';
import { PurchaseRow } from '../../elements/PurchaseRow';
import { Screen } from '../../elements/Screen';
import { SearchField } from '../../elements/SearchField';
import { ActionTiles } from './ActionTiles';
import { OpenImports } from './OpenImports';

export function PurchasesScreen(): ReactNode {
  const { t } = useWords();
  const [search, setSearch] = useState('');
  const { read, purchases } = usePurchases(search);
  return (
    <Screen title={t('purchases.title')} updatedAt={read.dataUpdatedAt}>
      <ListBody
        read={read}
        items={purchases}
        keyOf={purchase => purchase.id}
        renderItem={purchase => <PurchaseRow purchase={purchase} />}
        header={
          <>
            <ActionTiles />
            <OpenImports />
            <SearchField label={t('purchases.search')} onSearch={setSearch} />
          </>
        }
        empty={
          search ? (
            <NoMatch />
          ) : (
            <EmptyState
              icon="purchases"
              title={t('purchases.none')}
              text={t('purchases.noneText')}
            />
          )
        }
      />
    </Screen>
  );
}
