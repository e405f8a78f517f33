// Runs the library's own JavaScript, down to its native modules.
import DatePickerModule from '@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker';
import TimePickerModule from '@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker';
import { waitFor } from '@testing-library/react-native';

import { renderWithApp } from '../../../dev/testing/render';
import { DateTimePicker } from '../DateTimePicker';

jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => ({ open: jest.fn() }));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => ({ open: jest.fn() }));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker', () => ({}));

const INITIAL_TIME = Date.parse('2026-12-01T08:00:00+01:00');
const PICKED_DATE = Date.parse('2026-12-03T08:00:00+01:00');
const PICKED_TIME = Date.parse('2026-12-03T18:30:00+01:00');

async function openPicker(props) {
  const handlers = { onConfirm: jest.fn(), onCancel: jest.fn() };
  await renderWithApp(<DateTimePicker value={INITIAL_TIME} {...handlers} {...props} />);
  return handlers;
}

beforeEach(() => {
  DatePickerModule.open.mockReset().mockResolvedValue({ action: 'dateSetAction', timestamp: PICKED_DATE });
  TimePickerModule.open.mockReset().mockResolvedValue({ action: 'timeSetAction', timestamp: PICKED_TIME });
});

test('opens the date dialog, then the time dialog on the picked date, in the time zone of the region', async () => {
  const { onConfirm } = await openPicker();

  await waitFor(() => expect(onConfirm).toHaveBeenCalledWith(PICKED_TIME));
  expect(DatePickerModule.open.mock.calls).toMatchObject([[{ value: INITIAL_TIME, timeZoneName: 'Europe/Paris' }]]);
  expect(TimePickerModule.open.mock.calls).toMatchObject([
    [{ value: PICKED_DATE, timeZoneName: 'Europe/Paris', is24Hour: true }],
  ]);
});

test('cancels when the time dialog is dismissed', async () => {
  TimePickerModule.open.mockResolvedValue({ action: 'dismissedAction' });

  const { onConfirm, onCancel } = await openPicker();

  await waitFor(() => expect(onCancel).toHaveBeenCalled());
  expect(onConfirm).not.toHaveBeenCalled();
});

test('opens only the date dialog in the mode date', async () => {
  const { onConfirm } = await openPicker({ mode: 'date', minimumTime: INITIAL_TIME });

  await waitFor(() => expect(onConfirm).toHaveBeenCalledWith(PICKED_DATE));
  expect(DatePickerModule.open.mock.calls).toMatchObject([[{ minimumDate: INITIAL_TIME }]]);
  expect(TimePickerModule.open).not.toHaveBeenCalled();
});
