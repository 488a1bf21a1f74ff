import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from '../icons/Icon';
import { useTheme } from '../theme';
import { radius } from '../tokens/radius';
import { space } from '../tokens/spacing';
import { Row } from './Layout';
import { Text } from './Text';

interface Props {
  label: string;
  onSwiped(): void;
  children: ReactNode;
}

/** Deletes its row when that is swiped to the left. Screen readers need an action of their own. */
export function SwipeAway({ label, onSwiped, children }: Props): ReactNode {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();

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
      renderRightActions={renderBehind}
      rightThreshold={width / 3}
      onSwipeableWillOpen={onSwiped}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  behind: { margin: 1, borderRadius: radius.card, paddingHorizontal: space.lg },
});
