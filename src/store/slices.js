import { favoritesRecord, favoritesSlice } from './favoritesSlice';
import { installRecord, installSlice } from './installSlice';
import { persistenceSlice } from './persistence/persistenceSlice';
import { preferencesRecord, preferencesSlice } from './preferencesSlice';
import { recentsRecord, recentsSlice } from './recentsSlice';
import { savedPlacesRecord, savedPlacesSlice } from './savedPlacesSlice';

export const SLICES = [
  persistenceSlice,
  installSlice,
  preferencesSlice,
  favoritesSlice,
  recentsSlice,
  savedPlacesSlice,
];

/** Each record stores the slice of the same name. */
export const RECORDS = [installRecord, preferencesRecord, favoritesRecord, recentsRecord, savedPlacesRecord];
