import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { PickerField } from '../../design-system/components/Field';
import { useWords } from '../../hooks/useWords';
import { useServices } from '../../shared/context/contexts';
import { toDay } from '../../shared/utils/days';

interface Props {
  label: string;
  badge?: ReactNode;
  day: string;
  onChange(day: string): void;
}

export function DateField({ day, onChange, ...labelling }: Props): ReactNode {
  const { DatePicker } = useServices();
  const { format } = useWords();
  const [isPicking, setPicking] = useState(false);

  function toggle(): void {
    Keyboard.dismiss();
    setPicking(!isPicking);
  }

  return (
    <>
      <PickerField
        {...labelling}
        icon="calendar"
        value={format.day(day)}
        onPress={toggle}
      />
      {isPicking && (
        <DatePicker
          value={parseISO(day)}
          latest={new Date()}
          locale={format.locale}
          onPick={date => onChange(toDay(date))}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
