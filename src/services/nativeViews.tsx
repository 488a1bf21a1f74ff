import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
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
  /** For a picker that closes by itself. */
  onClose(): void;
}

function InlineCalendar({
  value,
  latest,
  locale,
  onPick,
}: DatePickerProps): ReactNode {
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      value={value}
      maximumDate={latest}
      locale={locale}
      onValueChange={(_event, date) => onPick(date)}
    />
  );
}

/** Opened once: as a component, the dialog jumps back to its first day on every render. */
function DateDialog({
  value,
  latest,
  onPick,
  onClose,
}: DatePickerProps): ReactNode {
  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value,
      maximumDate: latest,
      onDismiss: onClose,
      onValueChange(_event, date) {
        onPick(date);
        onClose();
      },
    }),
  );
  useEffect(() => open(), []);
  return null;
}

/** Shown for as long as it is mounted: a dialog on Android, a calendar in place on iOS. */
export const DatePicker =
  Platform.OS === 'android' ? DateDialog : InlineCalendar;
