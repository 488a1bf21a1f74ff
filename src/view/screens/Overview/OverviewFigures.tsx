import type { Overview } from '@margenfox/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { BillRow } from '../../../design-system/components/Bill';
import { EmptyState } from '../../../design-system/components/EmptyState';
import { Row } from '../../../design-system/components/Layout';
import { Text } from '../../../design-system/components/Text';
import { Icon, type IconName } from '../../../design-system/icons/Icon';
import { Card } from '../../../design-system/surfaces/Card';
import { space } from '../../../design-system/tokens/spacing';
import { useMe } from '../../../hooks/account';
import { useWords } from '../../../hooks/useWords';
import { ProfitChart } from '../../elements/ProfitChart';
import { ProfitHero } from '../../elements/ProfitHero';

function Tile({
  icon,
  label,
  value,
}: {
  icon: IconName;
  label: string;
  value: string;
}): ReactNode {
  return (
    <Card accessible style={styles.tile}>
      <Row gap="xs">
        <Icon name={icon} ink="link" size={16} />
        <Text variant="small" ink="second">
          {label}
        </Text>
      </Row>
      <Text variant="amount">{value}</Text>
    </Card>
  );
}

export function OverviewFigures({
  overview,
}: {
  overview: Overview;
}): ReactNode {
  const { t, format } = useWords();
  const isSyncBroken = useMe().data?.sellerAccount?.syncState === 'error';

  // Finding nothing means "no sales" only if everything has been read.
  if (overview.units === 0 && (isSyncBroken || overview.missingBefore)) {
    return (
      <EmptyState
        icon="sync"
        title={t('overview.notRead')}
        text={t('overview.notReadText')}
      />
    );
  }
  return (
    <>
      {overview.units === 0 ? (
        <EmptyState
          icon="chart"
          title={t('overview.noSales')}
          text={t('overview.noSalesText')}
        />
      ) : (
        <>
          <ProfitHero figures={overview} />
          <Row wrap gap="md" align="stretch">
            <Tile
              icon="revenue"
              label={t('figures.grossRevenue')}
              value={format.euros(overview.revenue)}
            />
            <Tile
              icon="units"
              label={t('figures.unitsSold')}
              value={format.count(overview.units)}
            />
          </Row>
          <ProfitChart days={overview.days} />
        </>
      )}
      <Card>
        <Text variant="small" ink="second">
          {t('overview.leftOut')}
        </Text>
        <BillRow
          label={t('overview.refunds')}
          value={format.euros(overview.refunds)}
        />
        {overview.reimbursements !== null && (
          <BillRow
            label={t('overview.reimbursements')}
            value={format.euros(overview.reimbursements)}
          />
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ tile: { flexGrow: 1, gap: space.xs } });
