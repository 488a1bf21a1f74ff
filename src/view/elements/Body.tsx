import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import {
  ActivityIndicator,
  RefreshControl,
  StyleSheet,
  View,
  type RefreshControlProps,
  type ViewStyle,
} from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import {
  Button,
  type ButtonProps,
} from '../../design-system/components/Button';
import { Column } from '../../design-system/components/Layout';
import { useTheme } from '../../design-system/theme';
import { space } from '../../design-system/tokens/spacing';
import { useOnline, type ListRead, type Read } from '../../hooks/requests';
import { useSession } from '../../shared/context/contexts';
import { NoData, SavedDataNotice } from './ReadStates';
import { useBottomCover } from './Screen';

const MAIN_ACTION_ROOM = 72;

function usePadding(extraBottom = 0): ViewStyle {
  const { gutter } = useTheme();
  return {
    paddingHorizontal: gutter,
    paddingTop: space.md,
    paddingBottom: useBottomCover() + space.lg + extraBottom,
  };
}

function usePullToRefresh(): ReactElement<RefreshControlProps> {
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

interface BodyProps {
  children: ReactNode;
  /** Pinned to the bottom, and above the keyboard. */
  mainAction?: ButtonProps;
  /** How much stays visible below the focused field. */
  roomBelowField?: number;
  refreshControl?: ReactElement<RefreshControlProps>;
}

/** A screen's scrolling content, which keeps the focused field above the keyboard. */
export function Body({
  children,
  mainAction,
  roomBelowField = 2 * space.xxl,
  refreshControl,
}: BodyProps): ReactNode {
  const { colors, gutter } = useTheme();
  const cover = useBottomCover();
  const actionRoom = mainAction ? MAIN_ACTION_ROOM : 0;
  const padding = usePadding(actionRoom);
  const actionBar = {
    paddingHorizontal: gutter,
    paddingBottom: cover + space.sm,
    backgroundColor: colors.canvas,
    borderColor: colors.faintBorder,
  };
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={actionRoom + roomBelowField}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={padding}
      >
        <Column gap="md">{children}</Column>
      </KeyboardAwareScrollView>
      {mainAction && (
        <KeyboardStickyView
          offset={{ opened: cover }}
          style={[styles.actionBar, actionBar]}
        >
          <Button variant="main" {...mainAction} />
        </KeyboardStickyView>
      )}
    </>
  );
}

interface ReadBodyProps<Answer> extends Pick<BodyProps, 'mainAction'> {
  read: Read<Answer>;
  /** Shown in every state. */
  header?: ReactNode;
  skeleton?: number[];
  children(answer: Answer): ReactNode;
}

/** The content of a screen that shows one answer, with its loading, error and offline states. */
export function ReadBody<Answer>({
  read,
  header,
  skeleton,
  children,
  mainAction,
}: ReadBodyProps<Answer>): ReactNode {
  return (
    <Body refreshControl={usePullToRefresh()} mainAction={mainAction}>
      <SavedDataNotice read={read} />
      {header}
      {read.data === undefined ? (
        <NoData read={read} skeleton={skeleton} />
      ) : (
        children(read.data)
      )}
    </Body>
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
      contentContainerStyle={usePadding()}
    />
  );
}

const styles = StyleSheet.create({
  item: { paddingBottom: space.md },
  actionBar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingTop: space.sm,
    borderTopWidth: 1,
  },
});
