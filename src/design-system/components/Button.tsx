import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type ViewStyle } from 'react-native';
import { Icon, type IconName } from '../icons/Icon';
import { useTheme } from '../theme';
import type { Ink } from '../tokens/colors';
import { radius } from '../tokens/radius';
import { space } from '../tokens/spacing';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** `main` is a screen's one main action. */
type Variant = 'main' | 'filled' | 'danger' | 'outline' | 'text' | 'dangerText';

const INKS: Record<Variant, Ink> = {
  main: 'onAction',
  filled: 'onAction',
  danger: 'onAction',
  outline: 'link',
  text: 'link',
  dangerText: 'error',
};

export interface Action {
  label: string;
  onPress(): void;
}

export interface ButtonProps extends Action {
  variant?: Variant;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** Shares a row's width with its neighbours. */
  grow?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  busy,
  disabled,
  grow,
}: ButtonProps): ReactNode {
  const { colors, Gradient } = useTheme();
  const ink = INKS[variant];
  const surfaces: Partial<Record<Variant, ViewStyle>> = {
    main: styles.main,
    filled: { backgroundColor: colors.action },
    danger: { backgroundColor: colors.danger },
    outline: { ...styles.outline, borderColor: colors.ink.link },
  };

  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[styles.button, surfaces[variant], grow && styles.grow]}
    >
      {variant === 'main' && (
        <Gradient
          colors={colors.actionGradient}
          style={StyleSheet.absoluteFill}
        />
      )}
      <Row justify="center" style={busy && styles.hidden}>
        {icon && <Icon name={icon} ink={ink} size={18} />}
        <Text
          variant={variant === 'main' ? 'button' : 'strong'}
          ink={ink}
          align="center"
        >
          {label}
        </Text>
      </Row>
      {busy && (
        <ActivityIndicator
          color={colors.ink[ink]}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    borderRadius: radius.control,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    overflow: 'hidden',
    maxWidth: '100%',
  },
  main: { minHeight: 56, borderRadius: radius.pill },
  outline: { borderWidth: 1.5 },
  grow: { flexGrow: 1 },
  hidden: { opacity: 0 },
});
