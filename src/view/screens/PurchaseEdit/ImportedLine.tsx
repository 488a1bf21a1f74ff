import type { Purchase } from '@margenfox/contract';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Badge } from '../../../design-system/components/Badge';
import { Banner } from '../../../design-system/components/Banner';
import { Labelled } from '../../../design-system/components/Field';
import { ChoiceRow } from '../../../design-system/components/Rows';
import { useImport } from '../../../hooks/imports';
import { useWords } from '../../../hooks/useWords';
import { joinFacts } from '../../../shared/utils/format';
import { wordAmounts } from '../../elements/PurchaseRow';
import { TotalCheck } from '../../elements/TotalCheck';
import type { Editor } from './usePurchaseEditor';

export function ReviewBadge({ editor }: { editor: Editor }): ReactNode {
  const { t } = useWords();
  return (
    editor.edited?.needsReview && (
      <Badge status="warning" label={t('purchases.check')} />
    )
  );
}

export function ReviewNotice({
  importId,
  line,
}: {
  importId: string;
  line: Purchase;
}): ReactNode {
  const { t, format } = useWords();
  const document = useImport(importId).data;
  return (
    <>
      <Banner
        status="info"
        icon="document"
        text={t('imports.lineRead', {
          title: line.title,
          total: format.euros(line.lineTotal),
        })}
      />
      {document && <TotalCheck document={document} />}
    </>
  );
}

/** The invoice often comes for goods that were saved at the shelf, and must not count them twice. */
export function EarlierPurchases({ editor }: { editor: Editor }): ReactNode {
  const words = useWords();
  const { t, format } = words;
  const { field, fieldState } = useController({
    control: editor.form.control,
    name: 'replaces',
  });
  return (
    <Labelled
      label={t('imports.recordedAlready')}
      error={fieldState.error?.message}
    >
      <ChoiceRow
        label={t('imports.isNew')}
        chosen={field.value === ''}
        onPress={() => field.onChange('')}
      />
      {editor.earlier.map(other => (
        <ChoiceRow
          key={other.id}
          label={t('imports.replaces', { amounts: wordAmounts(words, other) })}
          detail={joinFacts(
            format.day(other.date),
            t(`purchases.sources.${other.source}`),
            other.supplier,
          )}
          chosen={field.value === other.id}
          onPress={() => field.onChange(other.id)}
        />
      ))}
    </Labelled>
  );
}
