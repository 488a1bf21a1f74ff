import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Banner } from '../../design-system/components/Banner';
import { EmptyState } from '../../design-system/components/EmptyState';
import { Skeleton } from '../../design-system/components/Skeleton';
import { useOnline } from '../../hooks/requests';
import { useWords } from '../../hooks/useWords';
import { failureCodeOf } from '../../shared/services/apiError';

export type AnyRead = Pick<
  UseQueryResult,
  'data' | 'error' | 'dataUpdatedAt'
> & { refetch(): Promise<unknown> };

const ROW_HEIGHTS = [96, 96, 96, 96];

/** Stands in for data that is not there: loading, offline or failed. */
export function NoData({
  read,
  skeleton = ROW_HEIGHTS,
}: {
  read: AnyRead;
  skeleton?: number[];
}): ReactNode {
  const { t } = useWords();
  const isOnline = useOnline();
  if (!isOnline) {
    return (
      <EmptyState
        icon="offline"
        status="warning"
        title={t('common.offline')}
        text={t('common.nothingSaved')}
      />
    );
  }
  if (!read.error) {
    return <Skeleton label={t('common.loading')} heights={skeleton} />;
  }
  return (
    <EmptyState
      icon="error"
      status="error"
      title={t('common.loadFailed')}
      text={t(`failure.${failureCodeOf(read.error)}`)}
      action={{ label: t('common.retry'), onPress: read.refetch }}
    />
  );
}

/** Says so while a screen shows saved data that it cannot refresh. */
export function SavedDataNotice({ read }: { read: AnyRead }): ReactNode {
  const { t, format } = useWords();
  const isOnline = useOnline();
  if (read.data === undefined || (isOnline && !read.error)) {
    return null;
  }
  return (
    <Banner
      status="warning"
      icon="offline"
      text={t(isOnline ? 'common.savedAfterFailure' : 'common.savedOffline', {
        time: format.time(read.dataUpdatedAt),
      })}
    />
  );
}
