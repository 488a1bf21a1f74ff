import type { ProductDetail } from '@margenfox/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { InfoRow, MenuRow } from '../../../design-system/components/Rows';
import { Text } from '../../../design-system/components/Text';
import { RowGroup, Section } from '../../../design-system/surfaces/Card';
import { useWithQueuedEdits } from '../../../hooks/purchases';
import { useWords } from '../../../hooks/useWords';
import { joinFacts } from '../../../shared/utils/format';
import { wordAmounts } from '../../elements/PurchaseRow';

export function Costs({ product }: { product: ProductDetail }): ReactNode {
  const words = useWords();
  const { t, format } = words;
  const navigation = useNavigation();
  const purchases = useWithQueuedEdits(product.purchases);
  return (
    <Section title={t('purchases.title')}>
      <RowGroup>
        <InfoRow
          label={t('products.averageCost')}
          end={
            <Text variant="amount">{format.unitCost(product.averageCost)}</Text>
          }
        />
        {purchases.map(purchase => (
          <MenuRow
            key={purchase.id}
            label={wordAmounts(words, purchase)}
            detail={joinFacts(format.day(purchase.date), purchase.supplier)}
            onPress={() => navigation.navigate('PurchaseEdit', { purchase })}
          />
        ))}
        <MenuRow
          icon="add"
          label={t('purchases.add')}
          onPress={() =>
            navigation.navigate('PurchaseEdit', {
              draft: { source: 'manual', identifier: product.asin, product },
            })
          }
        />
      </RowGroup>
    </Section>
  );
}
