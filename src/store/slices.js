import { favoritesRecord, favoritesSlice } from './favoritesSlice';
import { installRecord, installSlice } from './installSlice';
import { persistenceSlice } from './persistence/persistenceSlice';
import { preferencesRecord, preferencesSlice } from './preferencesSlice';
import { recentsRecord, recentsSlice } from './recentsSlice';
import { savedPlacesRecord, savedPlacesSlice } from './savedPlacesSlice';
import { tripsRecord, tripsSlice } from './tripsSlice';

export const SLICES = [
  persistenceSlice,
  installSlice,
  preferencesSlice,
  favoritesSlice,
  recentsSlice,
  savedPlacesSlice,
  tripsSlice,
];

/** Each record stores the slice of the same name. */
export const RECORDS = [
  installRecord,
  preferencesRecord,
  favoritesRecord,
  recentsRecord,
  savedPlacesRecord,
  tripsRecord,
];
