import type { Product } from '@margenfox/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Badge } from '../../../design-system/components/Badge';
import { DashedRule } from '../../../design-system/components/Bill';
import { Column, Row } from '../../../design-system/components/Layout';
import { Text } from '../../../design-system/components/Text';
import { Card } from '../../../design-system/surfaces/Card';
import { useWords } from '../../../hooks/useWords';
import { usePeriod } from '../../../shared/context/contexts';
import { joinFacts } from '../../../shared/utils/format';
import { ProductLine } from '../../elements/ProductLine';
import { ProductStatusBadge } from '../../elements/ProductStatusBadge';
import { profitInk } from '../../elements/profitInk';

function Profit({ product }: { product: Product }): ReactNode {
  const { t, format } = useWords();
  const [{ period }] = usePeriod();
  const isIncomplete =
    product.uncostedUnits > 0 || product.missingBefore !== null;
  const isProvisional =
    product.estimatedUnits + product.waitingUnits > 0 &&
    product.profit !== null;
  const amount = format.euros(product.profit);
  return (
    <Column align="flex-end">
      {isIncomplete ? (
        <Text variant="strong" ink="warning">
          {t('figures.incomplete')}
        </Text>
      ) : (
        <Text variant="amount" ink={profitInk(product.profit)}>
          {isProvisional ? t('figures.about', { amount }) : amount}
        </Text>
      )}
      <Text variant="small" ink="third">
        {joinFacts(t('figures.profit'), t(`overview.periods.${period}`))}
      </Text>
    </Column>
  );
}

export function ProductRow({ product }: { product: Product }): ReactNode {
  const { t, format } = useWords();
  const navigation = useNavigation();
  return (
    <Card
      onPress={() => navigation.navigate('ProductDetail', { id: product.id })}
    >
      <ProductLine
        product={product}
        facts={joinFacts(product.asin, product.ean)}
      />
      <DashedRule />
      <Row>
        <Column fill gap="xs">
          <Row wrap gap="xs">
            <ProductStatusBadge status={product.status} />
            {product.unreadAlerts > 0 && (
              <Badge
                status="warning"
                label={t('products.newAlerts', { count: product.unreadAlerts })}
              />
            )}
          </Row>
          <Text variant="small" ink="second">
            {t('products.stockLine', {
              available: format.count(product.stockAvailable),
              inbound: format.count(product.stockInbound),
            })}
          </Text>
        </Column>
        <Profit product={product} />
      </Row>
    </Card>
  );
}
