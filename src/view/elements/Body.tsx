import type { ReactElement, ReactNode } from 'react';
import {
  StyleSheet,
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
import { useBottomCover } from './Screen';

const MAIN_ACTION_ROOM = 72;

export function useBodyPadding(extraBottom = 0): ViewStyle {
  const { gutter } = useTheme();
  return {
    paddingHorizontal: gutter,
    paddingTop: space.md,
    paddingBottom: useBottomCover() + space.lg + extraBottom,
  };
}

export interface BodyProps {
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
  const padding = useBodyPadding(actionRoom);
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

const styles = StyleSheet.create({
  actionBar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingTop: space.sm,
    borderTopWidth: 1,
  },
});
