import type { ReactNode } from 'react';
import { Button } from '../../../design-system/components/Button';
import { EmptyState } from '../../../design-system/components/EmptyState';
import { InfoRow } from '../../../design-system/components/Rows';
import { Text } from '../../../design-system/components/Text';
import { Card, RowGroup } from '../../../design-system/surfaces/Card';
import { useToast } from '../../../design-system/surfaces/Toast';
import { useOrderMail, useRenewOrderMail } from '../../../hooks/imports';
import { useWords } from '../../../hooks/useWords';
import { useServices } from '../../../shared/context/contexts';
import { ReadBody } from '../../elements/ReadBody';
import { ConfirmButton } from '../../elements/ConfirmButton';
import { Screen } from '../../elements/Screen';

function Instructions({ address }: { address: string }): ReactNode {
  const { t } = useWords();
  const { copyText } = useServices();
  const toast = useToast();
  const renew = useRenewOrderMail();

  function copy(): void {
    copyText(address);
    toast({ text: t('imports.copied') });
  }

  return (
    <>
      <Card>
        <Text variant="label" ink="second">
          {t('imports.yourAddress')}
        </Text>
        <Text variant="title" selectable>
          {address}
        </Text>
        <Button icon="copy" label={t('imports.copy')} onPress={copy} />
      </Card>
      <RowGroup>
        <InfoRow
          icon="mail"
          label={t('imports.stepForward')}
          detail={t('imports.stepForwardText')}
        />
        <InfoRow
          icon="done"
          label={t('imports.stepReview')}
          detail={t('imports.stepReviewText')}
        />
        <InfoRow
          icon="lock"
          label={t('imports.stepSecret')}
          detail={t('imports.stepSecretText')}
        />
      </RowGroup>
      <ConfirmButton
        variant="text"
        icon="mail"
        words={t('imports.renew', { returnObjects: true })}
        busy={renew.isPending}
        onConfirm={renew.mutate}
      />
    </>
  );
}

export function OrderMailScreen(): ReactNode {
  const { t } = useWords();
  const read = useOrderMail();
  return (
    <Screen title={t('imports.orderMail')} updatedAt={read.dataUpdatedAt}>
      <ReadBody read={read} skeleton={[140, 220]}>
        {({ address }) =>
          address ? (
            <Instructions address={address} />
          ) : (
            <EmptyState
              icon="mail"
              title={t('imports.noMail')}
              text={t('imports.noMailText')}
            />
          )
        }
      </ReadBody>
    </Screen>
  );
}
