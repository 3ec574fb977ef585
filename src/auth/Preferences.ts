import { createContext } from 'react';
import { readJson, type KeyValueStorage } from '../platform/storage';
import { Observable, useObservable } from '../state/Observable';
import { useRequiredContext } from '../state/useRequiredContext';

const PREFERENCES_KEY = 'preferences:v1';

export type LanguageChoice = 'system' | 'en' | 'pt-BR';

interface PreferenceValues {
  language: LanguageChoice;
  /** The lock is on for every other user of this phone. */
  lockDisabledUserIds: string[];
}

/** The settings of this phone. They outlive a sign-out. */
export class Preferences {
  readonly values = new Observable<PreferenceValues>({
    language: 'system',
    lockDisabledUserIds: [],
  });

  constructor(private readonly storage: KeyValueStorage) {}

  async restore(): Promise<void> {
    this.values.setValue({
      ...this.values.getValue(),
      ...(await readJson<PreferenceValues>(this.storage, PREFERENCES_KEY)),
    });
  }

  async update(changes: Partial<PreferenceValues>): Promise<void> {
    this.values.setValue({ ...this.values.getValue(), ...changes });
    await this.storage.setItem(
      PREFERENCES_KEY,
      JSON.stringify(this.values.getValue()),
    );
  }
}

export const PreferencesContext = createContext<Preferences | null>(null);

export function usePreferences(): [
  PreferenceValues,
  (changes: Partial<PreferenceValues>) => Promise<void>,
] {
  const preferences = useRequiredContext(
    PreferencesContext,
    'PreferencesContext',
  );
  return [
    useObservable(preferences.values),
    changes => preferences.update(changes),
  ];
}
