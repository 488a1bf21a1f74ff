import type { ProductDetail } from '@margenfox/contract';
import type { ReactNode } from 'react';
import { BillRow } from '../../../design-system/components/Bill';
import { Card, Section } from '../../../design-system/surfaces/Card';
import { useProduct } from '../../../hooks/products';
import { useWords } from '../../../hooks/useWords';
import type { ScreenProps } from '../../../navigation/routes';
import { joinFacts } from '../../../shared/utils/format';
import { ReadBody } from '../../elements/ReadBody';
import { ProductLine } from '../../elements/ProductLine';
import { ProductStatusBadge } from '../../elements/ProductStatusBadge';
import { ProfitChart } from '../../elements/ProfitChart';
import { ProfitHero } from '../../elements/ProfitHero';
import { Screen } from '../../elements/Screen';
import { SyncNotice } from '../../elements/SyncNotice';
import { BuyBox } from './BuyBox';
import { Costs } from './Costs';
import { Monitoring } from './Monitoring';

function Stock({ product }: { product: ProductDetail }): ReactNode {
  const { t, format } = useWords();
  return (
    <Section title={t('products.stock')}>
      <Card>
        <BillRow
          label={t('products.available')}
          value={format.count(product.stockAvailable)}
        />
        <BillRow
          label={t('products.inbound')}
          value={format.count(product.stockInbound)}
        />
        <BillRow
          label={t('products.soldInPeriod')}
          value={format.count(product.missingBefore ? null : product.units)}
        />
      </Card>
    </Section>
  );
}

export function ProductDetailScreen({
  route,
}: ScreenProps<'ProductDetail'>): ReactNode {
  const { t } = useWords();
  const read = useProduct(route.params.id);
  return (
    <Screen title={t('products.product')} updatedAt={read.dataUpdatedAt}>
      <ReadBody read={read} header={<SyncNotice />} skeleton={[76, 200, 220]}>
        {product => (
          <>
            <Card>
              <ProductLine
                product={product}
                facts={joinFacts(product.asin, product.ean)}
                end={<ProductStatusBadge status={product.status} />}
              />
            </Card>
            <ProfitHero figures={product} />
            <Monitoring product={product} />
            <BuyBox offers={product.offers} />
            <ProfitChart days={product.days} />
            <Stock product={product} />
            <Costs product={product} />
          </>
        )}
      </ReadBody>
    </Screen>
  );
}
