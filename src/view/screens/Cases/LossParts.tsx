import type { Loss } from '@margenfox/contract';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Badge } from '../../../design-system/components/Badge';
import {
  Button,
  type ButtonProps,
} from '../../../design-system/components/Button';
import { Column, Row } from '../../../design-system/components/Layout';
import { Text } from '../../../design-system/components/Text';
import type { Status } from '../../../design-system/tokens/colors';
import {
  useDismissLoss,
  useMarkFiled,
  type LossPath,
} from '../../../hooks/losses';
import { useOnline } from '../../../hooks/requests';
import { useWords } from '../../../hooks/useWords';
import { CaseNumberDialog } from '../../elements/CaseNumberDialog';

export const WINDOW_STATUSES: Record<Loss['window'], Status> = {
  early: 'info',
  open: 'warning',
  closed: 'neutral',
};

export function LossHead({ loss }: { loss: Loss }): ReactNode {
  const { t, format } = useWords();
  const day = format.day(
    loss.window === 'early' ? loss.claimableFrom : loss.deadline,
  );
  return (
    <Row wrap justify="space-between">
      <Text variant="label">{t(`losses.types.${loss.caseType}`)}</Text>
      <Badge
        status={WINDOW_STATUSES[loss.window]}
        label={t(`losses.windows.${loss.window}`, { day })}
      />
    </Row>
  );
}

interface ActionsProps {
  path: LossPath;
  /** The step that claims the loss, where there is one. */
  claim: ButtonProps | false;
}

export function LossActions({ path, claim }: ActionsProps): ReactNode {
  const { t } = useWords();
  const navigation = useNavigation();
  const isOnline = useOnline();
  const dismiss = useDismissLoss();
  const markFiled = useMarkFiled(id =>
    navigation.navigate('CaseDetail', { id }),
  );
  const [isAsking, setAsking] = useState(false);

  return (
    <Column gap="xs">
      {claim && <Button {...claim} disabled={!isOnline} />}
      {!isOnline && (
        <Text variant="small" ink="warning" align="center">
          {t('losses.needsNetwork')}
        </Text>
      )}
      <Row wrap>
        <Button
          grow
          variant="text"
          label={t('losses.alreadyFiled')}
          disabled={!isOnline}
          busy={markFiled.isPending}
          onPress={() => setAsking(true)}
        />
        <Button
          grow
          variant="text"
          label={t('losses.dismiss')}
          disabled={!isOnline}
          busy={dismiss.isPending}
          onPress={() => dismiss.mutate(path)}
        />
      </Row>
      {isAsking && (
        <CaseNumberDialog
          onSave={externalCaseId => markFiled.mutate({ path, externalCaseId })}
          onClose={() => setAsking(false)}
        />
      )}
    </Column>
  );
}
