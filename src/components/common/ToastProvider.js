import { createContext, useCallback, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { SECOND_MS } from '../../config/constants';
import { usePlatform } from '../../hooks/usePlatform';
import { i18n } from '../../locales';
import { Toast } from './Toast';
import { ToastClearanceContext } from './ToastClearance';

const TIMEOUT_MS = 3.5 * SECOND_MS;
const TIMEOUT_WITH_ACTION_MS = 8 * SECOND_MS;

const ToastContext = createContext(null);

/** Returns `showToast({message, action?: {label, onPress}})`. A new toast replaces the current one. */
export function useToast() {
  return useContext(ToastContext);
}

/** Resolves to null when `toast` stays until it is dismissed: a screen reader can take any time to reach its action. */
async function getTimeoutMs(toast, accessibilityInfo) {
  if (toast.action && (await accessibilityInfo.isScreenReaderEnabled())) return null;
  // Android's "Time to take action" setting can lengthen it.
  return accessibilityInfo.getRecommendedTimeoutMillis(toast.action ? TIMEOUT_WITH_ACTION_MS : TIMEOUT_MS);
}

export function ToastProvider({ children }) {
  const { accessibilityInfo } = usePlatform();
  const [toast, setToast] = useState(null);
  const [clearance, setClearance] = useState(0);

  const showToast = useCallback(({ message, action }) => {
    const announcement = action ? i18n.t('toast.withAction', { message, action: action.label }) : message;
    AccessibilityInfo.announceForAccessibility(announcement);
    setToast({ message, action });
  }, []);

  useEffect(() => {
    if (!toast) return undefined;
    let isCurrent = true;
    let timer;
    getTimeoutMs(toast, accessibilityInfo).then((timeoutMs) => {
      if (isCurrent && timeoutMs !== null) timer = setTimeout(() => setToast(null), timeoutMs);
    });
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [toast, accessibilityInfo]);

  return (
    <ToastContext value={showToast}>
      <ToastClearanceContext value={setClearance}>{children}</ToastClearanceContext>
      {toast && (
        <Toast message={toast.message} action={toast.action} clearance={clearance} onDismiss={() => setToast(null)} />
      )}
    </ToastContext>
  );
}
