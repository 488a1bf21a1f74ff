import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '../icons/Icon';
import { useTheme } from '../theme';
import { radius } from '../tokens/radius';
import type { Action } from './Button';
import { Touchable } from './Touchable';

interface Props extends Action {
  icon: IconName;
  variant?: 'tinted' | 'filled' | 'plain';
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'tinted',
  disabled,
}: Props): ReactNode {
  const { colors } = useTheme();
  const backgroundColor = {
    tinted: colors.tints.info,
    filled: colors.action,
    plain: undefined,
  }[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor }]}
    >
      <Icon name={icon} ink={variant === 'filled' ? 'onAction' : 'link'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: radius.tile },
});
