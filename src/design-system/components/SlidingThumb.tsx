import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  withSpring,
} from 'react-native-reanimated';
import { useTheme } from '../theme';
import { springs } from '../tokens/motion';
import { radius } from '../tokens/radius';

interface Props {
  index: number;
  /** How many equal shares the parent has. */
  count: number;
  colors: string[];
}

/** The capsule that slides behind the chosen tab or segment. */
export function SlidingThumb({ index, count, colors }: Props): ReactNode {
  const { Gradient } = useTheme();
  const share = 100 / count;
  const position = useDerivedValue(() => withSpring(index, springs.slide));
  const slide = useAnimatedStyle(() => ({
    left: `${position.get() * share}%`,
  }));
  return (
    <Animated.View style={[styles.thumb, { width: `${share}%` }, slide]}>
      <Gradient colors={colors} style={StyleSheet.absoluteFill} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  thumb: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
});
