import { OPEN_CASE_STATES, type CaseDetail } from '@margenfox/contract';
import type { ReactNode } from 'react';
import { Banner } from '../../../design-system/components/Banner';
import { BillRow, BillTotal } from '../../../design-system/components/Bill';
import { Text } from '../../../design-system/components/Text';
import { Card } from '../../../design-system/surfaces/Card';
import { useCase } from '../../../hooks/cases';
import { useWords } from '../../../hooks/useWords';
import type { ScreenProps } from '../../../navigation/routes';
import { ReadBody } from '../../elements/ReadBody';
import { CaseStatus, statusOfCase } from '../../elements/CaseStatus';
import { MissingPriceNotice } from '../../elements/MissingPriceNotice';
import { Screen } from '../../elements/Screen';
import { AnswerForm, FileYourself, FollowUp } from './NextSteps';
import { OtherActions } from './OtherActions';
import { Timeline } from './Timeline';

function Amounts({ detail }: { detail: CaseDetail }): ReactNode {
  const { t, format } = useWords();
  return (
    <Card>
      {detail.externalCaseId !== null && (
        <BillRow label={t('cases.number')} value={detail.externalCaseId} />
      )}
      {detail.orderRef !== null && (
        <BillRow label={t('cases.order')} value={detail.orderRef} />
      )}
      <BillRow
        label={t('cases.claimed')}
        value={format.euros(detail.claimed)}
      />
      {detail.returnId !== null && (
        <BillRow
          label={t('cases.expectedPayout')}
          value={format.euros(detail.expectedPayout)}
        />
      )}
      {detail.unitsInKind > 0 && (
        <BillRow
          label={t('cases.inKind')}
          value={t('figures.unitCount', { count: detail.unitsInKind })}
        />
      )}
      <BillTotal
        label={t('cases.reimbursed')}
        value={format.euros(detail.reimbursed)}
        ink={detail.tooLow ? 'error' : 'main'}
      />
      {detail.tooLow && <Banner status="error" text={t('cases.tooLowText')} />}
      {detail.claimed === null && <MissingPriceNotice loss={detail} />}
      {OPEN_CASE_STATES.includes(detail.state) && (
        <Text variant="small" ink="third">
          {t(detail.returnId ? 'cases.returnAmounts' : 'cases.amazonDecides')}
        </Text>
      )}
    </Card>
  );
}

export function CaseDetailScreen({
  route,
}: ScreenProps<'CaseDetail'>): ReactNode {
  const { t } = useWords();
  const read = useCase(route.params.id);
  return (
    <Screen title={t('cases.case')} updatedAt={read.dataUpdatedAt}>
      <ReadBody read={read} skeleton={[150, 170, 220]}>
        {detail => (
          <>
            <Card ribbon={statusOfCase(detail)}>
              <CaseStatus item={detail} />
              {(detail.standing === 'sellerToFile' ||
                detail.standing === 'sellerToSend') && (
                <FileYourself detail={detail} />
              )}
            </Card>
            {detail.standing === 'sellerToAnswer' && (
              <AnswerForm detail={detail} />
            )}
            <Amounts detail={detail} />
            {detail.followUp !== null && <FollowUp detail={detail} />}
            {detail.messages.length > 0 && (
              <Timeline messages={detail.messages} />
            )}
            <OtherActions detail={detail} />
          </>
        )}
      </ReadBody>
    </Screen>
  );
}
