import { createAction } from '@reduxjs/toolkit';

import { installIdAssigned, installRecord, selectInstallId } from './installSlice';

/** Resets every slice except `install` and `persistence`. */
export const personalStateReset = createAction('personalStateReset');

/** Reads the records that have not been read yet, and writes any unsaved change. Also serves as the retry. */
export function synchronizeStoredState() {
  return async (dispatch, getState, { platform, persistor }) => {
    await persistor.load();
    // A failed read must not yield a second id: reports sent under it could never be deleted.
    if (persistor.isLoaded(installRecord) && selectInstallId(getState()) === null) {
      dispatch(installIdAssigned(platform.createUuid()));
    }
    await persistor.flush();
  };
}

/** Erases the rider's state in memory and in storage. The install id stays, for deletion requests. */
export function erasePersonalState() {
  return async (dispatch, _getState, { persistor }) => {
    dispatch(personalStateReset());
    await persistor.erase([installRecord]);
  };
}
