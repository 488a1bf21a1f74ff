import { useEffect, useRef, type ReactNode } from 'react';
import { Banner } from '../../../design-system/components/Banner';
import { Button } from '../../../design-system/components/Button';
import { Card } from '../../../design-system/surfaces/Card';
import { useToast } from '../../../design-system/surfaces/Toast';
import { usePurchaseActions, useQueuedWrite } from '../../../hooks/purchases';
import { useWords } from '../../../hooks/useWords';
import type { ScreenProps } from '../../../navigation/routes';
import type { Write } from '../../../shared/services/purchaseWrites';
import { Body } from '../../elements/Body';
import { DiscardGuard } from '../../elements/DiscardGuard';
import { Screen } from '../../elements/Screen';
import { AmountFields } from './AmountFields';
import { DetailFields } from './DetailFields';
import { EarlierPurchases, ReviewNotice } from './ImportedLine';
import { ProductFields } from './ProductFields';
import { toPurchase, type Entered } from './purchaseForm';
import { usePurchaseEditor } from './usePurchaseEditor';

export function PurchaseEditScreen({
  navigation,
  route,
}: ScreenProps<'PurchaseEdit'>): ReactNode {
  const { t } = useWords();
  const { purchase: edited, draft, scan } = route.params;
  const editor = usePurchaseEditor(edited, draft);
  const { form, source, product } = editor;
  const actions = usePurchaseActions();
  const refusal = useQueuedWrite(edited?.id)?.refusal;
  const toast = useToast();
  // Also keeps a double tap from saving twice.
  const isFinished = useRef(false);

  const { setValue } = form;
  useEffect(() => {
    if (scan) {
      setValue('identifier', scan.code, {
        shouldDirty: true,
        shouldValidate: true,
      });
    }
  }, [scan, setValue]);

  async function finish(write: () => Promise<boolean>): Promise<boolean> {
    if (isFinished.current) {
      return false;
    }
    isFinished.current = true;
    isFinished.current = await write();
    if (isFinished.current && draft?.source === 'calculator') {
      navigation.popTo('Tabs', {
        screen: 'Calculator',
        params: { scan: { code: '' } },
      });
    } else if (isFinished.current) {
      navigation.goBack();
    }
    return isFinished.current;
  }

  /** The question can be scrolled out of view, so a toast says it too. */
  function ask(question: 'countedIn' | 'replaces'): void {
    form.setError(question, { message: t(`faults.${question}`) });
    toast({ text: t(`faults.${question}`) });
  }

  async function save(entered: Entered): Promise<void> {
    if ((product?.packSize ?? 1) > 1 && !entered.countedIn) {
      return ask('countedIn');
    }
    if (editor.earlier.length > 0 && entered.replaces === null) {
      return ask('replaces');
    }
    const write: Write = {
      kind: edited ? 'update' : 'create',
      purchase: toPurchase(entered, source, product, edited),
      replaces: entered.replaces || undefined,
    };
    if (await finish(() => actions.save(write))) {
      toast({ text: t('purchases.saved') });
    }
  }

  return (
    <Screen title={t(edited ? 'purchases.edit' : 'purchases.new')}>
      <Body
        mainAction={{
          label: t('common.save'),
          onPress: form.handleSubmit(save),
        }}
      >
        {refusal && (
          <Banner
            status="error"
            text={t('purchases.refusedText', {
              reason: t(`purchases.refusals.${refusal}`),
            })}
          />
        )}
        {edited?.needsReview && edited.importId && (
          <ReviewNotice importId={edited.importId} line={edited} />
        )}
        <Card>
          <ProductFields editor={editor} />
          {editor.earlier.length > 0 && <EarlierPurchases editor={editor} />}
          <AmountFields editor={editor} />
          <DetailFields editor={editor} />
        </Card>
        {edited && (
          <Button
            variant="dangerText"
            icon="delete"
            label={t(refusal ? 'purchases.discardChange' : 'purchases.delete')}
            onPress={() => finish(() => actions.remove(edited))}
          />
        )}
      </Body>
      <DiscardGuard
        hasChanges={form.formState.isDirty}
        isFinished={isFinished}
      />
    </Screen>
  );
}
