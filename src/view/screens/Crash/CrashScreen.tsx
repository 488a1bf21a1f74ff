import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { EmptyState } from '../../../design-system/components/EmptyState';
import { Column } from '../../../design-system/components/Layout';
import { useWords } from '../../../hooks/useWords';
import { BareScreen } from '../../elements/Screen';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useWords();
  return (
    <BareScreen>
      <Column fill justify="center">
        <EmptyState
          icon="error"
          status="error"
          title={t('common.crashed')}
          text={t('common.crashedText')}
          action={{ label: t('common.retry'), onPress: resetErrorBoundary }}
        />
      </Column>
    </BareScreen>
  );
}
