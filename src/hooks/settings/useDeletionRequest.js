import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';

import { sendDeletionRequest } from '../../store/diagnostics';
import { selectDeletionStatus } from '../../store/installSlice';
import { useApi } from '../useApi';
import { useIsAppActive } from '../useIsAppActive';
import { useIsOnline } from '../useIsOnline';

const MUTATION_KEY = ['deletionRequest'];

/** `status` is 'none', 'sending', 'pending' (stored after a failure) or 'accepted'. */
export function useDeletionRequest() {
  const api = useApi();
  const dispatch = useDispatch();
  const storedStatus = useSelector(selectDeletionStatus);
  const isSending = useIsMutating({ mutationKey: MUTATION_KEY }) > 0;
  const { mutate } = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: () => dispatch(sendDeletionRequest(api)),
    // A paused mutation would exist only in memory; a failed one is stored.
    networkMode: 'always',
  });
  return { status: isSending ? 'sending' : storedStatus, sendRequest: mutate };
}

/** Sends a pending request again at start-up, on reconnection and on return to the foreground. */
export function useDeletionRequestRetry() {
  const store = useStore();
  const { sendRequest } = useDeletionRequest();
  const isOnline = useIsOnline();
  const isAppActive = useIsAppActive();

  useEffect(() => {
    if (isOnline && isAppActive && selectDeletionStatus(store.getState()) === 'pending') sendRequest();
  }, [isAppActive, isOnline, sendRequest, store]);
}
