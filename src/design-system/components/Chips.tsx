import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from '../theme';
import { radius } from '../tokens/radius';
import { space } from '../tokens/spacing';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

export interface ChoiceProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: Option<Value>[];
  chosen: Value | null;
  onChoose(value: Value): void;
}

/** Inside a card chips wrap; on a screen they scroll from edge to edge. */
export function Chips<Value>({
  label,
  options,
  chosen,
  onChoose,
  wrap,
}: ChoiceProps<Value> & { wrap?: boolean }): ReactNode {
  const { colors, gutter } = useTheme();

  const chips = (
    <Row gap="xs" role="radiogroup" aria-label={label} wrap={wrap}>
      {options.map(option => {
        const isChosen = option.value === chosen;
        const surface = {
          backgroundColor: isChosen ? colors.action : colors.recessed,
          borderColor: colors.strongBorder,
        };
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChoose(option.value)}
          >
            <View style={[styles.chip, surface]}>
              <Text
                variant="label"
                ink={isChosen ? 'onAction' : 'main'}
                align="center"
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </Row>
  );
  if (wrap) {
    return chips;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroller, { marginHorizontal: -gutter }]}
      contentContainerStyle={{ paddingHorizontal: gutter }}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0 },
  chip: {
    borderRadius: radius.pill,
    borderWidth: 1,
    paddingHorizontal: 10,
    paddingVertical: space.sm,
  },
});
