import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState, type ReactNode, type RefObject } from 'react';
import { Dialog } from '../../design-system/surfaces/Dialog';
import { useWords } from '../../hooks/useWords';

interface Props {
  hasChanges: boolean;
  /** Lets a screen leave by itself once it has saved. */
  isFinished?: RefObject<boolean>;
}

/** Asks before a screen is left with changes, by whichever way: button, gesture or Android's back. */
export function DiscardGuard({ hasChanges, isFinished }: Props): ReactNode {
  const { t } = useWords();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) =>
    isFinished?.current
      ? navigation.dispatch(data.action)
      : setLeaving(data.action),
  );

  function discard(action: NavigationAction): void {
    setLeaving(null);
    navigation.dispatch(action);
  }

  return (
    leaving && (
      <Dialog
        icon="warning"
        title={t('common.discardQuestion')}
        text={t('common.discardText')}
        cancel={{
          label: t('common.keepEditing'),
          onPress: () => setLeaving(null),
        }}
        confirm={{
          variant: 'danger',
          label: t('common.discard'),
          onPress: () => discard(leaving),
        }}
      />
    )
  );
}
