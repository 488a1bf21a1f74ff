import { MAX_NOTE_LENGTH, MAX_SUPPLIER_LENGTH } from '@margenfox/contract';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Banner } from '../../../design-system/components/Banner';
import { Chips } from '../../../design-system/components/Chips';
import { Field } from '../../../design-system/components/Field';
import { Column } from '../../../design-system/components/Layout';
import { useTextField } from '../../../hooks/useTextField';
import { useWords } from '../../../hooks/useWords';
import { today } from '../../../shared/utils/days';
import { DateField } from '../../elements/DateField';
import { ReviewBadge } from './ImportedLine';
import type { Editor } from './usePurchaseEditor';

interface OfferProps {
  isNew: boolean;
  date: string;
  uncostedSince: string;
  onChange(day: string): void;
}

/** A purchase gives a price only to what was sold on or after its date. */
function EarlierDateOffer({
  isNew,
  date,
  uncostedSince,
  onChange,
}: OfferProps): ReactNode {
  const { t, format } = useWords();
  const day = format.day(uncostedSince);
  if (date > uncostedSince) {
    return (
      <Banner
        status="warning"
        text={t('purchases.leavesUncosted', { day })}
        action={{
          label: t('purchases.useDay', { day }),
          onPress: () => onChange(uncostedSince),
        }}
      />
    );
  }
  if (!isNew || date === today()) {
    return null;
  }
  return (
    <Banner
      status="info"
      text={t('purchases.coversUncosted', { day })}
      action={{
        label: t('overview.periods.today'),
        onPress: () => onChange(today()),
      }}
    />
  );
}

export function DetailFields({ editor }: { editor: Editor }): ReactNode {
  const { t } = useWords();
  const { uncostedSince, recentSuppliers } = editor;
  const { control } = editor.form;
  const date = useController({ control, name: 'date' }).field;
  const supplier = useTextField(control, 'supplier');
  const note = useTextField(control, 'note');
  const badge = <ReviewBadge editor={editor} />;
  return (
    <>
      <DateField
        label={t('purchases.date')}
        badge={badge}
        day={date.value}
        onChange={date.onChange}
      />
      {uncostedSince !== undefined && (
        <EarlierDateOffer
          isNew={!editor.edited}
          date={date.value}
          uncostedSince={uncostedSince}
          onChange={date.onChange}
        />
      )}
      <Column gap="xs">
        <Field
          {...supplier}
          label={t('purchases.supplierOptional')}
          badge={badge}
          maxLength={MAX_SUPPLIER_LENGTH}
          autoCapitalize="words"
        />
        {recentSuppliers.length > 0 && (
          <Chips
            wrap
            label={t('purchases.recentSuppliers')}
            options={recentSuppliers.map(value => ({ value, label: value }))}
            chosen={supplier.value}
            onChoose={supplier.onChangeText}
          />
        )}
      </Column>
      <Field
        {...note}
        label={t('purchases.note')}
        maxLength={MAX_NOTE_LENGTH}
        multiline
      />
    </>
  );
}
