import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING, TOUCH_TARGET } from '../../config/theme';
import { useFormat } from '../../hooks/useFormat';
import { useTheme } from '../../hooks/useTheme';
import { MAX_WALK_RANGE_M } from '../../store/preferencesSlice';
import { AppText } from '../common';

const { min, max, step } = MAX_WALK_RANGE_M;
const ACTION_STEPS_M = { increment: step, decrement: -step };
const ACCESSIBILITY_ACTIONS = Object.keys(ACTION_STEPS_M).map((name) => ({ name }));

/** The label follows the thumb, and `onChange` is called once, when it is released. */
export function MaxWalkSlider({ value, onChange }) {
  const { t } = useTranslation('settings');
  const { colors } = useTheme();
  const { formatNumber } = useFormat();
  const [draggedValue, setDraggedValue] = useState(null);
  const valueText = t('maxWalk.value', { distance: formatNumber(draggedValue ?? value) });

  function commitValue(distanceM) {
    setDraggedValue(null);
    onChange(Math.min(max, Math.max(min, Math.round(distanceM / step) * step)));
  }

  return (
    <View
      accessible
      role="slider"
      aria-label={t('maxWalk.title')}
      aria-valuemin={min}
      aria-valuemax={max}
      aria-valuenow={value}
      aria-valuetext={valueText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => commitValue(value + ACTION_STEPS_M[nativeEvent.actionName])}
    >
      <View style={styles.labels}>
        <AppText variant="headline" style={styles.title}>
          {t('maxWalk.title')}
        </AppText>
        <AppText variant="headline" color="primary" tabular>
          {valueText}
        </AppText>
      </View>
      <View aria-hidden>
        <Slider
          testID="max-walk-slider"
          value={value}
          minimumValue={min}
          maximumValue={max}
          step={step}
          tapToSeek
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.border}
          thumbTintColor={colors.primary}
          onValueChange={setDraggedValue}
          onSlidingComplete={commitValue}
          style={styles.slider}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  labels: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.sm },
  title: { flexShrink: 1 },
  slider: { height: TOUCH_TARGET },
});
