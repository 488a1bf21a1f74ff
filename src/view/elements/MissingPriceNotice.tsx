import type { Loss } from '@margenfox/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Banner } from '../../design-system/components/Banner';
import { useWords } from '../../hooks/useWords';

export function MissingPriceNotice({ loss }: { loss: Loss }): ReactNode {
  const { t } = useWords();
  const navigation = useNavigation();

  function addPurchase(): void {
    navigation.navigate('PurchaseEdit', {
      draft: {
        source: 'manual',
        identifier: loss.asin,
        product: loss,
        uncostedSince: loss.costedOn,
      },
    });
  }
  return (
    <Banner
      status="warning"
      text={t('losses.noPrice')}
      action={{ label: t('losses.addPrice'), onPress: addPurchase }}
    />
  );
}
