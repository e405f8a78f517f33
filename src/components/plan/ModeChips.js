import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { SPACING } from '../../config/theme';
import { preferencesChanged, selectPreferences, TRAVEL_MODES } from '../../store/preferencesSlice';
import { Chip, MODE_ICONS, useToast } from '../common';

export function ModeChips({ modes, onChange }) {
  const { t } = useTranslation('plan');
  const dispatch = useDispatch();
  const showToast = useToast();
  const { allowBike } = useSelector(selectPreferences);

  function toggleMode(toggledMode) {
    const nextModes = TRAVEL_MODES.filter((mode) => modes.includes(mode) !== (mode === toggledMode));
    if (nextModes.length === 0) {
      showToast({ message: t('modes.keepOne') });
    } else if (toggledMode === 'bike' && !allowBike) {
      const enableBike = () => {
        dispatch(preferencesChanged({ allowBike: true }));
        onChange(nextModes);
      };
      showToast({ message: t('modes.bikeOff'), action: { label: t('modes.allowBike'), onPress: enableBike } });
    } else {
      onChange(nextModes);
    }
  }

  return (
    <View role="group" aria-label={t('modes.label')} style={styles.row}>
      {TRAVEL_MODES.map((mode) => (
        <Chip
          key={mode}
          label={t(`common:modes.${mode}`)}
          icon={MODE_ICONS[mode]}
          isSelected={modes.includes(mode)}
          onPress={() => toggleMode(mode)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, rowGap: SPACING.xs },
});
