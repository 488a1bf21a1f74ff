import type { Purchase, PurchaseSource } from '@margenfox/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Badge, type BadgeProps } from '../../design-system/components/Badge';
import { IconTile } from '../../design-system/components/IconTile';
import { Column, Row } from '../../design-system/components/Layout';
import { SwipeAway } from '../../design-system/components/SwipeAway';
import { Text } from '../../design-system/components/Text';
import type { IconName } from '../../design-system/icons/Icon';
import { Card } from '../../design-system/surfaces/Card';
import { usePurchaseActions, useQueuedWrite } from '../../hooks/purchases';
import { useWords, type Words } from '../../hooks/useWords';
import type { Write } from '../../shared/services/purchaseWrites';
import { joinFacts } from '../../shared/utils/format';

export const SOURCE_ICONS: Record<PurchaseSource, IconName> = {
  manual: 'purchases',
  calculator: 'calculator',
  invoice: 'document',
  email: 'mail',
};

export function wordAmounts(
  { t, format }: Words,
  { quantity, unitCostNet, countedIn }: Purchase,
): string {
  const cost = format.unitCost(unitCostNet);
  if (quantity === null) {
    return t('purchases.lineTotal', { cost });
  }
  return t(
    countedIn === 'pieces' ? 'purchases.amountsInPieces' : 'purchases.amounts',
    { quantity: format.count(quantity), cost },
  );
}

/** What keeps a purchase from counting, if anything does. */
function badgeOf(
  { t }: Words,
  { needsReview, matchState }: Purchase,
  queued: Write | undefined,
): BadgeProps | null {
  if (queued?.refusal) {
    return {
      status: 'error',
      label: t(`purchases.refusals.${queued.refusal}`),
    };
  }
  if (queued) {
    return { status: 'info', label: t('purchases.waiting') };
  }
  if (needsReview) {
    return { status: 'warning', label: t('purchases.needsReview') };
  }
  if (matchState === 'matched') {
    return null;
  }
  return {
    status: matchState === 'lookingUp' ? 'info' : 'warning',
    label: t(`purchases.matchStates.${matchState}`),
  };
}

export function PurchaseRow({ purchase }: { purchase: Purchase }): ReactNode {
  const words = useWords();
  const { t, format } = words;
  const navigation = useNavigation();
  const { remove } = usePurchaseActions();
  const badge = badgeOf(words, purchase, useQueuedWrite(purchase.id));

  return (
    // The key keeps a recycled row from starting out swiped.
    <SwipeAway
      key={purchase.id}
      label={t('common.delete')}
      onSwiped={() => remove(purchase)}
    >
      <Card
        onPress={() => navigation.navigate('PurchaseEdit', { purchase })}
        accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
        onAccessibilityAction={() => remove(purchase)}
      >
        <Row gap="md">
          <IconTile icon={SOURCE_ICONS[purchase.source]} size={40} />
          <Column fill gap="xs" align="flex-start">
            <Text variant="title" numberOfLines={2}>
              {purchase.title || purchase.identifier}
            </Text>
            <Text variant="strong">{wordAmounts(words, purchase)}</Text>
            <Text variant="small" ink="second">
              {joinFacts(
                format.day(purchase.date),
                t(`purchases.sources.${purchase.source}`),
                purchase.supplier,
              )}
            </Text>
            {badge && <Badge {...badge} />}
          </Column>
        </Row>
      </Card>
    </SwipeAway>
  );
}
