import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { SPACING } from '../../config/theme';
import { useNotificationPermission } from '../../hooks/settings/useNotificationPermission';
import { usePlatform } from '../../hooks/usePlatform';
import { preferencesChanged, selectPreferences } from '../../store/preferencesSlice';
import { Banner, SwitchRow } from '../common';

/** After a denial the switch stays on, so that allowing notifications in the system's settings is enough. */
export function NotificationSetting() {
  const { t } = useTranslation('settings');
  const { notifications } = usePlatform();
  const dispatch = useDispatch();
  const { alertNotifications: isEnabled } = useSelector(selectPreferences);
  const { permission, requestPermission } = useNotificationPermission();

  async function changePreference(alertNotifications) {
    if (alertNotifications) await requestPermission();
    dispatch(preferencesChanged({ alertNotifications }));
  }

  // A phone restored from a backup has the preference, but has never been asked.
  const action =
    permission === 'undetermined'
      ? { label: t('notifications.allow'), onPress: requestPermission }
      : { label: t('common:actions.openSettings'), onPress: () => notifications.openSettings() };

  return (
    <>
      <SwitchRow
        icon={Bell}
        title={t('notifications.title')}
        subtitle={t('notifications.subtitle')}
        value={isEnabled}
        onValueChange={changePreference}
      />
      {isEnabled && permission !== null && permission !== 'granted' && (
        <Banner
          icon={BellOff}
          title={t('notifications.deniedTitle')}
          message={t('notifications.deniedMessage')}
          action={action}
          style={styles.banner}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SPACING.lg, marginBottom: SPACING.md },
});
