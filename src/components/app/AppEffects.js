import { useAlertLanguage } from '../../hooks/alerts/useAlertLanguage';
import { useAlertNotifications } from '../../hooks/alerts/useAlertNotifications';
import { useDeletionRequestRetry } from '../../hooks/settings/useDeletionRequest';
import { useStorageFailureToast } from '../../hooks/settings/useStorageFailureToast';
import { useDeepLinks } from '../../hooks/useDeepLinks';

/** Effects that run whichever screen is open. As a leaf component, their updates re-render nothing else. */
export function AppEffects() {
  useAlertLanguage();
  useAlertNotifications();
  useDeepLinks();
  useDeletionRequestRetry();
  useStorageFailureToast();
  return null;
}
