import { useState, type ReactNode } from 'react';
import {
  Button,
  type ButtonProps,
} from '../../design-system/components/Button';
import type { IconName } from '../../design-system/icons/Icon';
import { Dialog } from '../../design-system/surfaces/Dialog';
import { useWords } from '../../hooks/useWords';

interface Props extends Pick<ButtonProps, 'variant' | 'busy'> {
  icon: IconName;
  words: Record<'label' | 'question' | 'text' | 'confirm', string>;
  onConfirm(): void;
  /** Shown in the dialog. */
  children?: ReactNode;
}

/** A button for what cannot be undone, which asks first. */
export function ConfirmButton({
  icon,
  words,
  onConfirm,
  children,
  ...button
}: Props): ReactNode {
  const { t } = useWords();
  const [isAsking, setAsking] = useState(false);

  function confirm(): void {
    setAsking(false);
    onConfirm();
  }

  return (
    <>
      <Button {...button} label={words.label} onPress={() => setAsking(true)} />
      {isAsking && (
        <Dialog
          icon={icon}
          title={words.question}
          text={words.text}
          cancel={{
            label: t('common.cancel'),
            onPress: () => setAsking(false),
          }}
          confirm={{
            variant: 'danger',
            label: words.confirm,
            onPress: confirm,
          }}
        >
          {children}
        </Dialog>
      )}
    </>
  );
}
