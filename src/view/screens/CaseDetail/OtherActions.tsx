import { OPEN_CASE_STATES, type CaseDetail } from '@margenfox/contract';
import { useState, type ReactNode } from 'react';
import { Linking } from 'react-native';
import {
  Button,
  type ButtonProps,
} from '../../../design-system/components/Button';
import { Column } from '../../../design-system/components/Layout';
import { useCaseStep } from '../../../hooks/cases';
import { useWords } from '../../../hooks/useWords';
import { CaseNumberDialog } from '../../elements/CaseNumberDialog';
import { ConfirmButton } from '../../elements/ConfirmButton';

export function NumberButton({
  detail,
  variant,
}: {
  detail: CaseDetail;
  variant: ButtonProps['variant'];
}): ReactNode {
  const { t } = useWords();
  const record = useCaseStep(detail.id, 'number');
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <Button
        variant={variant}
        label={t(
          detail.externalCaseId ? 'cases.changeNumber' : 'cases.enterNumber',
        )}
        busy={record.isPending}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <CaseNumberDialog
          onSave={externalCaseId => record.mutate({ externalCaseId })}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

export function OtherActions({ detail }: { detail: CaseDetail }): ReactNode {
  const { t } = useWords();
  const close = useCaseStep(detail.id, 'close');
  return (
    <Column gap="xs">
      {detail.externalCaseId !== null && (
        <Button
          variant="outline"
          icon="external"
          label={t('cases.openInSellerCentral')}
          onPress={() => Linking.openURL(detail.sellerCentralUrl)}
        />
      )}
      {detail.standing !== 'sellerToFile' && detail.standing !== 'paid' && (
        <NumberButton detail={detail} variant="text" />
      )}
      {OPEN_CASE_STATES.includes(detail.state) && (
        <ConfirmButton
          variant="dangerText"
          icon="close"
          words={t('cases.close', { returnObjects: true })}
          busy={close.isPending}
          onConfirm={() => close.mutate({})}
        />
      )}
    </Column>
  );
}
