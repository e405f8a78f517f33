import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import { useFormat } from '../hooks/useFormat';
import { getRegionTimeZone } from '../utils/regionTime';

/** Android has no combined picker: the date dialog opens first, and its result keeps the time for the second. */
export function AndroidDateTimePicker({ mode = 'datetime', value, minimumTime, maximumTime, onConfirm, onCancel }) {
  const { is24Hour } = useFormat();

  const openDialogs = useEffectEvent(() => {
    const sharedOptions = { timeZoneName: getRegionTimeZone(), onDismiss: onCancel, onError: onCancel };
    const confirmDate = (event, date) => onConfirm(date.getTime());
    const openTimeDialog = (event, date) =>
      DateTimePickerAndroid.open({ ...sharedOptions, mode: 'time', value: date, is24Hour, onValueChange: confirmDate });
    DateTimePickerAndroid.open({
      ...sharedOptions,
      mode: 'date',
      value: new Date(value),
      minimumDate: minimumTime && new Date(minimumTime),
      maximumDate: maximumTime && new Date(maximumTime),
      onValueChange: mode === 'date' ? confirmDate : openTimeDialog,
    });
  });

  useEffect(() => {
    openDialogs();
  }, []);

  return null;
}
