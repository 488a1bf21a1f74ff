import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useTheme } from '../../design-system/theme';
import { useOnline } from '../../hooks/requests';
import { useSession } from '../../shared/context/contexts';

export function usePullToRefresh(): ReactElement<RefreshControlProps> {
  const { colors } = useTheme();
  const { queryClient } = useSession();
  const isOnline = useOnline();
  const [isPulled, setPulled] = useState(false);

  async function refresh(): Promise<void> {
    setPulled(true);
    await queryClient.invalidateQueries();
    setPulled(false);
  }
  return (
    <RefreshControl
      refreshing={isPulled && isOnline}
      onRefresh={refresh}
      tintColor={colors.ink.link}
      colors={[colors.action]}
    />
  );
}
