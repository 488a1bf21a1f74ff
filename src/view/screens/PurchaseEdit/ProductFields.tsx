import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Labelled } from '../../../design-system/components/Field';
import { useTextField } from '../../../hooks/useTextField';
import { useWords } from '../../../hooks/useWords';
import { CountedInChoice } from '../../elements/CountedInChoice';
import { IdentifierField } from '../../elements/IdentifierField';
import { MatchChoices, wordMatch } from '../../elements/MatchChoices';
import { ProductLine } from '../../elements/ProductLine';
import { ReviewBadge } from './ImportedLine';
import type { Editor } from './usePurchaseEditor';

export function ProductFields({ editor }: { editor: Editor }): ReactNode {
  const words = useWords();
  const { t } = words;
  const { product, candidates } = editor;
  const { control } = editor.form;
  const identifier = useTextField(control, 'identifier');
  const picked = useController({ control, name: 'pickedAsin' }).field;
  const countedIn = useController({ control, name: 'countedIn' });
  const packSize = product?.packSize ?? 1;

  return (
    <>
      <IdentifierField
        {...identifier}
        screen="PurchaseEdit"
        badge={<ReviewBadge editor={editor} />}
      />
      {candidates.length > 0 ? (
        <Labelled label={t('calculator.whichProduct')}>
          <MatchChoices
            matches={candidates}
            chosen={picked.value}
            onChoose={picked.onChange}
          />
        </Labelled>
      ) : (
        product && (
          <ProductLine product={product} facts={wordMatch(words, product)} />
        )
      )}
      {packSize > 1 && (
        <CountedInChoice
          label={t('purchases.countedIn')}
          packSize={packSize}
          countedIn={countedIn.field.value}
          onChoose={countedIn.field.onChange}
          error={countedIn.fieldState.error?.message}
        />
      )}
    </>
  );
}
