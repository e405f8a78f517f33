import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SCREEN_PADDING, SPACING } from '../../config/theme';
import { IconButton } from '../common';

/** Floats at the right of a map, just above a panel that is `bottom` dp high. */
export function RecenterButton({ bottom, onPress }) {
  const { t } = useTranslation('map');
  return (
    <IconButton
      icon={LocateFixed}
      color="primary"
      label={t('recenter')}
      onPress={onPress}
      style={[styles.button, { bottom: bottom + SPACING.md }]}
    />
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', right: SCREEN_PADDING },
});
