import { createSlice } from '@reduxjs/toolkit';

import { isPlace, toStoredPlace } from '../utils/places';

const NO_SAVED_PLACES = { home: null, work: null };

export const savedPlacesSlice = createSlice({
  name: 'savedPlaces',
  initialState: NO_SAVED_PLACES,
  reducers: {
    savedPlaceChanged(savedPlaces, { payload: { name, place } }) {
      savedPlaces[name] = place ? toStoredPlace(place) : null;
    },
  },
  selectors: {
    selectSavedPlaces: (savedPlaces) => savedPlaces,
  },
});

/** @type {import('./persistence/records').RecordSchema} */
export const savedPlacesRecord = {
  name: 'savedPlaces',
  version: 1,
  defaults: NO_SAVED_PLACES,
  isValidField: (_field, place) => place === null || isPlace(place),
};

export const { savedPlaceChanged } = savedPlacesSlice.actions;
export const { selectSavedPlaces } = savedPlacesSlice.selectors;
