import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import type { GradientProps } from '../design-system/theme';

export function Gradient({ colors, style }: GradientProps): ReactNode {
  return (
    <LinearGradient
      colors={colors}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={style}
    />
  );
}

export interface DatePickerProps {
  value: Date;
  latest: Date;
  locale: string;
  onPick(date: Date): void;
  onCancel(): void;
}

/** Shown for as long as it is mounted: a dialog on Android, a calendar in place on iOS. */
export function DatePicker({
  value,
  latest,
  locale,
  onPick,
  onCancel,
}: DatePickerProps): ReactNode {
  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      value={value}
      maximumDate={latest}
      locale={locale}
      onValueChange={(_event, date) => onPick(date)}
      onDismiss={onCancel}
    />
  );
}
