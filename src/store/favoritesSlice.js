import { createSlice } from '@reduxjs/toolkit';

import { getLabelError, isSameFavorite, MAX_FAVORITE_COUNT, normalizeLabel } from '../utils/favorites/favorite';
import { isPlace } from '../utils/places';
import { isModeList } from './preferencesSlice';

/** The array order is the display order within each kind. */
export const favoritesSlice = createSlice({
  name: 'favorites',
  initialState: [],
  reducers: {
    favoriteInserted(favorites, { payload: { favorite, index } }) {
      favorites.splice(index, 0, favorite);
    },
    favoriteRemoved: (favorites, { payload: id }) => favorites.filter((favorite) => favorite.id !== id),
    favoriteRenamed(favorites, { payload: { id, label } }) {
      const favorite = favorites.find((candidate) => candidate.id === id);
      if (favorite && !getLabelError(label)) favorite.label = normalizeLabel(label);
    },
    /** Moves a favorite to `toIndex` among the favorites of its kind. */
    favoriteMoved(favorites, { payload: { id, toIndex } }) {
      const fromIndex = favorites.findIndex((favorite) => favorite.id === id);
      const target = favorites.filter(({ kind }) => kind === favorites[fromIndex]?.kind)[toIndex];
      if (!target) return;
      const targetIndex = favorites.indexOf(target);
      favorites.splice(targetIndex, 0, ...favorites.splice(fromIndex, 1));
    },
  },
  selectors: {
    selectFavorites: (favorites) => favorites,
  },
});

function isFavorite(value) {
  if (typeof value?.id !== 'string' || typeof value.label !== 'string') return false;
  if (!isModeList(value.modes) || !Array.isArray(value.lineIds)) return false;
  switch (value.kind) {
    case 'stop':
      return typeof value.refId === 'string' && typeof value.snapshot?.name === 'string';
    case 'line':
      return typeof value.refId === 'string' && typeof value.snapshot?.colour === 'string';
    case 'route':
      return isPlace(value.origin) && isPlace(value.destination);
    default:
      return false;
  }
}

/** @type {import('./persistence/records').RecordSchema} */
export const favoritesRecord = { name: 'favorites', version: 1, isValidItem: isFavorite };

export const { favoriteRenamed, favoriteMoved } = favoritesSlice.actions;
export const { selectFavorites } = favoritesSlice.selectors;

/** The thunk returns 'added', 'duplicate' or 'limitReached'. Without `index`, the favorite is appended. */
export function insertFavorite(favorite, index) {
  return (dispatch, getState) => {
    const favorites = selectFavorites(getState());
    if (favorites.some((existing) => isSameFavorite(existing, favorite))) return 'duplicate';
    if (favorites.length >= MAX_FAVORITE_COUNT) return 'limitReached';
    dispatch(favoritesSlice.actions.favoriteInserted({ favorite, index: index ?? favorites.length }));
    return 'added';
  };
}

/** Gives `fields` an id and a creation time, and returns the result of `insertFavorite`. */
export function addFavorite(fields) {
  return (dispatch, _getState, { platform }) =>
    dispatch(insertFavorite({ ...fields, id: platform.createUuid(), createdAt: new Date().toISOString() }));
}

/** The thunk returns the index that the favorite had, with which `insertFavorite` restores it. */
export function removeFavorite(id) {
  return (dispatch, getState) => {
    const index = selectFavorites(getState()).findIndex((favorite) => favorite.id === id);
    dispatch(favoritesSlice.actions.favoriteRemoved(id));
    return index;
  };
}
