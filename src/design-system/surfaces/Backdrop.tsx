import { useId, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Defs, G, RadialGradient, Stop } from 'react-native-svg';
import { useTheme } from '../theme';

/** The wash, with one glow in the top left corner and one in the bottom right. */
export function Backdrop({ children }: { children: ReactNode }): ReactNode {
  const { colors, Gradient } = useTheme();
  const { width, height } = useWindowDimensions();
  const id = useId();
  return (
    <View style={[styles.backdrop, { backgroundColor: colors.canvas }]}>
      <Gradient colors={colors.wash} style={StyleSheet.absoluteFill} />
      <Svg
        width={width}
        height={height}
        style={StyleSheet.absoluteFill}
        aria-hidden
      >
        {colors.glows.map(({ color, opacity }, corner) => (
          <G key={color}>
            <Defs>
              <RadialGradient id={`${id}${corner}`}>
                <Stop offset={0} stopColor={color} stopOpacity={opacity} />
                <Stop offset={1} stopColor={color} stopOpacity={0} />
              </RadialGradient>
            </Defs>
            <Circle
              cx={corner * width}
              cy={corner * height}
              r={width}
              fill={`url(#${id}${corner})`}
            />
          </G>
        ))}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ backdrop: { flex: 1, overflow: 'hidden' } });
