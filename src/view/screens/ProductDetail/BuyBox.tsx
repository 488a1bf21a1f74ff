import type { Offer } from '@margenfox/contract';
import type { ReactNode } from 'react';
import { Badge } from '../../../design-system/components/Badge';
import { Column } from '../../../design-system/components/Layout';
import { InfoRow } from '../../../design-system/components/Rows';
import { Text } from '../../../design-system/components/Text';
import { RowGroup, Section } from '../../../design-system/surfaces/Card';
import { useWords } from '../../../hooks/useWords';
import { joinFacts } from '../../../shared/utils/format';

function Owner({ offer }: { offer: Offer }): ReactNode {
  const { t } = useWords();
  if (offer.buyBoxIsOurs) {
    return <Badge status="success" label={t('products.owner.you')} />;
  }
  return (
    <Badge
      status="warning"
      label={t(
        offer.buyBoxPrice ? 'products.owner.rival' : 'products.owner.nobody',
      )}
    />
  );
}

export function BuyBox({ offers }: { offers: Offer[] }): ReactNode {
  const { t, format } = useWords();
  return (
    <Section title={t('products.buyBox')}>
      <RowGroup>
        {offers.length === 0 && (
          <InfoRow
            icon="clock"
            status="neutral"
            label={t('products.noOffers')}
          />
        )}
        {offers.map(offer => (
          <InfoRow
            key={offer.market}
            label={t(`markets.${offer.market}`)}
            detail={joinFacts(
              t('products.sellers', { count: offer.sellerCount }),
              format.time(offer.updatedAt),
            )}
            end={
              <Column gap="xs" align="flex-end">
                <Text variant="strong">{format.euros(offer.buyBoxPrice)}</Text>
                <Owner offer={offer} />
              </Column>
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}
