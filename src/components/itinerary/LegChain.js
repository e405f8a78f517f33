import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Link2 from 'lucide-react-native/icons/link-2';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../config/theme';
import { useOpenAlert } from '../../hooks/alerts/useOpenAlert';
import { getLegMinutes, isRide } from '../../utils/itinerary/legs';
import { LegAlertIcon } from '../alerts/LegAlertIcon';
import { AppText, Icon, LineBadge, MODE_ICONS, Touchable } from '../common';

/** Extends the 20 dp alert icon to a 44 dp target. */
const ALERT_TARGET_INSET = 12;

/** The legs at a glance. It is visual only: the card that contains it has the sentence and the alert action. */
export function LegChain({ legs }) {
  const openAlert = useOpenAlert();
  return (
    <View style={styles.chain}>
      {legs.map((leg, index) => (
        <View key={index} style={styles.leg}>
          {isRide(leg) ? (
            <LineBadge line={leg.line} mode={leg.mode} />
          ) : (
            <View style={styles.streetLeg}>
              <Icon icon={MODE_ICONS[leg.mode]} size={17} color="textSecondary" />
              <AppText variant="caption" weight="medium" color="textSecondary">
                {getLegMinutes(leg)}
              </AppText>
            </View>
          )}
          {leg.alertIds.length > 0 && (
            <Touchable
              testID="legAlertIcon"
              role="none"
              accessible={false}
              tabIndex={-1}
              onPress={() => openAlert(leg.alertIds[0])}
              style={styles.alertTarget}
            >
              <LegAlertIcon alertIds={leg.alertIds} />
            </Touchable>
          )}
          {index < legs.length - 1 && (
            <Icon icon={legs[index + 1].isInSeatTransfer ? Link2 : ChevronRight} size={14} color="control" />
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chain: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.xs, rowGap: 6 },
  leg: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  streetLeg: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  alertTarget: { margin: -ALERT_TARGET_INSET, padding: ALERT_TARGET_INSET },
});
