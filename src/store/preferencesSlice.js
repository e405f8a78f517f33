import { createSlice } from '@reduxjs/toolkit';

export const WALK_SPEEDS_KMH = { slow: 3, normal: 4.5, fast: 6 };
export const MAX_WALK_RANGE_M = { min: 200, max: 2000, step: 100 };
export const TRAVEL_MODES = ['bus', 'train', 'bike'];
export const TIME_FORMATS = ['system', '24h', '12h'];
export const LANGUAGES = ['system', 'fr', 'en'];
export const THEMES = ['system', 'light', 'dark'];

export const DEFAULT_PREFERENCES = {
  walkSpeedKmh: WALK_SPEEDS_KMH.normal,
  maxWalkM: 1000,
  stepFreeOnly: false,
  defaultModes: ['bus', 'train'],
  allowBike: false,
  timeFormat: 'system',
  alertNotifications: false,
  language: 'system',
  theme: 'system',
};

const isBoolean = (value) => typeof value === 'boolean';

const VALIDATORS = {
  walkSpeedKmh: (value) => Object.values(WALK_SPEEDS_KMH).includes(value),
  maxWalkM: (value) => Number.isInteger(value) && value >= MAX_WALK_RANGE_M.min && value <= MAX_WALK_RANGE_M.max,
  stepFreeOnly: isBoolean,
  defaultModes: (value) => isModeList(value) && value.length > 0,
  allowBike: isBoolean,
  timeFormat: (value) => TIME_FORMATS.includes(value),
  alertNotifications: isBoolean,
  language: (value) => LANGUAGES.includes(value),
  theme: (value) => THEMES.includes(value),
};

export function isModeList(value) {
  return Array.isArray(value) && value.every((mode) => TRAVEL_MODES.includes(mode));
}

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: DEFAULT_PREFERENCES,
  reducers: {
    preferencesChanged(preferences, { payload }) {
      Object.assign(preferences, payload);
    },
    /** The last mode stays selected. Selecting the bike also allows bike legs, without which it has no effect. */
    defaultModeToggled(preferences, { payload: toggledMode }) {
      const modes = TRAVEL_MODES.filter((mode) => preferences.defaultModes.includes(mode) !== (mode === toggledMode));
      if (modes.length > 0) preferences.defaultModes = modes;
      if (modes.includes('bike')) preferences.allowBike = true;
    },
    bikeLegsToggled(preferences, { payload: allowBike }) {
      preferences.allowBike = allowBike;
      if (allowBike) return;
      const modes = preferences.defaultModes.filter((mode) => mode !== 'bike');
      preferences.defaultModes = modes.length > 0 ? modes : DEFAULT_PREFERENCES.defaultModes;
    },
  },
  selectors: {
    selectPreferences: (preferences) => preferences,
    selectLanguagePreference: (preferences) => preferences.language,
    selectThemePreference: (preferences) => preferences.theme,
    selectTimeFormatPreference: (preferences) => preferences.timeFormat,
  },
});

/** @type {import('./persistence/records').RecordSchema} */
export const preferencesRecord = {
  name: 'preferences',
  version: 1,
  defaults: DEFAULT_PREFERENCES,
  isValidField: (field, value) => VALIDATORS[field]?.(value) ?? false,
};

export const { preferencesChanged, defaultModeToggled, bikeLegsToggled } = preferencesSlice.actions;
export const { selectPreferences, selectLanguagePreference, selectThemePreference, selectTimeFormatPreference } =
  preferencesSlice.selectors;
