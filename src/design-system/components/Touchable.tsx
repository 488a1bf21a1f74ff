import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { springs } from '../tokens/motion';
import { TOUCH_SIZE } from '../tokens/spacing';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children'
> {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** What every control is built on: large enough for a thumb, and it shows the press. */
export function Touchable({
  style,
  disabled,
  ...rest
}: TouchableProps): ReactNode {
  const pressure = useSharedValue(0);
  const restingOpacity = disabled ? 0.5 : 1;
  const feedback = useAnimatedStyle(() => ({
    opacity: restingOpacity - 0.15 * pressure.get(),
    transform: [{ scale: 1 - 0.025 * pressure.get() }],
  }));

  return (
    <AnimatedPressable
      role="button"
      {...rest}
      disabled={disabled}
      onPressIn={() => pressure.set(withSpring(1, springs.press))}
      onPressOut={() => pressure.set(withSpring(0, springs.press))}
      style={[styles.target, style, feedback]}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: TOUCH_SIZE,
    minHeight: TOUCH_SIZE,
    justifyContent: 'center',
  },
});
