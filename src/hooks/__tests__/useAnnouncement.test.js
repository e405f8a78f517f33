import { NavigationContext } from '@react-navigation/native';
import { renderHook } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { useAnnouncement, useChangeAnnouncement } from '../useAnnouncement';

const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');

beforeEach(() => announce.mockClear());

test('announces each text once', async () => {
  const { rerender } = await renderHook(useAnnouncement, { initialProps: 'Walk to the station' });
  await rerender('Walk to the station');
  await rerender('Get off at the next stop');
  expect(announce.mock.calls).toEqual([['Walk to the station'], ['Get off at the next stop']]);
});

test('useChangeAnnouncement announces each change, and not the initial text', async () => {
  const { rerender } = await renderHook(useChangeAnnouncement, { initialProps: 'To Cannes' });
  await rerender('To Grasse');
  await rerender('To Cannes');
  expect(announce.mock.calls).toEqual([['To Grasse'], ['To Cannes']]);
});

test('announces nothing from a screen that is not focused', async () => {
  const navigation = { isFocused: () => false };
  const wrapper = ({ children }) => <NavigationContext value={navigation}>{children}</NavigationContext>;
  await renderHook(useAnnouncement, { initialProps: 'No favorites yet', wrapper });
  expect(announce).not.toHaveBeenCalled();
});
