import Accessibility from 'lucide-react-native/icons/accessibility';
import Route from 'lucide-react-native/icons/route';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { SPACING } from '../../config/theme';
import { useFormat } from '../../hooks/useFormat';
import {
  bikeLegsToggled,
  defaultModeToggled,
  preferencesChanged,
  selectPreferences,
  TRAVEL_MODES,
  WALK_SPEEDS_KMH,
} from '../../store/preferencesSlice';
import { AppText, MODE_ICONS, RowGroup, SegmentedControl, SwitchRow } from '../common';
import { ChoiceRow } from './ChoiceRow';
import { MaxWalkSlider } from './MaxWalkSlider';

export function MobilitySettings() {
  const { t } = useTranslation('settings');
  const { formatNumber } = useFormat();
  const dispatch = useDispatch();
  const preferences = useSelector(selectPreferences);

  const speedOptions = Object.entries(WALK_SPEEDS_KMH).map(([name, speedKmh]) => ({
    value: speedKmh,
    label: t(`walkSpeed.${name}`),
    detail: t('walkSpeed.value', { speed: formatNumber(speedKmh) }),
  }));
  const modeOptions = TRAVEL_MODES.map((mode) => ({
    value: mode,
    label: t(`common:modes.${mode}`),
    icon: MODE_ICONS[mode],
    detail: mode === 'bike' && !preferences.allowBike ? t('defaultModes.allowsBike') : undefined,
  }));

  return (
    <RowGroup>
      <View style={styles.walking}>
        <AppText variant="headline">{t('walkSpeed.title')}</AppText>
        <SegmentedControl
          label={t('walkSpeed.title')}
          options={speedOptions}
          value={preferences.walkSpeedKmh}
          onChange={(walkSpeedKmh) => dispatch(preferencesChanged({ walkSpeedKmh }))}
          style={styles.speeds}
        />
        <MaxWalkSlider
          value={preferences.maxWalkM}
          onChange={(maxWalkM) => dispatch(preferencesChanged({ maxWalkM }))}
        />
      </View>
      <SwitchRow
        icon={Accessibility}
        title={t('stepFreeOnly')}
        value={preferences.stepFreeOnly}
        onValueChange={(stepFreeOnly) => dispatch(preferencesChanged({ stepFreeOnly }))}
      />
      <SwitchRow
        icon={MODE_ICONS.bike}
        title={t('allowBike')}
        value={preferences.allowBike}
        onValueChange={(allowBike) => dispatch(bikeLegsToggled(allowBike))}
      />
      <ChoiceRow
        icon={Route}
        title={t('defaultModes.title')}
        message={t('defaultModes.message')}
        options={modeOptions}
        selectedValues={preferences.defaultModes}
        isMultiple
        onSelect={(mode) => dispatch(defaultModeToggled(mode))}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  walking: { gap: SPACING.md, padding: SPACING.lg, paddingBottom: SPACING.xs },
  speeds: { marginBottom: SPACING.xs },
});
