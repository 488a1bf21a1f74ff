import type { Case, CaseGroup } from '@margenfox/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { BillRow, DashedRule } from '../../../design-system/components/Bill';
import { EmptyState } from '../../../design-system/components/EmptyState';
import { Column } from '../../../design-system/components/Layout';
import { Text } from '../../../design-system/components/Text';
import { Card } from '../../../design-system/surfaces/Card';
import { Hero } from '../../../design-system/surfaces/Hero';
import { useCases } from '../../../hooks/cases';
import { useWords } from '../../../hooks/useWords';
import { joinFacts } from '../../../shared/utils/format';
import { ListBody } from '../../elements/ListBody';
import { CaseStatus, statusOfCase } from '../../elements/CaseStatus';

function CaseCard({
  item,
  group,
}: {
  item: Case;
  group: CaseGroup;
}): ReactNode {
  const { t, format } = useWords();
  const navigation = useNavigation();
  const { lastMessage } = item;
  return (
    <Card
      ribbon={statusOfCase(item)}
      onPress={() => navigation.navigate('CaseDetail', { id: item.id })}
    >
      <CaseStatus item={item} />
      <DashedRule />
      {group === 'open' && lastMessage ? (
        <Column gap="xs">
          <Text variant="caption" ink="third">
            {joinFacts(
              t(`cases.authors.${lastMessage.author}`),
              format.time(lastMessage.at),
            )}
          </Text>
          <Text variant="small" ink="second" numberOfLines={2}>
            {lastMessage.body.replace(/\s+/g, ' ')}
          </Text>
        </Column>
      ) : (
        <BillRow
          label={t('cases.reimbursed')}
          value={format.euros(item.reimbursed)}
        />
      )}
    </Card>
  );
}

export function CaseList({
  group,
  recovered,
}: {
  group: CaseGroup;
  recovered?: string;
}): ReactNode {
  const { t, format } = useWords();
  return (
    <ListBody
      read={useCases(group)}
      keyOf={item => item.id}
      renderItem={item => <CaseCard item={item} group={group} />}
      header={
        recovered !== undefined && (
          <Hero
            label={t('cases.recovered')}
            icon="reimbursement"
            figure={format.euros(recovered)}
          />
        )
      }
      empty={
        <EmptyState
          icon="reimbursement"
          title={t(`cases.none.${group}`)}
          text={t(`cases.noneText.${group}`)}
        />
      }
    />
  );
}
