import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import type { InputProps } from '../design-system/components/Field';

type Binding = Pick<InputProps, 'ref' | 'onBlur' | 'error'> & {
  value: string;
  onChangeText(text: string): void;
};

/** The props that tie a text field to one value of a form. */
export function useTextField<Values extends FieldValues, Result>(
  control: Control<Values, unknown, Result>,
  name: FieldPath<Values>,
): Binding {
  const { field, fieldState } = useController({ control, name });
  return {
    ref: field.ref,
    value: field.value,
    onChangeText: field.onChange,
    onBlur: field.onBlur,
    error: fieldState.error?.message,
  };
}
