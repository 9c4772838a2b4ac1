import {createStore} from 'zustand';
import {immer} from 'zustand/middleware/immer';
import {createSerialQueue} from '../domain/serialQueue';
import type {KeyValueStorage} from '../service/keyValueStorage';
import {saveSettings, type Settings} from '../storage/settingsRepository';

export interface SettingsState extends Settings {
  /** Applies `changes` at once and saves them in the background. */
  updateSettings(changes: Partial<Settings>): void;
}

export type SettingsStore = ReturnType<typeof createSettingsStore>;

export function createSettingsStore(
  storage: KeyValueStorage,
  storedSettings: Settings,
  onSaveError: (error: unknown) => void,
) {
  const enqueue = createSerialQueue();
  return createStore<SettingsState>()(
    immer(set => ({
      ...storedSettings,
      updateSettings(changes) {
        set(changes);
        enqueue(() => saveSettings(storage, changes)).catch(onSaveError);
      },
    })),
  );
}
