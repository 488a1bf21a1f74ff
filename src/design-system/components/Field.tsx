import { useState, type ReactNode, type Ref } from 'react';
import {
  Platform,
  StyleSheet,
  TextInput,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { Icon, type IconName } from '../icons/Icon';
import { useTheme } from '../theme';
import { radius } from '../tokens/radius';
import { space } from '../tokens/spacing';
import { useAnnouncement } from '../useAnnouncement';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface LabelProps {
  label: string;
  /** Stands beside the label. */
  badge?: ReactNode;
  error?: string;
}

export function Labelled({
  label,
  badge,
  error,
  children,
}: LabelProps & { children: ReactNode }): ReactNode {
  useAnnouncement(error);
  return (
    <Column gap="xs">
      <Row justify="space-between">
        <Text variant="label">{label}</Text>
        {badge}
      </Row>
      {children}
      {error !== undefined && (
        <Text role="alert" variant="small" ink="error">
          {error}
        </Text>
      )}
    </Column>
  );
}

function useBox(borderColor?: string): ViewStyle {
  const { colors } = useTheme();
  return {
    ...styles.box,
    backgroundColor: colors.recessed,
    borderColor: borderColor ?? colors.fieldBorder,
  };
}

export interface InputProps extends TextInputProps, LabelProps {
  icon?: IconName;
  /** A control at the end of the box. */
  end?: ReactNode;
  ref?: Ref<TextInput>;
}

/** The box alone. Its label is for screen readers. */
export function Input({
  label,
  error,
  icon,
  end,
  onFocus,
  onBlur,
  ...rest
}: InputProps): ReactNode {
  const { colors, isDark } = useTheme();
  const [isFocused, setFocused] = useState(false);
  const focusColor = isFocused ? colors.ink.link : undefined;
  const box = useBox(error ? colors.ink.error : focusColor);
  return (
    <Row style={box}>
      {icon && <Icon name={icon} ink="third" />}
      <TextInput
        {...rest}
        aria-label={label}
        // Android selects again when the field moves, in the middle of typing.
        selectTextOnFocus={rest.selectTextOnFocus && Platform.OS !== 'android'}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        placeholderTextColor={colors.ink.third}
        onFocus={event => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          rest.multiline && styles.multiline,
          { color: colors.ink.main },
        ]}
      />
      {end}
    </Row>
  );
}

export function Field({ badge, ...input }: InputProps): ReactNode {
  return (
    <Labelled label={input.label} badge={badge} error={input.error}>
      <Input {...input} />
    </Labelled>
  );
}

interface PickerProps extends LabelProps {
  icon: IconName;
  value: string;
  onPress(): void;
}

/** Looks like a field, and opens a picker. */
export function PickerField({
  icon,
  value,
  onPress,
  ...labelling
}: PickerProps): ReactNode {
  return (
    <Labelled {...labelling}>
      <Touchable
        aria-label={`${labelling.label}: ${value}`}
        onPress={onPress}
        style={useBox()}
      >
        <Row>
          <Icon name={icon} ink="third" />
          <Text variant="title">{value}</Text>
        </Row>
      </Touchable>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: 52,
    borderRadius: radius.control,
    borderWidth: 1.5,
    paddingLeft: space.md,
    paddingRight: 3,
  },
  input: { flex: 1, minWidth: 0, minHeight: 48, padding: 0, fontSize: 16 },
  multiline: {
    minHeight: 88,
    paddingVertical: space.md,
    textAlignVertical: 'top',
  },
});
