import { useEffect } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import type { Entered, FormValues } from './purchaseForm';

/** Fills a field with a value that may arrive after the form has opened, unless the seller has changed the field. */
export function useSuggestion(
  { getFieldState, resetField }: UseFormReturn<FormValues, unknown, Entered>,
  name: 'date' | 'supplier' | 'unitCostNet',
  suggestion: string | false | undefined,
): void {
  useEffect(() => {
    if (suggestion && !getFieldState(name).isDirty) {
      resetField(name, { defaultValue: suggestion });
    }
  }, [getFieldState, resetField, name, suggestion]);
}
