import { useTranslation } from 'react-i18next';

import { useToast } from '../components/common/ToastProvider';
import { usePlatform } from './usePlatform';

/** Returns a function that opens a URL outside the app, and shows a toast when no app handles it. */
export function useOpenUrl() {
  const { t } = useTranslation();
  const { linking } = usePlatform();
  const showToast = useToast();
  return (url) => linking.openUrl(url).catch(() => showToast({ message: t('linkFailure') }));
}
