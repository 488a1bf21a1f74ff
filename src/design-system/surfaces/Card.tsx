import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Column, Rule } from '../components/Layout';
import { Text } from '../components/Text';
import { Touchable, type TouchableProps } from '../components/Touchable';
import { useTheme } from '../theme';
import type { Status } from '../tokens/colors';
import { elevation } from '../tokens/elevation';
import { radius } from '../tokens/radius';
import { space } from '../tokens/spacing';

interface Props extends TouchableProps {
  /** Colours a strip along the top edge. */
  ribbon?: Status;
}

function useSurface(): ViewStyle {
  const { colors } = useTheme();
  return {
    ...styles.surface,
    backgroundColor: colors.card,
    borderColor: colors.border,
  };
}

export function Card({ ribbon, style, children, ...touch }: Props): ReactNode {
  const { colors } = useTheme();
  const Surface = touch.onPress ? Touchable : View;
  return (
    <Surface {...touch} style={[useSurface(), styles.padded, style]}>
      {ribbon && (
        <View
          style={[styles.ribbon, { backgroundColor: colors.ink[ribbon] }]}
        />
      )}
      {children}
    </Surface>
  );
}

/** Rows that share one card, split by hairlines. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={useSurface()}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Rule />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

export function Section({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  return (
    <Column gap="sm">
      <Text
        variant="section"
        ink="third"
        role="heading"
        style={styles.sectionTitle}
      >
        {title}
      </Text>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  surface: {
    borderRadius: radius.card,
    borderWidth: 1,
    boxShadow: elevation.card,
    overflow: 'hidden',
  },
  padded: { padding: 14, gap: space.md },
  ribbon: { position: 'absolute', top: 0, left: 0, right: 0, height: 3 },
  sectionTitle: { marginTop: space.sm, marginLeft: space.xs },
});
