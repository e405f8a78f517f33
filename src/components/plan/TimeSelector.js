import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RADIUS, SPACING, TOUCH_TARGET } from '../../config/theme';
import { useFormat } from '../../hooks/useFormat';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { usePlatform } from '../../hooks/usePlatform';
import { createThemedStyles } from '../../hooks/useTheme';
import { getRegionDate } from '../../utils/regionTime';
import { AppText, Icon, SegmentedControl, Touchable } from '../common';

const TIME_MODES = ['now', 'departAt', 'arriveBy'];

export function TimeSelector({ timeMode, time, onTimeModeChange, onTimeChange }) {
  const { t } = useTranslation('plan');
  const styles = useStyles();
  const { DateTimePicker } = usePlatform();
  const { formatDay, formatTime } = useFormat();
  const isLargeText = useIsLargeText();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const timeText = timeMode === 'now' ? null : `${formatDay(getRegionDate(time))}, ${formatTime(time)}`;

  function confirmTime(pickedTime) {
    setIsPickerOpen(false);
    onTimeChange(pickedTime);
  }

  return (
    <>
      <SegmentedControl
        label={t('timeModes.label')}
        options={TIME_MODES.map((value) => ({ value, label: t(`timeModes.${value}`) }))}
        value={timeMode}
        onChange={onTimeModeChange}
      />
      {timeText && (
        <Touchable
          aria-label={t('changeTime', { time: timeText })}
          onPress={() => setIsPickerOpen(true)}
          style={styles.time}
        >
          {!isLargeText && <Icon icon={CalendarClock} size={18} color="primary" />}
          <AppText weight="medium" tabular style={styles.timeText}>
            {timeText}
          </AppText>
          <Icon icon={ChevronDown} size={18} color="textSecondary" />
        </Touchable>
      )}
      {isPickerOpen && (
        <DateTimePicker
          title={t(`timeModes.${timeMode}`)}
          value={time}
          onConfirm={confirmTime}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  time: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.banner,
  },
  timeText: { flex: 1 },
}));
