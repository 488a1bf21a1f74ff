import { MAX_QUANTITY } from '@margenfox/contract';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Field, Labelled } from '../../../design-system/components/Field';
import { useTextField } from '../../../hooks/useTextField';
import { useWords } from '../../../hooks/useWords';
import { StepperField } from '../../elements/StepperField';
import { VatRateChips } from '../../elements/VatRateChips';
import { ReviewBadge } from './ImportedLine';
import type { Editor } from './usePurchaseEditor';

export function AmountFields({ editor }: { editor: Editor }): ReactNode {
  const { t } = useWords();
  const { control } = editor.form;
  const quantity = useTextField(control, 'quantity');
  const unitCost = useTextField(control, 'unitCostNet');
  const vatRate = useController({ control, name: 'vatRate' });
  const badge = <ReviewBadge editor={editor} />;
  return (
    <>
      <StepperField
        {...quantity}
        label={t('purchases.quantity')}
        badge={badge}
        min={1}
        max={MAX_QUANTITY}
      />
      <Field
        {...unitCost}
        label={t('purchases.unitCost')}
        badge={badge}
        inputMode="decimal"
        selectTextOnFocus
      />
      <Labelled
        label={t('purchases.vatRate')}
        badge={badge}
        error={vatRate.fieldState.error?.message}
      >
        <VatRateChips
          rate={vatRate.field.value}
          onChoose={vatRate.field.onChange}
        />
      </Labelled>
    </>
  );
}
