import type { ReactNode } from 'react';
import { Banner } from '../../design-system/components/Banner';
import type { ButtonProps } from '../../design-system/components/Button';
import type { IconName } from '../../design-system/icons/Icon';
import { useLeave, type Leaving } from '../../hooks/account';
import { useQueuedWrites } from '../../hooks/purchases';
import { useWords } from '../../hooks/useWords';
import { ConfirmButton } from './ConfirmButton';

const ICONS: Record<Leaving, IconName> = {
  signOut: 'signOut',
  signOutEverywhere: 'devices',
  deleteAccount: 'delete',
};

/** Asks first, and warns of purchases that the server does not have yet. */
export function LeaveButton({
  leaving,
  variant,
}: {
  leaving: Leaving;
  variant: ButtonProps['variant'];
}): ReactNode {
  const { t } = useWords();
  const leave = useLeave();
  const waiting = useQueuedWrites().length;
  return (
    <ConfirmButton
      variant={variant}
      icon={ICONS[leaving]}
      words={t(`access.${leaving}`, { returnObjects: true })}
      busy={leave.isPending}
      onConfirm={() => leave.mutate(leaving)}
    >
      {waiting > 0 && (
        <Banner
          status="error"
          text={t('access.writesWaiting', { count: waiting })}
        />
      )}
    </ConfirmButton>
  );
}
