import { createSlice } from '@reduxjs/toolkit';

import { hasSameEndpoints, isPlace, toStoredPlace } from '../utils/places';

const MAX_RECENT_COUNT = 10;

export const recentsSlice = createSlice({
  name: 'recents',
  initialState: [],
  reducers: {
    recentAdded(recents, { payload: search }) {
      const otherSearches = recents.filter((recent) => !hasSameEndpoints(recent, search));
      return [search, ...otherSearches].slice(0, MAX_RECENT_COUNT);
    },
    recentsCleared: () => [],
    /** Undoes `recentsCleared`. Searches made since then stay first. */
    recentsRestored(recents, { payload: clearedSearches }) {
      const isMissing = (search) => !recents.some((recent) => hasSameEndpoints(recent, search));
      return [...recents, ...clearedSearches.filter(isMissing)].slice(0, MAX_RECENT_COUNT);
    },
  },
  selectors: {
    selectRecents: (recents) => recents,
  },
});

/** @type {import('./persistence/records').RecordSchema} */
export const recentsRecord = {
  name: 'recents',
  version: 1,
  isValidItem: (recent) => typeof recent?.id === 'string' && isPlace(recent.origin) && isPlace(recent.destination),
};

export const { recentsCleared, recentsRestored } = recentsSlice.actions;
export const { selectRecents } = recentsSlice.selectors;

/** Moves a search to the top of the recent searches. */
export function recordSearch({ origin, destination }) {
  return (dispatch, _getState, { platform }) => {
    dispatch(
      recentsSlice.actions.recentAdded({
        id: platform.createUuid(),
        origin: toStoredPlace(origin),
        destination: toStoredPlace(destination),
        at: new Date().toISOString(),
      }),
    );
  };
}
