import type { CasesSummary, Finding } from '@margenfox/contract';
import type { ReactNode } from 'react';
import { Badge } from '../../../design-system/components/Badge';
import { Banner } from '../../../design-system/components/Banner';
import { BillRow, DashedRule } from '../../../design-system/components/Bill';
import { EmptyState } from '../../../design-system/components/EmptyState';
import { Column } from '../../../design-system/components/Layout';
import { Text } from '../../../design-system/components/Text';
import { Card } from '../../../design-system/surfaces/Card';
import { useToast } from '../../../design-system/surfaces/Toast';
import { useApproveFinding, useFindings } from '../../../hooks/losses';
import { useAutomation } from '../../../hooks/settings';
import { useWords } from '../../../hooks/useWords';
import { joinFacts } from '../../../shared/utils/format';
import { ListBody } from '../../elements/ListBody';
import { MissingPriceNotice } from '../../elements/MissingPriceNotice';
import { ProductLine } from '../../elements/ProductLine';
import { ClaimableTotal } from './ClaimableTotal';
import { LossActions, LossHead, WINDOW_STATUSES } from './LossParts';

function ManualSteps({ finding }: { finding: Finding }): ReactNode {
  const { t, format } = useWords();
  const facts = {
    fnsku: finding.fnsku,
    references: finding.references.join(', '),
    day: format.day(finding.occurredOn),
  };
  return (
    <Column gap="sm" align="flex-start">
      <Badge status="neutral" label={t('losses.manualOnly')} />
      <Text ink="second" selectable>
        {t(
          finding.caseType === 'inboundShortage'
            ? 'losses.inboundSteps'
            : 'losses.ledgerSteps',
          facts,
        )}
      </Text>
    </Column>
  );
}

interface Props {
  finding: Finding;
  opensByItself: boolean;
}

function FindingActions({ finding, opensByItself }: Props): ReactNode {
  const { t } = useWords();
  const toast = useToast();
  const approve = useApproveFinding(({ caseId }) =>
    toast({ text: t(caseId ? 'losses.caseCreated' : 'losses.limitReached') }),
  );
  const canOpen = finding.autoOpenable && finding.window === 'open';
  const isApproved = canOpen && finding.state === 'approved';
  const claim = {
    label: t(isApproved ? 'losses.openNow' : 'losses.approve'),
    busy: approve.isPending,
    onPress: () => approve.mutate(finding.id),
  };
  return (
    <>
      {isApproved && (
        <Banner
          status="info"
          icon="clock"
          text={t(
            opensByItself
              ? 'losses.approvedOpensLater'
              : 'losses.approvedOpenYourself',
          )}
        />
      )}
      <LossActions
        path={`/findings/${finding.id}`}
        claim={canOpen && !(isApproved && opensByItself) && claim}
      />
    </>
  );
}

function FindingCard({ finding, opensByItself }: Props): ReactNode {
  const { t, format } = useWords();
  const isOpen = finding.window === 'open';
  return (
    <Card ribbon={WINDOW_STATUSES[finding.window]}>
      <LossHead loss={finding} />
      <ProductLine
        product={finding}
        facts={joinFacts(
          t('figures.unitCount', { count: finding.units }),
          format.day(finding.occurredOn),
        )}
      />
      <BillRow
        label={t(isOpen ? 'losses.estimatedAmount' : 'losses.missedAmount')}
        value={format.euros(finding.estimatedAmount)}
      />
      {isOpen && finding.estimatedAmount === null && (
        <MissingPriceNotice loss={finding} />
      )}
      {isOpen && !finding.autoOpenable && <ManualSteps finding={finding} />}
      <DashedRule />
      <FindingActions
        key={finding.id}
        finding={finding}
        opensByItself={opensByItself}
      />
    </Card>
  );
}

export function FindingList({
  summary,
}: {
  summary: CasesSummary | undefined;
}): ReactNode {
  const { t } = useWords();
  const opensByItself = useAutomation().data?.autoOpenApproved ?? false;
  return (
    <ListBody
      read={useFindings()}
      keyOf={finding => finding.id}
      renderItem={finding => (
        <FindingCard finding={finding} opensByItself={opensByItself} />
      )}
      header={summary && <ClaimableTotal summary={summary} kind="findings" />}
      empty={
        summary?.findings.current ? (
          <EmptyState
            icon="done"
            status="success"
            title={t('losses.noFindings')}
            text={t('losses.noFindingsText')}
          />
        ) : null
      }
    />
  );
}
