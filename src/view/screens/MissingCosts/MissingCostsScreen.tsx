import type { MissingCost } from '@margenfox/contract';
import type { ReactNode } from 'react';
import { EmptyState } from '../../../design-system/components/EmptyState';
import { Text } from '../../../design-system/components/Text';
import { Icon } from '../../../design-system/icons/Icon';
import { Card } from '../../../design-system/surfaces/Card';
import { useMissingCosts } from '../../../hooks/overview';
import { useQueuedWrites } from '../../../hooks/purchases';
import { useWords } from '../../../hooks/useWords';
import type { ScreenProps } from '../../../navigation/routes';
import { ListBody } from '../../elements/ListBody';
import { ProductLine } from '../../elements/ProductLine';
import { Screen } from '../../elements/Screen';

export function MissingCostsScreen({
  navigation,
}: ScreenProps<'MissingCosts'>): ReactNode {
  const { t, format } = useWords();
  const missingCosts = useMissingCosts();
  const waitingAsins = useQueuedWrites()
    .filter(write => write.kind !== 'delete' && !write.refusal)
    .map(write => write.purchase.asin);

  function addPurchase(product: MissingCost): void {
    navigation.navigate('PurchaseEdit', {
      draft: {
        source: 'manual',
        identifier: product.asin,
        product,
        quantity: product.units,
        uncostedSince: product.firstSoldOn,
      },
    });
  }

  return (
    <Screen
      title={t('overview.missingCosts')}
      updatedAt={missingCosts.dataUpdatedAt}
    >
      <ListBody
        read={missingCosts}
        keyOf={product => product.productId}
        empty={
          <EmptyState
            icon="done"
            status="success"
            title={t('overview.allCosted')}
            text={t('overview.allCostedText')}
          />
        }
        renderItem={product => (
          <Card onPress={() => addPurchase(product)}>
            <ProductLine
              product={product}
              facts={t('overview.uncostedSince', {
                count: product.units,
                day: format.day(product.firstSoldOn),
              })}
              end={<Icon name="forward" ink="third" />}
            />
            {waitingAsins.includes(product.asin) && (
              <Text variant="label" ink="info">
                {t('overview.purchaseWaiting')}
              </Text>
            )}
          </Card>
        )}
      />
    </Screen>
  );
}
