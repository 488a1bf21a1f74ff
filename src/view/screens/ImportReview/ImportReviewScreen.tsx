import type { Import } from '@margenfox/contract';
import type { ReactNode } from 'react';
import { Banner } from '../../../design-system/components/Banner';
import { BillRow } from '../../../design-system/components/Bill';
import { EmptyState } from '../../../design-system/components/EmptyState';
import { Text } from '../../../design-system/components/Text';
import { Card, Section } from '../../../design-system/surfaces/Card';
import { useDiscardImport, useImport } from '../../../hooks/imports';
import { useQueuedWrites, useWithQueuedEdits } from '../../../hooks/purchases';
import { useWords } from '../../../hooks/useWords';
import type { ScreenProps } from '../../../navigation/routes';
import { ReadBody } from '../../elements/ReadBody';
import { ConfirmButton } from '../../elements/ConfirmButton';
import { PurchaseRow } from '../../elements/PurchaseRow';
import { Screen } from '../../elements/Screen';
import { TotalCheck } from '../../elements/TotalCheck';

function Lines({ document }: { document: Import }): ReactNode {
  const { t, format } = useWords();
  const lines = useWithQueuedEdits(document.lines);
  return (
    <>
      <TotalCheck document={document} />
      <Card>
        <BillRow
          label={t('purchases.supplier')}
          value={document.supplier ?? t('imports.notRead')}
        />
        <BillRow
          label={t('purchases.date')}
          value={
            document.date ? format.day(document.date) : t('imports.notRead')
          }
        />
        {document.otherCharges !== null && (
          <BillRow
            label={t('imports.otherCharges')}
            value={format.euros(document.otherCharges)}
          />
        )}
      </Card>
      <Section title={t('imports.lines')}>
        <Text variant="small" ink="second">
          {t('imports.reviewText')}
        </Text>
        {lines.map(line => (
          <PurchaseRow key={line.id} purchase={line} />
        ))}
      </Section>
    </>
  );
}

export function ImportReviewScreen({
  navigation,
  route,
}: ScreenProps<'ImportReview'>): ReactNode {
  const { t } = useWords();
  const { id, repeated } = route.params;
  const read = useImport(id);
  const discard = useDiscardImport(id, () => navigation.goBack());
  // The server would take a line whose confirmation is still on its way for unreviewed.
  const hasWaitingLine = useQueuedWrites().some(
    write => write.purchase.importId === id,
  );
  const enterByHand = {
    label: t('imports.enterByHand'),
    onPress: () => navigation.navigate('PurchaseEdit', {}),
  };

  return (
    <Screen title={t('imports.review')} updatedAt={read.dataUpdatedAt}>
      <ReadBody read={read}>
        {document => (
          <>
            {(repeated || document.repeated) && (
              <Banner status="info" text={t('imports.repeated')} />
            )}
            {document.state === 'reading' && (
              <EmptyState
                icon="document"
                title={t('imports.reading', { progress: document.progress })}
                text={t('imports.readingText')}
              />
            )}
            {document.failure && (
              <EmptyState
                icon="error"
                status="error"
                title={t('imports.failed')}
                text={t(`failure.${document.failure}`)}
                action={enterByHand}
              />
            )}
            {document.state === 'done' && <Lines document={document} />}
            {!hasWaitingLine && (
              <ConfirmButton
                variant="dangerText"
                icon="delete"
                words={t('imports.discard', { returnObjects: true })}
                busy={discard.isPending}
                onConfirm={discard.mutate}
              />
            )}
          </>
        )}
      </ReadBody>
    </Screen>
  );
}
