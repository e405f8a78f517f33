// Runs the library's own JavaScript, down to its native view.
import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithApp } from '../../../dev/testing/render';
import { preferencesChanged } from '../../store/preferencesSlice';
import { DateTimePicker } from '../DateTimePicker';

const INITIAL_TIME = Date.parse('2026-12-01T08:00:00+01:00');
const PICKED_TIME = Date.parse('2026-12-03T18:30:00+01:00');

const getNativePicker = () => screen.UNSAFE_getByType('RNDateTimePicker');

async function openPicker(preferences = {}) {
  const onConfirm = jest.fn();
  await renderWithApp(
    <DateTimePicker title="Depart at" value={INITIAL_TIME} onConfirm={onConfirm} onCancel={jest.fn()} />,
    { actions: [preferencesChanged(preferences)] },
  );
  return onConfirm;
}

test('shows the value in the time zone of the region, on a 24-hour locale', async () => {
  await openPicker();

  expect(getNativePicker().props).toMatchObject({
    date: INITIAL_TIME,
    mode: 'datetime',
    timeZoneName: 'Europe/Paris',
    locale: 'en_GB',
  });
});

test.each([
  ['en', '12h', 'en_US'],
  ['fr', '24h', 'fr_FR'],
  ['fr', '12h', 'fr_FR@hours=h12'],
])('in %s with the format %s, uses the locale %s', async (language, timeFormat, expectedLocale) => {
  await openPicker({ language, timeFormat });

  expect(getNativePicker().props.locale).toBe(expectedLocale);
});

test('reports the picked time only on Done', async () => {
  const onConfirm = await openPicker();

  fireEvent(getNativePicker(), 'change', { nativeEvent: { timestamp: PICKED_TIME, utcOffset: 60 } });
  expect(onConfirm).not.toHaveBeenCalled();
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm).toHaveBeenCalledWith(PICKED_TIME);
});
