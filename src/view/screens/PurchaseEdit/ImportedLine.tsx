import type { Purchase } from '@margenfox/contract';
import { useEffect, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Badge } from '../../../design-system/components/Badge';
import { Banner } from '../../../design-system/components/Banner';
import { ChoiceRow } from '../../../design-system/components/Rows';
import { Section } from '../../../design-system/surfaces/Card';
import { useImport } from '../../../hooks/imports';
import { usePurchases } from '../../../hooks/purchases';
import { useWords } from '../../../hooks/useWords';
import { joinFacts } from '../../../shared/utils/format';
import { wordAmounts } from '../../elements/PurchaseRow';
import { TotalCheck } from '../../elements/TotalCheck';
import type { Editor } from './usePurchaseEditor';

const EARLIER_SHOWN = 3;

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
export function EarlierPurchases({
  editor,
  identifier,
}: {
  editor: Editor;
  identifier: string;
}): ReactNode {
  const words = useWords();
  const { t, format } = words;
  const { control, resetField } = editor.form;
  const replaces = useController({ control, name: 'replaces' }).field;
  const key = editor.product?.asin ?? identifier;
  const earlier = usePurchases(key)
    .purchases.filter(
      other =>
        other.id !== editor.edited?.id &&
        [other.asin, other.identifier].includes(key),
    )
    .slice(0, EARLIER_SHOWN);
  // A choice made for one product must not delete a purchase once the line is another's.
  useEffect(() => () => resetField('replaces'), [resetField, key]);
  if (earlier.length === 0) {
    return null;
  }

  return (
    <Section title={t('imports.recordedAlready')}>
      <ChoiceRow
        label={t('imports.isNew')}
        chosen={replaces.value === null}
        onPress={() => replaces.onChange(null)}
      />
      {earlier.map(other => (
        <ChoiceRow
          key={other.id}
          label={t('imports.replaces', { amounts: wordAmounts(words, other) })}
          detail={joinFacts(
            format.day(other.date),
            t(`purchases.sources.${other.source}`),
            other.supplier,
          )}
          chosen={replaces.value === other.id}
          onPress={() => replaces.onChange(other.id)}
        />
      ))}
    </Section>
  );
}
