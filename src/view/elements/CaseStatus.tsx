import { NEEDS_SELLER, type Case, type CaseState } from '@margenfox/contract';
import type { ReactNode } from 'react';
import { Badge } from '../../design-system/components/Badge';
import { Row } from '../../design-system/components/Layout';
import { Text } from '../../design-system/components/Text';
import type { Status } from '../../design-system/tokens/colors';
import { useWords } from '../../hooks/useWords';
import { joinFacts } from '../../shared/utils/format';
import { ProductLine } from './ProductLine';

const STATUSES: Record<CaseState, Status> = {
  draft: 'neutral',
  opened: 'info',
  awaitingReply: 'warning',
  answered: 'info',
  reimbursed: 'success',
  rejected: 'error',
  closed: 'neutral',
};

export function statusOfCase({ state, standing }: Case): Status {
  return NEEDS_SELLER.includes(standing) ? 'warning' : STATUSES[state];
}

/** The head of a case's card: reference, state, product, and what it waits for or how it ended. */
export function CaseStatus({ item }: { item: Case }): ReactNode {
  const { t, format } = useWords();
  return (
    <>
      <Row wrap justify="space-between">
        <Text variant="label" ink="second">
          {item.reference}
        </Text>
        <Row gap="xs">
          {item.tooLow && <Badge status="error" label={t('cases.tooLow')} />}
          <Badge
            status={statusOfCase(item)}
            label={t(`cases.states.${item.state}`)}
          />
        </Row>
      </Row>
      <ProductLine
        product={item}
        facts={joinFacts(
          t(`losses.types.${item.caseType}`),
          t('figures.unitCount', { count: item.units }),
        )}
      />
      <Text variant="label">
        {t(`cases.standings.${item.standing}`, {
          day: format.day(item.claimableFrom),
        })}
      </Text>
    </>
  );
}
