import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import { useTranslation } from 'react-i18next';

import { useNotificationPermission } from '../../hooks/settings/useNotificationPermission';
import { usePlatform } from '../../hooks/usePlatform';
import { Banner } from '../common';

/** Android delays scheduled notifications until the rider allows exact alarms. Renders nothing otherwise. */
export function ExactAlarmBanner() {
  const { t } = useTranslation('trip');
  const { notifications } = usePlatform();
  const { permission, allowsExactAlarms } = useNotificationPermission();
  if (permission !== 'granted' || allowsExactAlarms) return null;

  return (
    <Banner
      icon={AlarmClock}
      title={t('caveat.inexactAlarms')}
      message={t('caveat.inexactAlarmsMessage')}
      onPress={() => notifications.openAlarmSettings()}
    />
  );
}
