import BellOff from 'lucide-react-native/icons/bell-off';
import LocateOff from 'lucide-react-native/icons/locate-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../config/theme';
import { useNotificationPermission } from '../../hooks/settings/useNotificationPermission';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePlatform } from '../../hooks/usePlatform';
import { AppText, Banner, Icon } from '../common';
import { ExactAlarmBanner } from './ExactAlarmBanner';

/** Says what the guidance is missing: a position, the network, or permission to notify. */
export function TripCaveats({ progress: { phase, isLocated } }) {
  const { t } = useTranslation('trip');
  const { notifications } = usePlatform();
  const isOnline = useIsOnline();
  const { permission } = useNotificationPermission();

  const caveats = [
    !isLocated && (phase === 'moving' || phase === 'riding') && { icon: LocateOff, text: t('caveat.notLocated') },
    !isOnline && { icon: WifiOff, text: t('caveat.offline') },
  ].filter(Boolean);

  return (
    <>
      {caveats.map(({ icon, text }) => (
        <View key={text} style={styles.caveat}>
          <Icon icon={icon} size={16} color="textSecondary" />
          <AppText variant="caption" color="textSecondary" style={styles.text}>
            {text}
          </AppText>
        </View>
      ))}
      <ExactAlarmBanner />
      {permission === 'denied' && (
        <Banner
          icon={BellOff}
          title={t('caveat.notificationsOff')}
          message={t('caveat.notificationsOffMessage')}
          onPress={() => notifications.openSettings()}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  caveat: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1 },
});
