import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme';
import { radius } from '../tokens/radius';
import { TIGHT_FONT_SCALE } from '../tokens/typography';
import type { ChoiceProps, Option } from './Chips';
import { CountBubble } from './CountBubble';
import { SlidingThumb } from './SlidingThumb';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value> extends ChoiceProps<Value> {
  options: (Option<Value> & { count?: number })[];
}

export function Segments<Value>({
  label,
  options,
  chosen,
  onChoose,
}: Props<Value>): ReactNode {
  const { colors } = useTheme();
  const index = options.findIndex(option => option.value === chosen);
  return (
    <View
      style={[
        styles.track,
        { backgroundColor: colors.recessed, borderColor: colors.border },
      ]}
    >
      <View role="radiogroup" aria-label={label} style={styles.segments}>
        {index >= 0 && (
          <SlidingThumb
            index={index}
            count={options.length}
            colors={[colors.action, colors.action]}
          />
        )}
        {options.map(option => (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={
              option.count ? `${option.label}, ${option.count}` : option.label
            }
            aria-checked={option.value === chosen}
            onPress={() => onChoose(option.value)}
            style={styles.segment}
          >
            <Text
              variant="label"
              ink={option.value === chosen ? 'onAction' : 'second'}
              align="center"
              maxFontSizeMultiplier={TIGHT_FONT_SCALE}
            >
              {option.label}
            </Text>
            <CountBubble count={option.count} />
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radius.hero, borderWidth: 1, padding: 3 },
  segments: { flexDirection: 'row' },
  segment: { flex: 1 },
});
