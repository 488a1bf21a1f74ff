import type { CasesSummary, Return } from '@margenfox/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { BillRow, DashedRule } from '../../../design-system/components/Bill';
import { Button } from '../../../design-system/components/Button';
import { EmptyState } from '../../../design-system/components/EmptyState';
import { Card } from '../../../design-system/surfaces/Card';
import { useToast } from '../../../design-system/surfaces/Toast';
import { useCreateCase, useReturns } from '../../../hooks/losses';
import { useWords } from '../../../hooks/useWords';
import { joinFacts } from '../../../shared/utils/format';
import { ListBody } from '../../elements/ListBody';
import { ProductLine } from '../../elements/ProductLine';
import { ClaimableTotal } from './ClaimableTotal';
import { LossActions, LossHead, WINDOW_STATUSES } from './LossParts';

/** One tap, with no form and no question. The button then gives way to a link to the case. */
function ReturnActions({ item }: { item: Return }): ReactNode {
  const { t, format } = useWords();
  const navigation = useNavigation();
  const toast = useToast();
  const createCase = useCreateCase(() =>
    toast({
      text:
        item.window === 'early'
          ? t('losses.draftCreated', { day: format.day(item.claimableFrom) })
          : t('losses.caseCreated'),
    }),
  );

  const caseId = item.caseId ?? createCase.data;
  if (caseId) {
    return (
      <Button
        variant="outline"
        label={t('losses.viewCase')}
        onPress={() => navigation.navigate('CaseDetail', { id: caseId })}
      />
    );
  }
  const claim = {
    label: t('losses.createCase'),
    busy: createCase.isPending,
    onPress: () => createCase.mutate(item.id),
  };
  return (
    <LossActions
      path={`/returns/${item.id}`}
      claim={item.window !== 'closed' && claim}
    />
  );
}

function ReturnCard({ item }: { item: Return }): ReactNode {
  const { t, format } = useWords();
  return (
    <Card ribbon={WINDOW_STATUSES[item.window]}>
      <LossHead loss={item} />
      <ProductLine
        product={item}
        facts={joinFacts(
          item.orderRef,
          item.market,
          t('figures.unitCount', { count: item.units }),
        )}
      />
      <BillRow
        label={t(
          item.window === 'closed'
            ? 'losses.missedAmount'
            : 'cases.expectedPayout',
        )}
        value={format.euros(item.expectedPayout)}
      />
      <DashedRule />
      {/* The key keeps a recycled row from showing another return's case. */}
      <ReturnActions key={item.id} item={item} />
    </Card>
  );
}

export function ReturnList({
  summary,
}: {
  summary: CasesSummary | undefined;
}): ReactNode {
  const { t } = useWords();
  return (
    <ListBody
      read={useReturns()}
      keyOf={item => item.id}
      renderItem={item => <ReturnCard item={item} />}
      header={summary && <ClaimableTotal summary={summary} kind="returns" />}
      empty={
        summary?.returns.current ? (
          <EmptyState
            icon="done"
            status="success"
            title={t('losses.noReturns')}
            text={t('losses.noReturnsText')}
          />
        ) : null
      }
    />
  );
}
