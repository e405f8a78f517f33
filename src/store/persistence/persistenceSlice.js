import { createSlice } from '@reduxjs/toolkit';

export const persistenceSlice = createSlice({
  name: 'persistence',
  initialState: { hasReadFailure: false, hasWriteFailure: false, hasDamagedRecord: false },
  reducers: {
    persistenceStatusChanged(status, { payload }) {
      Object.assign(status, payload);
    },
  },
  selectors: {
    /** @returns {'readFailure' | 'writeFailure' | 'damagedRecord' | null} The most serious problem. */
    selectStorageProblem(status) {
      if (status.hasReadFailure) return 'readFailure';
      if (status.hasWriteFailure) return 'writeFailure';
      return status.hasDamagedRecord ? 'damagedRecord' : null;
    },
  },
});

export const { persistenceStatusChanged } = persistenceSlice.actions;
export const { selectStorageProblem } = persistenceSlice.selectors;
