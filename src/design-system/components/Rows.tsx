import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../icons/Icon';
import { useTheme } from '../theme';
import type { Status } from '../tokens/colors';
import { radius } from '../tokens/radius';
import { space } from '../tokens/spacing';
import { IconTile } from './IconTile';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RowProps {
  label: string;
  detail?: string;
  icon?: IconName;
  status?: Status;
  /** In place of the icon. */
  start?: ReactNode;
  end?: ReactNode;
}

export function InfoRow({
  label,
  detail,
  icon,
  status,
  start,
  end,
}: RowProps): ReactNode {
  return (
    <Row gap="md" style={styles.row}>
      {icon ? <IconTile icon={icon} status={status} /> : start}
      <Column fill>
        <Text variant="strong">{label}</Text>
        {Boolean(detail) && (
          <Text variant="small" ink="second">
            {detail}
          </Text>
        )}
      </Column>
      {end}
    </Row>
  );
}

export function MenuRow({
  onPress,
  disabled,
  ...row
}: RowProps & { onPress(): void; disabled?: boolean }): ReactNode {
  return (
    <Touchable onPress={() => onPress()} disabled={disabled}>
      <InfoRow {...row} end={<Icon name="forward" ink="third" size={18} />} />
    </Touchable>
  );
}

interface SwitchProps extends RowProps {
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

/** The whole row is the control, since the switch alone is too small a target. */
export function SwitchRow({
  value,
  onChange,
  disabled,
  ...row
}: SwitchProps): ReactNode {
  const { colors } = useTheme();
  const indicator = (
    <Column
      align={value ? 'flex-end' : 'flex-start'}
      style={[
        styles.track,
        {
          backgroundColor: value ? colors.ink.link : colors.recessed,
          borderColor: value ? colors.ink.link : colors.fieldBorder,
        },
      ]}
    >
      <View
        style={[
          styles.knob,
          { backgroundColor: value ? colors.card : colors.fieldBorder },
        ]}
      />
    </Column>
  );
  return (
    <Touchable
      role="switch"
      aria-label={row.label}
      accessibilityHint={row.detail}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
    >
      <InfoRow {...row} end={indicator} />
    </Touchable>
  );
}

export function ChoiceRow({
  chosen,
  onPress,
  ...row
}: RowProps & { chosen: boolean; onPress(): void }): ReactNode {
  const { colors } = useTheme();
  const surface = {
    backgroundColor: chosen ? colors.selected : colors.card,
    borderColor: chosen ? colors.ink.link : colors.border,
  };
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      onPress={onPress}
      style={[styles.choice, surface]}
    >
      <InfoRow
        {...row}
        end={
          <Icon
            name={chosen ? 'done' : 'unchosen'}
            ink={chosen ? 'link' : 'third'}
            size={24}
          />
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    paddingHorizontal: space.md,
    paddingVertical: space.md,
  },
  choice: { borderRadius: radius.control, borderWidth: 1 },
  track: { width: 48, padding: 3, borderWidth: 1.5, borderRadius: radius.pill },
  knob: { width: 20, height: 20, borderRadius: radius.pill },
});
