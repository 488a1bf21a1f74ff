import type { Alert, ProductDetail } from '@margenfox/contract';
import type { ReactNode } from 'react';
import { Badge } from '../../../design-system/components/Badge';
import { InfoRow, SwitchRow } from '../../../design-system/components/Rows';
import type { IconName } from '../../../design-system/icons/Icon';
import { RowGroup, Section } from '../../../design-system/surfaces/Card';
import { useMonitoring, useNewAlerts } from '../../../hooks/products';
import { useWords } from '../../../hooks/useWords';
import { joinFacts } from '../../../shared/utils/format';

const ICONS: Record<Alert['type'], IconName> = {
  buyBoxLost: 'warning',
  newSeller: 'newSeller',
  priceDrop: 'priceDrop',
};

function AlertRow({
  alert,
  isNew,
}: {
  alert: Alert;
  isNew: boolean;
}): ReactNode {
  const { t, format } = useWords();
  const { type, oldValue, newValue } = alert;
  const changes = {
    buyBoxLost: null,
    newSeller: t('products.change', { before: oldValue, now: newValue }),
    priceDrop: t('products.change', {
      before: format.euros(oldValue),
      now: format.euros(newValue),
    }),
  };
  return (
    <InfoRow
      icon={ICONS[type]}
      status={isNew ? 'warning' : 'neutral'}
      label={t(`products.alerts.${type}`)}
      detail={joinFacts(alert.market, changes[type], format.time(alert.at))}
      end={isNew && <Badge status="warning" label={t('products.newAlert')} />}
    />
  );
}

export function Monitoring({ product }: { product: ProductDetail }): ReactNode {
  const { t } = useWords();
  const monitoring = useMonitoring(product.id);
  const newAlertIds = useNewAlerts(product);
  return (
    <Section title={t('products.monitoring')}>
      <RowGroup>
        <SwitchRow
          icon="bell"
          label={t('products.monitor')}
          detail={t('products.monitorText')}
          value={
            monitoring.isPending ? monitoring.variables : product.monitored
          }
          onChange={monitoring.mutate}
        />
        {product.alerts.map(alert => (
          <AlertRow
            key={alert.id}
            alert={alert}
            isNew={newAlertIds.includes(alert.id)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
