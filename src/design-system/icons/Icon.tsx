import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../theme';
import type { Ink } from '../tokens/colors';
import { GLYPHS } from './glyphs';

export type IconName = keyof typeof GLYPHS;

interface Props {
  name: IconName;
  ink: Ink;
  size?: number;
}

export function Icon({ name, ink, size = 20 }: Props): ReactNode {
  const { colors } = useTheme();
  const Glyph = GLYPHS[name];
  return (
    <View aria-hidden>
      <Glyph color={colors.ink[ink]} size={size} strokeWidth={1.8} />
    </View>
  );
}
