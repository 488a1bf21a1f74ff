import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme';
import { radius } from '../tokens/radius';
import { space } from '../tokens/spacing';
import { Text } from './Text';

const MOST_SHOWN = 99;

/** Sits on the top right corner of its parent, whose label says the count. */
export function CountBubble({ count = 0 }: { count?: number }): ReactNode {
  const { colors } = useTheme();
  if (count === 0) {
    return null;
  }
  return (
    <View
      aria-hidden
      style={[styles.bubble, { backgroundColor: colors.danger }]}
    >
      <Text
        variant="caption"
        ink="onAction"
        align="center"
        allowFontScaling={false}
      >
        {count > MOST_SHOWN ? `${MOST_SHOWN}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    position: 'absolute',
    top: -2,
    right: space.xs,
    minWidth: 16,
    paddingVertical: 1,
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
  },
});
