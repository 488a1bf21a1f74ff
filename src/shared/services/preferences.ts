import { languageSchema } from '@margenfox/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { create } from 'zustand';

const KEY = 'preferences';

const preferencesSchema = z.object({
  language: z.enum(['system', ...languageSchema.options]).catch('system'),
  theme: z.enum(['system', 'light', 'dark']).catch('system'),
  /** How the calculator's price is meant. */
  priceBasis: z.enum(['net', 'gross']).catch('net'),
});

/** What belongs to the phone, whoever is signed in. */
export type Preferences = z.infer<typeof preferencesSchema>;

export const usePreferences = create<Preferences>(() =>
  preferencesSchema.parse({}),
);

export async function restorePreferences(): Promise<void> {
  const stored = await AsyncStorage.getItem(KEY);
  usePreferences.setState(preferencesSchema.parse(JSON.parse(stored ?? '{}')));
}

export function changePreferences(change: Partial<Preferences>): Promise<void> {
  usePreferences.setState(change);
  return AsyncStorage.setItem(KEY, JSON.stringify(usePreferences.getState()));
}
