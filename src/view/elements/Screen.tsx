import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useContext, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../design-system/components/IconButton';
import { Column, Row } from '../../design-system/components/Layout';
import { Text } from '../../design-system/components/Text';
import { Backdrop } from '../../design-system/surfaces/Backdrop';
import { useTheme } from '../../design-system/theme';
import { elevation } from '../../design-system/tokens/elevation';
import { radius } from '../../design-system/tokens/radius';
import { space, TAB_BAR_HEIGHT } from '../../design-system/tokens/spacing';
import { useWords } from '../../hooks/useWords';

function useIsTab(): boolean {
  return useContext(BottomTabBarHeightContext) !== undefined;
}

/** How much of the screen's bottom the home bar and the tab bar cover. */
export function useBottomCover(): number {
  const inset = Math.max(useSafeAreaInsets().bottom, space.md);
  return useIsTab() ? inset + TAB_BAR_HEIGHT : inset;
}

interface HeaderProps {
  title: string;
  /** When the screen's data was last read from the server. */
  updatedAt?: number;
  action?: ReactNode;
}

export function Header({ title, updatedAt, action }: HeaderProps): ReactNode {
  const { colors } = useTheme();
  const { t, format } = useWords();
  const navigation = useNavigation();
  const isTab = useIsTab();
  return (
    <Row
      style={[
        styles.header,
        { backgroundColor: colors.raised, borderColor: colors.border },
      ]}
    >
      {!isTab && (
        <IconButton
          icon="back"
          label={t('common.back')}
          onPress={navigation.goBack}
        />
      )}
      <Column fill style={styles.titles}>
        <Text variant="screenTitle" role="heading" maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
        {updatedAt ? (
          <Text variant="small" ink="third" maxFontSizeMultiplier={1.2}>
            {t('common.lastUpdated', { time: format.time(updatedAt) })}
          </Text>
        ) : null}
      </Column>
      {action}
    </Row>
  );
}

/** The backdrop, clear of the status bar. */
export function BareScreen({ children }: { children: ReactNode }): ReactNode {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <Backdrop>
      <Column
        fill
        style={{ marginTop: top, marginLeft: left, marginRight: right }}
      >
        {children}
      </Column>
    </Backdrop>
  );
}

export function Screen({
  children,
  ...header
}: HeaderProps & { children: ReactNode }): ReactNode {
  const { gutter } = useTheme();
  return (
    <BareScreen>
      <Column style={[styles.headerPlace, { marginHorizontal: gutter }]}>
        <Header {...header} />
      </Column>
      {children}
    </BareScreen>
  );
}

const styles = StyleSheet.create({
  headerPlace: { marginTop: space.md, zIndex: 1 },
  header: {
    minHeight: 60,
    padding: 7,
    borderRadius: radius.card,
    borderWidth: 1,
    boxShadow: elevation.raised,
  },
  titles: { marginLeft: space.sm },
});
