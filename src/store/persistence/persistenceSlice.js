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
    selectPersistenceStatus: (status) => status,
  },
});

export const { persistenceStatusChanged } = persistenceSlice.actions;
export const { selectPersistenceStatus } = persistenceSlice.selectors;
