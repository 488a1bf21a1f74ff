import type { ReactNode } from 'react';
import { Banner } from '../../design-system/components/Banner';
import { useMe, useWebPages } from '../../hooks/account';
import { useWords } from '../../hooks/useWords';

/** Says so while the first sync runs or the connection to Amazon is broken. */
export function SyncNotice(): ReactNode {
  const { t, format } = useWords();
  const openPage = useWebPages();
  const account = useMe().data?.sellerAccount;
  if (!account || account.syncState === 'ok') {
    return null;
  }

  const lastGood = account.lastSyncedAt
    ? t('sync.lastGood', { time: format.time(account.lastSyncedAt) })
    : '';
  if (account.syncState === 'syncing') {
    return (
      <Banner
        status="info"
        icon="sync"
        text={`${t('sync.running')} ${lastGood}`}
      />
    );
  }
  if (!account.needsReconnect) {
    return <Banner status="error" text={`${t('sync.failing')} ${lastGood}`} />;
  }
  return (
    <Banner
      status="error"
      text={`${t('sync.disconnected')} ${lastGood}`}
      action={{
        label: t('sync.reconnect'),
        onPress: () => openPage('connect'),
      }}
    />
  );
}
