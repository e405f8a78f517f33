import SystemDateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PickerSheet } from '../components/common/PickerSheet';
import { useFormat } from '../hooks/useFormat';
import { useTheme } from '../hooks/useTheme';
import { getRegionTimeZone } from '../utils/regionTime';

/** The iOS picker has no `is24Hour`: its hour cycle follows its locale. */
const PICKER_LOCALES = { en: { '24h': 'en_GB', '12h': 'en_US' }, fr: { '24h': 'fr_FR', '12h': 'fr_FR@hours=h12' } };

export function IosDateTimePicker({ mode = 'datetime', title, value, minimumTime, maximumTime, onConfirm, onCancel }) {
  const { i18n } = useTranslation();
  const { colors, isDark } = useTheme();
  const { is24Hour } = useFormat();
  const [selectedTime, setSelectedTime] = useState(value);
  return (
    <PickerSheet title={title} onConfirm={() => onConfirm(selectedTime)} onCancel={onCancel}>
      <SystemDateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={new Date(selectedTime)}
        minimumDate={minimumTime && new Date(minimumTime)}
        maximumDate={maximumTime && new Date(maximumTime)}
        timeZoneName={getRegionTimeZone()}
        locale={PICKER_LOCALES[i18n.language][is24Hour ? '24h' : '12h']}
        themeVariant={isDark ? 'dark' : 'light'}
        accentColor={colors.primary}
        onValueChange={(event, date) => setSelectedTime(date.getTime())}
        style={styles.picker}
      />
    </PickerSheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
