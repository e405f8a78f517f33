import { buildErrorReport } from '../utils/privacy/errorReport';
import { deletionStatusChanged, installRecord, selectDeletionStatus, selectInstallId } from './installSlice';

/** Resolves to the install id once it is in storage, since reports under a lost id could never be deleted. */
async function getStoredInstallId(getState, persistor) {
  await persistor.flush();
  const installId = selectInstallId(getState());
  if (installId === null || !persistor.isSaved(installRecord)) throw new Error('installId is not in storage');
  return installId;
}

export function sendErrorReport(api, error) {
  return async (dispatch, getState, { platform, persistor }) => {
    const installId = await getStoredInstallId(getState, persistor);
    await api.post('/diagnostics', buildErrorReport(error, { ...platform, installId }));
    // An earlier deletion request does not cover this report.
    if (selectDeletionStatus(getState()) === 'accepted') dispatch(deletionStatusChanged('none'));
  };
}

/** The request is stored as pending before it is sent, so it survives a failure and a restart. */
export function sendDeletionRequest(api) {
  return async (dispatch, getState, { persistor }) => {
    dispatch(deletionStatusChanged('pending'));
    await persistor.flush();
    await api.post('/deletion-requests', { installId: selectInstallId(getState()) });
    dispatch(deletionStatusChanged('accepted'));
  };
}
