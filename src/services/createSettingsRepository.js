import { DEFAULT_SETTINGS, settingsSchema } from '../models/settings.js';
import { createObservable } from './createObservable.js';
import { isFromNewerVersion, readJson, writeToStore } from './storageFormat.js';

const SETTINGS_KEY = 'settings';

// Stored settings that do not load are left as they are and reported, because a wrong katha changes every result.
function loadState(store) {
  if (isFromNewerVersion(store)) return { settings: DEFAULT_SETTINGS, isUnreadable: true };
  if (store.getString(SETTINGS_KEY) === undefined) return { settings: DEFAULT_SETTINGS, isUnreadable: false };
  const { success: isValid, data } = settingsSchema.safeParse(readJson(store, SETTINGS_KEY));
  return { settings: isValid ? data : DEFAULT_SETTINGS, isUnreadable: !isValid };
}

export function createSettingsRepository(store) {
  const state = createObservable(loadState(store));

  /** @throws {StorageError} */
  function updateSettings(changes) {
    const settings = settingsSchema.parse({ ...state.getValue().settings, ...changes });
    writeToStore(store, () => store.setString(SETTINGS_KEY, JSON.stringify(settings)));
    state.setValue({ settings, isUnreadable: false });
  }

  return {
    subscribe: state.subscribe,
    getSettings: () => state.getValue().settings,
    isUnreadable: () => state.getValue().isUnreadable,
    updateSettings,
  };
}
