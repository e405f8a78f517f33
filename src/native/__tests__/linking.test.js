import { openApplication } from 'expo-intent-launcher';
import { Linking } from 'react-native';

import { linking } from '../linking';

jest.mock('expo-intent-launcher', () => ({ openApplication: jest.fn() }));

test('openUrl rejects when the system has no handler', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No Activity found'));
  await expect(linking.openUrl('tickets://buy')).rejects.toThrow('No Activity found');
});

test("openAndroidApp converts the launcher's synchronous exception to a rejection", async () => {
  openApplication.mockImplementationOnce(() => {
    throw new Error('Package not found');
  });
  await expect(linking.openAndroidApp('com.example.tickets')).rejects.toThrow('Package not found');
});

test('subscribeToUrls passes the URL of each event until it is unsubscribed', () => {
  const subscription = { remove: jest.fn() };
  Linking.addEventListener.mockReturnValueOnce(subscription);
  const listener = jest.fn();
  const unsubscribe = linking.subscribeToUrls(listener);

  Linking.addEventListener.mock.lastCall[1]({ url: 'mimosa://trip' });
  unsubscribe();

  expect(listener).toHaveBeenCalledWith('mimosa://trip');
  expect(subscription.remove).toHaveBeenCalled();
});
