import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CountBubble } from '../design-system/components/CountBubble';
import { SlidingThumb } from '../design-system/components/SlidingThumb';
import { Text } from '../design-system/components/Text';
import { Touchable } from '../design-system/components/Touchable';
import { Icon, type IconName } from '../design-system/icons/Icon';
import { useTheme } from '../design-system/theme';
import { elevation } from '../design-system/tokens/elevation';
import { space, TAB_BAR_HEIGHT } from '../design-system/tokens/spacing';
import { TIGHT_FONT_SCALE } from '../design-system/tokens/typography';
import { useToDoCount } from '../hooks/cases';
import { useWords } from '../hooks/useWords';
import type { TabRoutes } from './routes';

const TABS: [keyof TabRoutes, IconName][] = [
  ['Overview', 'chart'],
  ['Products', 'product'],
  ['Calculator', 'calculator'],
  ['Cases', 'reimbursement'],
  ['More', 'more'],
];

export function FloatingTabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactNode {
  const { colors } = useTheme();
  const { t } = useWords();
  const toDo = useToDoCount();
  const surface = {
    bottom: Math.max(insets.bottom, space.md),
    backgroundColor: colors.raised,
    borderColor: colors.tabBarBorder,
  };

  return (
    <View style={[styles.bar, surface]}>
      <View role="tablist" style={styles.tabs}>
        <SlidingThumb
          index={state.index}
          count={TABS.length}
          colors={colors.activeTabGradient}
        />
        {TABS.map(([name, icon], index) => {
          const ink = index === state.index ? 'onActiveTab' : 'third';
          const count = name === 'Cases' ? toDo : 0;
          return (
            <Touchable
              key={name}
              role="tab"
              aria-label={
                count > 0
                  ? t('tabs.withCount', { name: t(`tabs.${name}`), count })
                  : t(`tabs.${name}`)
              }
              aria-selected={index === state.index}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <Icon name={icon} ink={ink} />
              <Text
                variant="caption"
                ink={ink}
                numberOfLines={1}
                maxFontSizeMultiplier={TIGHT_FONT_SCALE}
              >
                {t(`tabs.${name}`)}
              </Text>
              <CountBubble count={count} />
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    height: TAB_BAR_HEIGHT,
    padding: 5,
    borderRadius: 26,
    borderWidth: 1,
    boxShadow: elevation.floating,
  },
  tabs: { flex: 1, flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: 2 },
});
