import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { useTheme } from '../theme';
import type { Ink } from '../tokens/colors';
import { typography, type TextVariant } from '../tokens/typography';

interface Props extends TextProps {
  variant?: TextVariant;
  ink?: Ink;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  ink = 'main',
  align,
  style,
  ...rest
}: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      {...rest}
      style={[
        styles.text,
        typography[variant],
        { color: colors.ink[ink], textAlign: align },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1 } });
