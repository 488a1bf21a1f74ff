import { useRef, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from '../icons/Icon';
import { useTheme } from '../theme';
import { radius } from '../tokens/radius';
import { space } from '../tokens/spacing';
import { Row } from './Layout';
import { Text } from './Text';

interface Props {
  label: string;
  onSwiped(): Promise<unknown>;
  children: ReactNode;
}

/** Deletes its row when that is swiped to the left. Screen readers need an action of their own. */
export function SwipeAway({ label, onSwiped, children }: Props): ReactNode {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const row = useRef<SwipeableMethods>(null);

  // A row that stays must not stay open, where the least drag would delete again.
  async function swiped(): Promise<void> {
    await onSwiped();
    row.current?.reset();
  }

  function renderBehind(): ReactNode {
    return (
      <Row
        fill
        aria-hidden
        justify="flex-end"
        style={[styles.behind, { backgroundColor: colors.danger }]}
      >
        <Icon name="delete" ink="onAction" />
        <Text variant="strong" ink="onAction">
          {label}
        </Text>
      </Row>
    );
  }

  return (
    <Swipeable
      ref={row}
      renderRightActions={renderBehind}
      rightThreshold={width / 3}
      onSwipeableWillOpen={swiped}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  behind: { margin: 1, borderRadius: radius.card, paddingHorizontal: space.lg },
});
