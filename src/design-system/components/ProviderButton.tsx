import { faApple } from '@fortawesome/free-brands-svg-icons/faApple';
import { faGoogle } from '@fortawesome/free-brands-svg-icons/faGoogle';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../theme';
import { radius } from '../tokens/radius';
import { space } from '../tokens/spacing';
import type { Action } from './Button';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MARKS = { apple: faApple, google: faGoogle };

interface Props extends Action {
  provider: keyof typeof MARKS;
  busy: boolean;
}

/** Black on white in either theme: the providers do not allow an app's own colours. */
export function ProviderButton({
  provider,
  label,
  busy,
  onPress,
}: Props): ReactNode {
  const { colors } = useTheme();
  const [width, height, , , outline] = MARKS[provider].icon;
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={busy}
      onPress={onPress}
      style={[
        styles.button,
        { backgroundColor: colors.provider, borderColor: colors.fieldBorder },
      ]}
    >
      <Row justify="center">
        {busy ? (
          <ActivityIndicator color={colors.ink.onProvider} />
        ) : (
          <Svg
            width={20}
            height={20}
            viewBox={`0 0 ${width} ${height}`}
            aria-hidden
          >
            <Path d={String(outline)} fill={colors.ink.onProvider} />
          </Svg>
        )}
        <Text variant="title" ink="onProvider">
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    minHeight: 48,
    borderRadius: radius.control,
    borderWidth: 1,
    paddingHorizontal: space.md,
  },
});
