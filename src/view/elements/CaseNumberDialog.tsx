import { caseNumberSchema } from '@margenfox/contract';
import { useState, type ReactNode } from 'react';
import { Field } from '../../design-system/components/Field';
import { Dialog } from '../../design-system/surfaces/Dialog';
import { useWords } from '../../hooks/useWords';

interface Props {
  onSave(externalCaseId: string): void;
  onClose(): void;
}

export function CaseNumberDialog({ onSave, onClose }: Props): ReactNode {
  const { t } = useWords();
  const [text, setText] = useState('');
  const [wasTried, setTried] = useState(false);
  const number = caseNumberSchema.safeParse({ externalCaseId: text }).data
    ?.externalCaseId;

  function save(): void {
    setTried(true);
    if (number) {
      onSave(number);
      onClose();
    }
  }

  return (
    <Dialog
      icon="document"
      title={t('cases.enterNumber')}
      text={t('cases.numberHelp')}
      cancel={{ label: t('common.cancel'), onPress: onClose }}
      confirm={{ label: t('common.save'), onPress: save }}
    >
      <Field
        label={t('cases.number')}
        value={text}
        onChangeText={setText}
        onSubmitEditing={save}
        inputMode="numeric"
        error={wasTried && !number ? t('cases.numberForm') : undefined}
      />
    </Dialog>
  );
}
