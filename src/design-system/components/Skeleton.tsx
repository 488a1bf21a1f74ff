import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useTheme } from '../theme';
import { durations } from '../tokens/motion';
import { radius } from '../tokens/radius';
import { space } from '../tokens/spacing';

interface Props {
  label: string;
  /** One block for each card that is to come. */
  heights: number[];
}

export function Skeleton({ label, heights }: Props): ReactNode {
  const { colors } = useTheme();
  const opacity = useSharedValue(0.74);
  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(0.32, { duration: durations.pulse }), -1, true),
    );
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={label}
      style={[styles.blocks, { opacity }]}
    >
      {heights.map((height, index) => (
        <View
          key={index}
          style={{
            height,
            borderRadius: radius.card,
            backgroundColor: colors.skeleton,
          }}
        />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ blocks: { gap: space.md } });
