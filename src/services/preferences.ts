import { z } from 'zod';

import type { SnapshotSource } from '@controller/snapshotSource';

import type { StoredValue, StoredValueDefinition } from './storage/storedValue';

const preferencesSchema = z.object({
  language: z.enum(['system', 'en', 'nl']),
  theme: z.enum(['system', 'light', 'dark']),
  isDiagnosticsEnabled: z.boolean(),
  hasSeenGuide: z.boolean(),
});

export type Preferences = Readonly<z.infer<typeof preferencesSchema>>;

export const PREFERENCES_DEFINITION: StoredValueDefinition<Preferences> = {
  key: 'preferences',
  schema: preferencesSchema,
  migrations: [],
  initialValue: {
    language: 'system',
    theme: 'system',
    isDiagnosticsEnabled: true,
    hasSeenGuide: false,
  },
};

export interface PreferencesStore extends SnapshotSource<Preferences> {
  updatePreferences(changes: Partial<Preferences>): Promise<void>;
}

export function createPreferencesStore(storedValue: StoredValue<Preferences>): PreferencesStore {
  return {
    ...storedValue.source,
    updatePreferences: (changes) =>
      storedValue.updateValue((preferences) => ({ ...preferences, ...changes })),
  };
}
