import { MARKETS, type Market } from '@margenfox/contract';
import { useState, type ReactNode } from 'react';
import { Chips } from '../../../design-system/components/Chips';
import { Column } from '../../../design-system/components/Layout';
import { useOverview } from '../../../hooks/overview';
import { useWords } from '../../../hooks/useWords';
import { ReadBody } from '../../elements/ReadBody';
import { Screen } from '../../elements/Screen';
import { SyncNotice } from '../../elements/SyncNotice';
import { OverviewFigures } from './OverviewFigures';
import { PeriodChips } from './PeriodChips';

export function OverviewScreen(): ReactNode {
  const { t } = useWords();
  const [market, setMarket] = useState<Market>();
  const overview = useOverview(market);
  const markets = [
    { value: undefined, label: t('common.all') },
    ...MARKETS.map(value => ({ value, label: value })),
  ];

  return (
    <Screen title={t('tabs.Overview')} updatedAt={overview.dataUpdatedAt}>
      <ReadBody
        read={overview}
        skeleton={[220, 88, 220]}
        header={
          <>
            <SyncNotice />
            <Column>
              <PeriodChips />
              <Chips
                label={t('overview.marketplace')}
                options={markets}
                chosen={market}
                onChoose={setMarket}
              />
            </Column>
          </>
        }
      >
        {figures => <OverviewFigures overview={figures} />}
      </ReadBody>
    </Screen>
  );
}
