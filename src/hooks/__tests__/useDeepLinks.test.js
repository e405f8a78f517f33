import { act, waitFor } from '@testing-library/react-native';

import { renderApp } from '../../../dev/testing/render';
import { createAlert } from '../../../dev/testing/riderData';
import { setUpRiderPlatform } from '../../../dev/testing/riderPlatform';
import { createLinking } from '../../../dev/testing/standins/linking';
import { createNotifications } from '../../../dev/testing/standins/notifications';

const rider = setUpRiderPlatform();

async function startApp(options) {
  return renderApp({ platform: await rider.createPlatform({ alerts: [createAlert('Strike')], ...options }) });
}

test('the link that started the app opens its screen', async () => {
  const { navigationRef } = await startApp({ linking: createLinking({ initialUrl: 'mimosa://line/envibus:A' }) });
  await waitFor(() => expect(navigationRef.getCurrentRoute().params).toEqual({ lineId: 'envibus:A' }));
});

test('the notification that started the app opens its alert', async () => {
  const { findByText } = await startApp({
    notifications: createNotifications({ initialUrl: 'mimosa://alert/Strike' }),
  });
  expect(await findByText('Strike')).toBeVisible();
});

test('a link received twice opens one screen', async () => {
  const { navigationRef, platform } = await startApp();
  await act(async () => platform.linking.receiveUrl('mimosa://alert/Strike'));
  await act(async () => platform.linking.receiveUrl('mimosa://alert/Strike'));
  await act(async () => navigationRef.goBack());
  expect(navigationRef.getCurrentRoute().name).toBe('Plan');
});

test('a link opens above a full-screen route', async () => {
  const { navigationRef, platform } = await startApp();
  await act(async () => navigationRef.navigate('Settings'));
  await act(async () => platform.linking.receiveUrl('mimosa://stop/envibus:Inria'));
  expect(navigationRef.getCurrentRoute().name).toBe('StopDepartures');
});
