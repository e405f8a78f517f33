import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import bundle from '../../../../dev/fake-api/responses/bundle.json';
import { renderApp, renderWithApp } from '../../../../dev/testing/render';
import { createAlert, createLineFavorite } from '../../../../dev/testing/riderData';
import { setUpRiderPlatform } from '../../../../dev/testing/riderPlatform';
import { LegAlertLinks } from '../../../components/alerts/LegAlertLinks';
import { StopAlertBanners } from '../../../components/alerts/StopAlertBanners';
import { AlertDetailScreen } from '../AlertDetailScreen';
import { AlertsScreen } from '../AlertsScreen';

const rider = setUpRiderPlatform();
const ALERTS = [
  createAlert('Roadworks', { lineIds: ['envibus:A'], affectedStopIds: ['envibus:Tulipes:1'], description: '<b>x</b>' }),
  createAlert('Festival', { networkIds: ['palmbus'], lineIds: ['palmbus:1'] }),
  createAlert('Shelter', { stopIds: ['envibus:Inria'], severity: 'info' }),
];

async function renderWithAlerts(element, { params, ...options } = {}) {
  return renderWithApp(element, { params, platform: await rider.createPlatform({ alerts: ALERTS, ...options }) });
}

const listHeaders = () => screen.queryAllByText(/^(Roadworks|Festival|Shelter)$/).map((text) => text.props.children);
const pressChip = async (name) => fireEvent.press(await screen.findByRole('checkbox', { name }));

describe('Alerts', () => {
  test('filters by network', async () => {
    await renderWithAlerts(<AlertsScreen />);
    await screen.findByText('Festival');
    await pressChip('Palm Bus');
    expect(listHeaders()).toEqual(['Festival']);
  });

  test('combines the favorites and network filters', async () => {
    const favorites = [createLineFavorite('envibus:A', 'A'), createLineFavorite('palmbus:1', '1')];
    await renderWithAlerts(<AlertsScreen />, { records: { favorites } });
    await screen.findByText('Festival');
    await pressChip('My favorites only');
    await pressChip('Envibus');
    expect(listHeaders()).toEqual(['Roadworks']);
  });

  test("derives each state from the period, not from the server's state", async () => {
    const alerts = [
      createAlert('Roadworks', { state: 'upcoming' }),
      createAlert('Festival', { end: '2020-02-01T00:00:00+01:00' }),
    ];
    await renderWithAlerts(<AlertsScreen />, { alerts });
    expect(await screen.findByText('Now')).toBeVisible();
    expect(listHeaders()).toEqual(['Roadworks']);
  });

  test('keeps the cached list when a refresh fails', async () => {
    const { queryClient } = await renderWithAlerts(<AlertsScreen />);
    await screen.findByText('Festival');
    rider.fakeApi.setResponse('GET /alerts', { status: 429 });
    await act(() => queryClient.refetchQueries({ queryKey: ['alerts'] }));
    expect(await screen.findByText('Alerts could not be refreshed')).toBeVisible();
    expect(listHeaders()).toHaveLength(3);
  });

  test('loads the list on Retry after a first failure', async () => {
    const platform = await rider.createPlatform();
    rider.fakeApi.setResponse('GET /alerts', { status: 429 });
    await renderWithApp(<AlertsScreen />, { platform });
    const retryButton = await screen.findByRole('button', { name: 'Retry' });
    rider.setAlerts(ALERTS);
    fireEvent.press(retryButton);
    expect(await screen.findByText('Festival')).toBeVisible();
  });

  test('names a network that has no alert feed', async () => {
    const networks = bundle.networks.map((network) => ({ ...network, hasAlerts: network.id !== 'sillages' }));
    await renderWithAlerts(<AlertsScreen />, { bundle: { ...bundle, networks } });
    await pressChip('Sillages');
    expect(screen.getByText(/^Sillages does not share its alerts/)).toBeVisible();
    expect(screen.queryByText(/^No disruption has been reported/)).toBeNull();
  });

  test('mounts only the visible rows of 500 alerts', async () => {
    const alerts = Array.from({ length: 500 }, (_, index) => createAlert(`Alert ${index}`));
    await renderWithAlerts(<AlertsScreen />, { alerts });
    expect((await screen.findAllByText(/^Alert \d+$/)).length).toBeLessThan(40);
  });
});

describe('Alert detail', () => {
  const renderDetail = (alertId) => renderWithAlerts(<AlertDetailScreen route={{ params: { alertId } }} />);

  test('shows the description as literal text', async () => {
    await renderDetail('Roadworks');
    expect(await screen.findByText('<b>x</b>')).toBeVisible();
  });

  test("opens an affected platform's parent stop", async () => {
    const { navigationRef } = await renderDetail('Roadworks');
    fireEvent.press(await screen.findByText('Tulipes'));
    expect(navigationRef.getCurrentRoute().params).toEqual({ stopId: 'envibus:Tulipes' });
  });

  test('explains an unknown id', async () => {
    await renderDetail('unknown');
    expect(await screen.findByText('This alert is no longer available')).toBeVisible();
  });

  test('explains a cached alert that has expired, without waiting for a refresh', async () => {
    const alerts = [ALERTS[0], createAlert('Parade', { end: '2020-02-01T00:00:00+01:00' })];
    const { navigationRef } = await renderWithAlerts(<AlertsScreen />, { alerts });
    await screen.findByText('Roadworks');
    await act(async () => navigationRef.navigate('AlertDetail', { alertId: 'Parade' }));
    expect(screen.getByText('This alert is no longer available')).toBeVisible();
  });

  test('returns from an ended alert to the list of its own tab', async () => {
    const { navigationRef } = await renderApp({ platform: await rider.createPlatform() });
    await act(async () => navigationRef.navigate('AlertsTab'));
    await act(async () => navigationRef.navigate('AlertDetail', { alertId: 'unknown' }));
    fireEvent.press(await screen.findByRole('button', { name: 'See current alerts' }));
    await waitFor(() => expect(navigationRef.getCurrentRoute().name).toBe('Alerts'));
  });
});

describe('on other screens', () => {
  test("a stop shows its own alert before its line's", async () => {
    await renderWithAlerts(<StopAlertBanners stopId="envibus:Inria" />);
    await screen.findByText('Shelter');
    expect(listHeaders()).toEqual(['Shelter', 'Roadworks']);
  });

  test("with large text, a stop's alerts are counted, and listed on request", async () => {
    const window = Dimensions.get('window');
    Dimensions.set({ window: { ...window, fontScale: 2 } });
    try {
      await renderWithAlerts(<StopAlertBanners stopId="envibus:Inria" />);
      fireEvent.press(await screen.findByRole('button', { name: '2 alerts' }));
      expect(listHeaders()).toEqual(['Shelter', 'Roadworks']);
    } finally {
      await act(async () => Dimensions.set({ window }));
    }
  });

  test("a leg's link opens its alert", async () => {
    const { navigationRef } = await renderWithAlerts(<LegAlertLinks alertIds={['Festival']} />);
    fireEvent.press(await screen.findByRole('button', { name: 'Disruption, Festival' }));
    expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'AlertDetail', params: { alertId: 'Festival' } });
  });
});
