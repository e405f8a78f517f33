import { Platform } from 'react-native';

import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { IosDateTimePicker } from './IosDateTimePicker';

/**
 * Opens the system picker while it is mounted, in the region's time zone. Times are epoch milliseconds.
 *
 * @type {import('react').ComponentType<{
 *   mode?: 'datetime' | 'date', title: string, value: number, minimumTime?: number, maximumTime?: number,
 *   onConfirm: (time: number) => void, onCancel: () => void,
 * }>}
 */
export const DateTimePicker = Platform.OS === 'android' ? AndroidDateTimePicker : IosDateTimePicker;
