import { setAppState } from '../../../../dev/testing/appState';
import { renderHookWithApp } from '../../../../dev/testing/render';
import { useFormat } from '../../../hooks/useFormat';

test("follows the phone's time format on return from the system settings", async () => {
  const { result, platform } = await renderHookWithApp(useFormat);
  await setAppState('background');
  platform.locale.uses24HourClock = () => false;
  await setAppState('active');
  expect(result.current.is24Hour).toBe(false);
});
