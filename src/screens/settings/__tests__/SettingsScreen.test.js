import { act, fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { renderApp, renderWithApp } from '../../../../dev/testing/render';
import { createStopFavorite } from '../../../../dev/testing/riderData';
import { setUpRiderPlatform } from '../../../../dev/testing/riderPlatform';
import { createNotifications } from '../../../../dev/testing/standins/notifications';
import { SendReportButton } from '../../../components/settings/SendReportButton';
import { selectDeletionStatus, selectInstallId } from '../../../store/installSlice';
import { selectPreferences } from '../../../store/preferencesSlice';

const rider = setUpRiderPlatform();
const FAVORITES = [createStopFavorite('envibus:Inria', 'Inria', 'My therapist')];

const pressControl = async (role, name) => fireEventAsync.press(await screen.findByRole(role, { name }));

async function openSettings(options) {
  const result = await renderApp({ platform: await rider.createPlatform(options) });
  await act(async () => result.navigationRef.navigate('Settings'));
  return { ...result, getPreferences: () => selectPreferences(result.store.getState()) };
}

describe('preferences', () => {
  test.each([
    ['radio', 'Slow, 3 km/h', { walkSpeedKmh: 3 }],
    ['switch', 'Step-free access only', { stepFreeOnly: true }],
    ['switch', 'Allow bike legs', { allowBike: true }],
  ])('the %s "%s" sets %j', async (role, name, expectedPreferences) => {
    const { getPreferences } = await openSettings();
    await pressControl(role, name);
    expect(getPreferences()).toMatchObject(expectedPreferences);
  });

  test.each([
    [1000, 'increment', 1100],
    [2000, 'increment', 2000],
    [200, 'decrement', 200],
  ])('from %i m, the slider action %s gives %i m', async (maxWalkM, actionName, expectedM) => {
    const { getPreferences } = await openSettings({ records: { preferences: { maxWalkM } } });
    fireEvent(screen.getByRole('slider'), 'accessibilityAction', { nativeEvent: { actionName } });
    expect(getPreferences().maxWalkM).toBe(expectedM);
  });

  test('a new language applies at once, to alerts too', async () => {
    await openSettings();
    await pressControl('button', 'Language, Automatic');
    await pressControl('radio', 'Français');
    expect(await screen.findByText('Vitesse de marche')).toBeVisible();
    await waitFor(() => expect(rider.listRequests('/alerts').at(-1).headers['accept-language']).toBe('fr'));
  });

  test('a failed save is shown', async () => {
    const { platform } = await openSettings();
    jest.spyOn(platform.storage, 'setItem').mockRejectedValue(new Error('SQLITE_FULL'));
    await pressControl('switch', 'Allow bike legs');
    expect(await screen.findByText(/^This phone may be full/)).toBeVisible();
  });
});

describe('notifications', () => {
  test('turning the switch on asks for permission and registers the background task', async () => {
    const { platform } = await openSettings();
    expect(await platform.notifications.getPermission()).toBe('undetermined');
    await pressControl('switch', 'Alerts for my favorites');
    await waitFor(() => expect(platform.backgroundTask.getRegisteredNames()).toEqual(['alertRefresh']));
    expect(await platform.notifications.getPermission()).toBe('granted');
  });

  test('a denied permission is shown', async () => {
    await openSettings({ notifications: createNotifications({ permission: 'denied' }) });
    await pressControl('switch', 'Alerts for my favorites');
    expect(await screen.findByText('Notifications are blocked')).toBeVisible();
  });
});

describe('Delete my data', () => {
  async function confirmDeletion() {
    await pressControl('button', 'Delete my data');
    await pressControl('button', 'Delete');
    await screen.findByText('Your data has been deleted');
  }

  test('changes nothing when it is cancelled', async () => {
    const { store } = await openSettings({ records: { favorites: FAVORITES } });
    await pressControl('button', 'Delete my data');
    await pressControl('button', 'Cancel');
    expect(store.getState().favorites).toEqual(FAVORITES);
  });

  test('cancels scheduled notifications and the background task', async () => {
    const { platform } = await openSettings({ records: { preferences: { alertNotifications: true } } });
    await platform.notifications.schedule({ id: 'leave' }, Date.now() + 600_000);
    await confirmDeletion();
    expect(platform.notifications.getScheduled()).toEqual([]);
    expect(platform.backgroundTask.getRegisteredNames()).toEqual([]);
  });

  test('removes cached queries', async () => {
    const { queryClient } = await openSettings();
    queryClient.setQueryData(['geocode', '12 avenue Thiers'], []);
    await confirmDeletion();
    expect(queryClient.getQueryCache().findAll({ queryKey: ['geocode'] })).toEqual([]);
  });

  test('removes visited screens from the navigation state', async () => {
    const { navigationRef } = await renderApp({ platform: await rider.createPlatform() });
    await act(async () => navigationRef.navigate('StopDepartures', { stopId: 'envibus:Inria' }));
    await act(async () => navigationRef.navigate('Settings'));
    await confirmDeletion();
    expect(JSON.stringify(navigationRef.getRootState())).not.toContain('Inria');
  });

  test('reports a storage failure instead of success', async () => {
    const { platform } = await openSettings({ records: { favorites: FAVORITES } });
    jest.spyOn(platform.storage, 'multiRemove').mockRejectedValue(new Error('SQLITE_IOERR'));
    await pressControl('button', 'Delete my data');
    await pressControl('button', 'Delete');
    expect(await screen.findByText('Some data could not be deleted')).toBeOnTheScreen();
  });
});

describe('the deletion request', () => {
  const ACCEPTED_TEXT = 'Request received. Your reports will be deleted.';

  async function sendFailingRequest() {
    const result = await openSettings();
    rider.fakeApi.setResponse('POST /deletion-requests', { status: 503 });
    await pressControl('button', /^Request deletion/);
    await screen.findByText('Your request has not been sent yet');
    rider.fakeApi.setResponse('POST /deletion-requests', { status: 202 });
    return result;
  }

  test('holds the install id', async () => {
    const { store } = await openSettings();
    await pressControl('button', /^Request deletion/);
    await screen.findByText(ACCEPTED_TEXT);
    const bodies = rider.listRequests('/deletion-requests').map((request) => request.body);
    expect(bodies).toEqual([{ installId: selectInstallId(store.getState()) }]);
  });

  test('can be retried after a failure', async () => {
    await sendFailingRequest();
    await pressControl('button', 'Retry');
    expect(await screen.findByText(ACCEPTED_TEXT)).toBeVisible();
  });

  test('is sent again after a restart', async () => {
    const { platform, unmount } = await sendFailingRequest();
    unmount();
    const { store } = await renderApp({ platform });
    await waitFor(() => expect(selectDeletionStatus(store.getState())).toBe('accepted'));
  });
});

describe('Send report', () => {
  async function sendReport(platform) {
    const result = await renderWithApp(<SendReportButton error={new TypeError('12 avenue Thiers')} />, { platform });
    await pressControl('button', 'Send report');
    return result;
  }

  test('posts the install id and not the error message', async () => {
    const { store } = await sendReport(await rider.createPlatform());
    await screen.findByText('Report sent');
    const [{ body }] = rider.listRequests('/diagnostics');
    expect(body).toMatchObject({ installId: selectInstallId(store.getState()), errorName: 'TypeError' });
    expect(JSON.stringify(body)).not.toContain('Thiers');
  });

  test('sends nothing while the install id cannot be stored', async () => {
    const platform = await rider.createPlatform();
    jest.spyOn(platform.storage, 'setItem').mockRejectedValue(new Error('SQLITE_FULL'));
    await sendReport(platform);
    expect(await screen.findByText(/^The report could not be sent/)).toBeVisible();
    expect(rider.listRequests('/diagnostics')).toEqual([]);
  });
});
