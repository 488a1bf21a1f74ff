import {
  createContext,
  useContext,
  useMemo,
  type ComponentType,
  type ReactNode,
} from 'react';
import {
  useWindowDimensions,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { darkColors, lightColors, type Colors } from './tokens/colors';
import { space } from './tokens/spacing';

const NARROW_BELOW = 375;

/** Runs diagonally, from the top left. */
export interface GradientProps {
  colors: string[];
  style: StyleProp<ViewStyle>;
}

interface Theme {
  isDark: boolean;
  colors: Colors;
  /** The space between the screen's edge and its content. */
  gutter: number;
  Gradient: ComponentType<GradientProps>;
}

const ThemeContext = createContext<Theme>({
  isDark: false,
  colors: lightColors,
  gutter: space.lg,
  Gradient: () => null,
});

interface Props extends Pick<Theme, 'isDark' | 'Gradient'> {
  children: ReactNode;
}

export function ThemeProvider({
  isDark,
  Gradient,
  children,
}: Props): ReactNode {
  const gutter =
    useWindowDimensions().width < NARROW_BELOW ? space.md : space.lg;
  const theme = useMemo(
    () => ({
      isDark,
      colors: isDark ? darkColors : lightColors,
      gutter,
      Gradient,
    }),
    [isDark, gutter, Gradient],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
