import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { EmptyState } from '../../design-system/components/EmptyState';
import { Column } from '../../design-system/components/Layout';
import { useTheme } from '../../design-system/theme';
import { space } from '../../design-system/tokens/spacing';
import type { ListRead } from '../../hooks/requests';
import { useWords } from '../../hooks/useWords';
import { useBodyPadding } from './Body';
import { NoData, SavedDataNotice } from './ReadStates';
import { usePullToRefresh } from './usePullToRefresh';

export function NoMatch(): ReactNode {
  const { t } = useWords();
  return (
    <EmptyState
      icon="search"
      title={t('common.noMatch')}
      text={t('common.noMatchText')}
    />
  );
}

interface ListBodyProps<Item> {
  read: ListRead<Item>;
  /** In place of the read's own. */
  items?: Item[];
  keyOf(item: Item): string;
  renderItem(item: Item): ReactNode;
  header?: ReactNode;
  empty: ReactElement | null;
}

/** The content of a screen that shows a paged list, with its loading, empty, error and offline states. */
export function ListBody<Item>({
  read,
  items = read.data,
  keyOf,
  renderItem,
  header,
  empty,
}: ListBodyProps<Item>): ReactNode {
  const { colors } = useTheme();
  // A next page must not cancel a refresh: the old pages would then count as just read.
  async function loadMore(): Promise<void> {
    const current =
      read.isRefetching || read.isRefetchError
        ? await read.refetch({ cancelRefetch: false })
        : read;
    if (read.hasNextPage && !current.isRefetchError) {
      await read.fetchNextPage({ cancelRefetch: false });
    }
  }

  return (
    <FlashList
      data={items ?? []}
      keyExtractor={keyOf}
      renderItem={({ item }) => (
        <View style={styles.item}>{renderItem(item)}</View>
      )}
      ListHeaderComponent={
        <Column gap="md" style={styles.item}>
          <SavedDataNotice read={read} />
          {header}
        </Column>
      }
      ListEmptyComponent={read.data ? empty : <NoData read={read} />}
      ListFooterComponent={
        read.isFetchingNextPage ? (
          <ActivityIndicator color={colors.ink.link} />
        ) : null
      }
      onEndReached={loadMore}
      // Otherwise a new first row would be put above the visible part.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={usePullToRefresh()}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={useBodyPadding()}
    />
  );
}

const styles = StyleSheet.create({ item: { paddingBottom: space.md } });
