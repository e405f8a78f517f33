import NetInfo from '@react-native-community/netinfo';
import * as Haptics from 'expo-haptics';
import { getCalendars, getLocales } from 'expo-localization';
import { Appearance, Share } from 'react-native';

import { resolveLanguage } from '../../locales';
import { connectivity } from '../connectivity';
import { haptics } from '../haptics';
import { locale } from '../locale';
import { setNativeTheme } from '../nativeTheme';
import { shareText } from '../shareText';

jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('expo-haptics');
jest.mock('expo-localization');

test.each([
  [true, true],
  [null, true],
  [false, false],
])('connectivity reports isConnected %s as %s', (isConnected, expectedIsOnline) => {
  const listener = jest.fn();
  connectivity.subscribe(listener);

  NetInfo.addEventListener.mock.calls.at(-1)[0]({ isConnected, isInternetReachable: false });

  expect(listener).toHaveBeenCalledWith(expectedIsOnline);
});

test('connectivity disables the reachability probe', () => {
  expect(NetInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
});

test('haptics resolves on a phone that has none', async () => {
  Haptics.selectionAsync.mockRejectedValue(new Error('Unavailable'));

  await expect(haptics.select()).resolves.toBeUndefined();
});

test.each([
  [['it', 'fr', 'en'], 'fr'],
  [['it'], 'en'],
])('a phone whose languages are %j gets the app in %s', (languageCodes, expectedLanguage) => {
  getLocales.mockReturnValue(languageCodes.map((languageCode) => ({ languageCode })));

  expect(resolveLanguage('system', locale)).toBe(expectedLanguage);
});

test('locale uses a 24-hour clock when the phone does not say', () => {
  getCalendars.mockReturnValue([{ uses24hourClock: null }]);

  expect(locale.uses24HourClock()).toBe(true);
});

test('setNativeTheme removes the override for the preference system', () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation(() => {});

  setNativeTheme('system');

  expect(setColorScheme).toHaveBeenCalledWith('unspecified');
});

test('shareText passes the text as the message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

  await shareText('Grasse → Antibes');

  expect(share).toHaveBeenCalledWith({ message: 'Grasse → Antibes' });
});
