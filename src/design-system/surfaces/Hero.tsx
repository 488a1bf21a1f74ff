import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Action } from '../components/Button';
import { Column, Row } from '../components/Layout';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { Icon, type IconName } from '../icons/Icon';
import { useTheme } from '../theme';
import type { Ink } from '../tokens/colors';
import { elevation } from '../tokens/elevation';
import { radius } from '../tokens/radius';
import { space } from '../tokens/spacing';

interface Props {
  label: string;
  icon: IconName;
  figure: string;
  ink?: Ink;
  /** Says what the figure covers. */
  note?: string;
  pairs?: [caption: string, value: string][];
  /** A tappable strip, for what wants attention. */
  strip?: Action;
}

export function Hero({
  label,
  icon,
  figure,
  ink = 'onAction',
  note,
  pairs,
  strip,
}: Props): ReactNode {
  const { colors, Gradient } = useTheme();
  const tint = { backgroundColor: colors.heroTint };
  return (
    <Column gap="md" style={[styles.hero, { borderColor: colors.heroBorder }]}>
      <Gradient colors={colors.heroGradient} style={StyleSheet.absoluteFill} />
      <Column accessible>
        <Row justify="space-between">
          <Text variant="section" ink="onHeroMuted">
            {label}
          </Text>
          <Column style={[styles.tile, tint]}>
            <Icon name={icon} ink="onHeroGold" />
          </Column>
        </Row>
        <Text variant="figure" ink={ink} maxFontSizeMultiplier={1.3}>
          {figure}
        </Text>
        {note !== undefined && <Text ink="onHeroMuted">{note}</Text>}
      </Column>

      {pairs && (
        <Row
          align="flex-start"
          style={[styles.pairs, { borderColor: colors.heroRule }]}
        >
          {pairs.map(([caption, value]) => (
            <Column key={caption} accessible fill>
              <Text variant="small" ink="onHeroMuted">
                {caption}
              </Text>
              <Text variant="amount" ink="onAction">
                {value}
              </Text>
            </Column>
          ))}
        </Row>
      )}

      {strip && (
        <Touchable onPress={strip.onPress} style={[styles.tile, tint]}>
          <Row>
            <Icon name="warning" ink="onHeroGold" size={18} />
            <Column fill>
              <Text variant="label" ink="onAction">
                {strip.label}
              </Text>
            </Column>
            <Icon name="forward" ink="onHeroGold" size={18} />
          </Row>
        </Touchable>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  hero: {
    borderRadius: radius.hero,
    borderWidth: 1,
    padding: 20,
    overflow: 'hidden',
    boxShadow: elevation.raised,
  },
  tile: { borderRadius: radius.tile, padding: space.sm },
  pairs: { borderTopWidth: 1, paddingTop: space.md },
});
