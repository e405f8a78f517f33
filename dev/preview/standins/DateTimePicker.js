import { useState } from 'react';

import { PickerSheet } from '../../../src/components/common/PickerSheet';
import { RADIUS, SPACING, TYPOGRAPHY } from '../../../src/config/theme';
import { useTheme } from '../../../src/hooks/useTheme';
import { getRegionClock, getRegionDate, getRegionTime } from '../../../src/utils/regionTime';

function toInputValue(time, mode) {
  if (mode === 'date') return getRegionDate(time);
  const { hour, minute } = getRegionClock(time);
  return `${getRegionDate(time)}T${[hour, minute].map((part) => String(part).padStart(2, '0')).join(':')}`;
}

function parseInputValue(inputValue) {
  const [date, clock = '12:00'] = inputValue.split('T');
  return getRegionTime(date, ...clock.split(':').map(Number));
}

/** The browser's date input, labelled with `title`. Its value is a wall-clock time in the region. */
export function DateTimePicker({ mode = 'datetime', title, value, minimumTime, maximumTime, onConfirm, onCancel }) {
  const { colors, isDark } = useTheme();
  const [inputValue, setInputValue] = useState(toInputValue(value, mode));
  return (
    <PickerSheet
      title={title}
      onConfirm={() => onConfirm(inputValue ? parseInputValue(inputValue) : value)}
      onCancel={onCancel}
    >
      <input
        type={mode === 'date' ? 'date' : 'datetime-local'}
        aria-label={title}
        value={inputValue}
        min={minimumTime && toInputValue(minimumTime, mode)}
        max={maximumTime && toInputValue(maximumTime, mode)}
        onChange={(event) => setInputValue(event.target.value)}
        style={{
          margin: SPACING.lg,
          padding: SPACING.md,
          border: `1px solid ${colors.control}`,
          borderRadius: RADIUS.banner,
          background: colors.surface,
          color: colors.text,
          colorScheme: isDark ? 'dark' : 'light',
          fontFamily: TYPOGRAPHY.body.fontFamily,
          fontSize: TYPOGRAPHY.body.fontSize,
        }}
      />
    </PickerSheet>
  );
}
