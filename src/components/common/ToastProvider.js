import { createContext, useCallback, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { SECOND_MS } from '../../config/constants';
import { Toast } from './Toast';

const DURATION_MS = 3.5 * SECOND_MS;
const DURATION_WITH_ACTION_MS = 8 * SECOND_MS;

const ToastContext = createContext(null);

/** Returns `showToast({message, action?: {label, onPress}})`. A new toast replaces the current one. */
export function useToast() {
  return useContext(ToastContext);
}

export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);

  const showToast = useCallback(({ message, action }) => {
    AccessibilityInfo.announceForAccessibility(message);
    setToast({ message, action });
  }, []);

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(() => setToast(null), toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  function runAction() {
    setToast(null);
    toast.action.onPress();
  }

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && <Toast message={toast.message} actionLabel={toast.action?.label} onAction={runAction} />}
    </ToastContext>
  );
}
