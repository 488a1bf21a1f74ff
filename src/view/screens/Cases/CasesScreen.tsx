import { useState, type ReactNode } from 'react';
import { IconButton } from '../../../design-system/components/IconButton';
import { Column } from '../../../design-system/components/Layout';
import { Segments } from '../../../design-system/components/Segments';
import { useTheme } from '../../../design-system/theme';
import { space } from '../../../design-system/tokens/spacing';
import { useCasesSummary } from '../../../hooks/cases';
import { useWords } from '../../../hooks/useWords';
import type { TabProps } from '../../../navigation/routes';
import { Screen } from '../../elements/Screen';
import { CaseList } from './CaseList';
import { FindingList } from './FindingList';
import { ReturnList } from './ReturnList';

type Segment = 'found' | 'open' | 'resolved' | 'returns';

export function CasesScreen({ navigation }: TabProps<'Cases'>): ReactNode {
  const { t } = useWords();
  const { gutter } = useTheme();
  const [segment, setSegment] = useState<Segment>('found');
  const { data: summary, dataUpdatedAt } = useCasesSummary();

  return (
    <Screen
      title={t('tabs.Cases')}
      updatedAt={dataUpdatedAt}
      action={
        <IconButton
          icon="automation"
          label={t('automation.title')}
          onPress={() => navigation.navigate('Automation')}
        />
      }
    >
      <Column style={{ marginHorizontal: gutter, marginTop: space.md }}>
        <Segments<Segment>
          label={t('tabs.Cases')}
          chosen={segment}
          onChoose={setSegment}
          options={[
            {
              value: 'found',
              label: t('cases.segments.found'),
              count: summary?.findings.count,
            },
            {
              value: 'open',
              label: t('cases.segments.open'),
              count: summary?.casesNeedingSeller,
            },
            { value: 'resolved', label: t('cases.segments.resolved') },
            {
              value: 'returns',
              label: t('cases.segments.returns'),
              count: summary?.returns.count,
            },
          ]}
        />
      </Column>
      {segment === 'found' && <FindingList summary={summary} />}
      {segment === 'open' && <CaseList group="open" />}
      {segment === 'resolved' && (
        <CaseList group="resolved" recovered={summary?.recovered} />
      )}
      {segment === 'returns' && <ReturnList summary={summary} />}
    </Screen>
  );
}
