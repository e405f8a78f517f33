import { createSlice } from '@reduxjs/toolkit';

const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;

/** `deletionStatus` is 'none', 'pending' until the server accepts the request, then 'accepted'. */
const NEW_INSTALL = { installId: null, deletionStatus: 'none' };

const VALIDATORS = {
  installId: (value) => value === null || UUID_PATTERN.test(value),
  deletionStatus: (value) => ['none', 'pending', 'accepted'].includes(value),
};

export const installSlice = createSlice({
  name: 'install',
  initialState: NEW_INSTALL,
  reducers: {
    installIdAssigned(install, { payload: installId }) {
      install.installId = installId;
    },
    deletionStatusChanged(install, { payload: deletionStatus }) {
      install.deletionStatus = deletionStatus;
    },
  },
  selectors: {
    selectInstallId: (install) => install.installId,
    selectDeletionStatus: (install) => install.deletionStatus,
  },
});

/** @type {import('./persistence/records').RecordSchema} */
export const installRecord = {
  name: 'install',
  version: 1,
  defaults: NEW_INSTALL,
  isValidField: (field, value) => VALIDATORS[field]?.(value) ?? false,
};

export const { installIdAssigned, deletionStatusChanged } = installSlice.actions;
export const { selectInstallId, selectDeletionStatus } = installSlice.selectors;
