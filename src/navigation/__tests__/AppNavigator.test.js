import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { renderApp } from '../../../dev/testing/render';

const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

test('starts on the Plan tab and hides the splash screen', async () => {
  const { platform } = await renderApp();

  expect(screen.getByRole(TAB_ROLE, { name: 'Plan' })).toBeSelected();
  expect(platform.hideSplashScreen).toHaveBeenCalled();
});

test('mounts a tab only when it is first opened', async () => {
  await renderApp();
  expect(screen.queryByRole('heading', { name: 'Lines', includeHiddenElements: true })).toBeNull();

  fireEvent.press(screen.getByRole(TAB_ROLE, { name: 'Lines' }));

  expect(await screen.findByRole('heading', { name: 'Lines' })).toBeOnTheScreen();
});

test('uses French on a French phone', async () => {
  await renderApp({ platform: { locale: { getLanguage: () => 'fr', uses24HourClock: () => true } } });

  expect(screen.getByRole(TAB_ROLE, { name: 'Favoris' })).toBeOnTheScreen();
});
