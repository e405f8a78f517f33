import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import History from 'lucide-react-native/icons/history';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { getRegionDate } from '../../utils/regionTime';
import { isCopyStale } from '../../utils/timetable/validity';
import { useFormat } from '../useFormat';
import { useIsOnline } from '../useIsOnline';
import { useClockValue } from '../useClockValue';
import { useTimetableStatus } from './useTimetable';

const FAILURE_ICONS = { network: CloudAlert, install: CloudAlert, storageFull: HardDrive };

/**
 * Returns what the rider should know about the phone's timetable, or null when there is nothing to report.
 *
 * @returns {{icon: Function, tone: string, title: string, message: string, action?: {label: string, onPress: Function},
 *   phase?: string} | null} `phase` is present during the first install.
 */
export function useTimetableNotice() {
  const { t } = useTranslation('timetable');
  const { formatDate } = useFormat();
  const isOnline = useIsOnline();
  const { timetable, phase, failure, confirmedAt, refresh } = useTimetableStatus();
  const isStale = useClockValue((now) => isCopyStale(confirmedAt, now));

  const createNotice = (name, icon, tone) => ({ icon, tone, title: t(`${name}.title`), message: t(`${name}.message`) });
  const createFailureNotice = () => ({
    ...createNotice(failure, FAILURE_ICONS[failure], 'warning'),
    action: { label: t('common:actions.retry'), onPress: refresh },
  });
  const hasFailed = phase === 'idle' && failure !== null;

  if (phase === 'opening') return null;
  if (!timetable) {
    if (!isOnline) return createNotice('offline', WifiOff, 'warning');
    if (hasFailed) return createFailureNotice();
    return { ...createNotice('installing', CloudDownload, 'primary'), phase: phase === 'idle' ? 'checking' : phase };
  }
  if (hasFailed && failure === 'storageFull') return createFailureNotice();
  if (!isStale) return null;

  const date = formatDate(getRegionDate(confirmedAt));
  const staleNotice = { icon: History, tone: 'warning', title: t('stale.title') };
  if (!isOnline) return { ...staleNotice, message: t('stale.offlineMessage', { date }) };
  if (phase !== 'idle') return { ...staleNotice, message: t(`phases.${phase}`) };
  return { ...staleNotice, message: t('stale.message', { date }), action: { label: t('update'), onPress: refresh } };
}
