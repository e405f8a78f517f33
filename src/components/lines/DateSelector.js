import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING, TOUCH_TARGET } from '../../config/theme';
import { useFormat } from '../../hooks/useFormat';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { usePlatform } from '../../hooks/usePlatform';
import { capitalizeText } from '../../utils/formatter';
import { addDays, getRegionDate, getRegionTime } from '../../utils/regionTime';
import { AppText, Icon, IconButton, Touchable } from '../common';

/** Steps through, or picks from, the dates that the network's timetable covers. */
export function DateSelector({ network, date, onChange }) {
  const { t } = useTranslation('lines');
  const { formatDate } = useFormat();
  const isLargeText = useIsLargeText();
  const { DateTimePicker } = usePlatform();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { validFrom, validUntil } = network;
  const clampDate = (value) => [validFrom, value, validUntil].sort()[1];
  const dateText = formatDate(date);

  function confirmDate(time) {
    setIsPickerOpen(false);
    onChange(getRegionDate(time));
  }

  return (
    <View style={styles.row}>
      <IconButton
        icon={ChevronLeft}
        label={t('grid.previousDay')}
        variant="plain"
        color="primary"
        disabled={date <= validFrom}
        onPress={() => onChange(clampDate(addDays(date, -1)))}
      />
      <Touchable
        aria-label={t('grid.dateLabel', { date: dateText })}
        onPress={() => setIsPickerOpen(true)}
        style={styles.date}
      >
        {!isLargeText && <Icon icon={CalendarDays} size={18} color="primary" />}
        <AppText variant="headline" align="center" style={styles.dateText}>
          {capitalizeText(dateText)}
        </AppText>
      </Touchable>
      <IconButton
        icon={ChevronRight}
        label={t('grid.nextDay')}
        variant="plain"
        color="primary"
        disabled={date >= validUntil}
        onPress={() => onChange(clampDate(addDays(date, 1)))}
      />
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          title={t('grid.chooseDate')}
          value={getRegionTime(clampDate(date), 12)}
          minimumTime={getRegionTime(validFrom)}
          maximumTime={getRegionTime(validUntil, 23, 59)}
          onConfirm={confirmDate}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginVertical: -SPACING.sm },
  date: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  dateText: { flexShrink: 1 },
});
