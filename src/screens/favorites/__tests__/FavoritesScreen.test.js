import { act, fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { buildBundle } from '../../../../dev/testing/buildBundle';
import { renderWithApp } from '../../../../dev/testing/render';
import {
  createAlert,
  createLineFavorite,
  createRouteFavorite,
  createStopFavorite,
} from '../../../../dev/testing/riderData';
import { setUpRiderPlatform } from '../../../../dev/testing/riderPlatform';
import { FavoriteButton } from '../../../components/favorites/FavoriteButton';
import { selectFavorites } from '../../../store/favoritesSlice';
import { FavoritesScreen } from '../FavoritesScreen';

const rider = setUpRiderPlatform();
const createStop = (name) => createStopFavorite(`envibus:${name}`, name);
const STOPS = ['Inria', 'Templiers', 'Tulipes'].map(createStop);
const FIFTY_NAMES = Array.from({ length: 50 }, (_, index) => `Stop ${index}`);

async function renderWithFavorites(favorites, { element = <FavoritesScreen />, ...options } = {}) {
  const platform = await rider.createPlatform({ records: { favorites }, ...options });
  const result = await renderWithApp(element, { platform });
  return { ...result, getLabels: () => selectFavorites(result.store.getState()).map((favorite) => favorite.label) };
}

const pressButton = async (name) => fireEventAsync.press(await screen.findByRole('button', { name }));

async function runAccessibilityAction(name, actionName) {
  fireEvent(await screen.findByLabelText(name), 'accessibilityAction', { nativeEvent: { actionName } });
}

async function typeName(text) {
  await pressButton('Edit Inria');
  await pressButton('Rename');
  fireEvent.changeText(screen.getByLabelText('Name'), text);
}

describe('the list', () => {
  test('offers Plan and Around me when it is empty', async () => {
    await renderWithFavorites([]);
    expect(screen.getByText('No favorites yet')).toBeVisible();
    expect(screen.getAllByRole('button', { name: /^(Plan a trip|Around me)$/ })).toHaveLength(2);
  });

  test("shows a stop's next 2 departures while the server refuses", async () => {
    await renderWithFavorites([createStop('Inria')]);
    expect(await screen.findAllByText('Antibes')).toHaveLength(2);
  });

  test('requests the departures of 50 stops at once', async () => {
    const bundle = buildBundle({ lines: [{ name: 'A', patterns: [{ stops: FIFTY_NAMES, times: ['08:00'] }] }] });
    await renderWithFavorites(FIFTY_NAMES.map(createStop), { bundle });
    await screen.findAllByText('Stop 49');
    await waitFor(() =>
      expect(rider.listRequests('/departures').map(({ query }) => query.getAll('stopId').length)).toEqual([50]),
    );
  });

  test('mounts only the first rows of 50 favorites', async () => {
    await renderWithFavorites(FIFTY_NAMES.map(createStop));
    expect((await screen.findAllByLabelText(/^Edit /)).length).toBeLessThan(20);
  });

  test('lifts a row on a long press of its handle, and not on the touch that starts a scroll', async () => {
    const { platform } = await renderWithFavorites(STOPS);
    const [handle] = await screen.findAllByTestId('drag-handle', { includeHiddenElements: true });
    await fireEventAsync(handle, 'pressIn');
    expect(platform.haptics.select).not.toHaveBeenCalled();
    await fireEventAsync(handle, 'longPress');
    expect(platform.haptics.select).toHaveBeenCalledTimes(1);
  });

  test('requests departures and alerts again on pull to refresh', async () => {
    await renderWithFavorites(STOPS);
    const countRequests = () => ['/departures', '/alerts'].map((path) => rider.listRequests(path).length);
    await screen.findAllByText('Antibes');
    await waitFor(() => expect(countRequests()).toEqual([1, 1]));
    await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
    expect(countRequests()).toEqual([2, 2]);
  });

  test('does not call an expired timetable "no departures"', async () => {
    const lines = [{ name: 'A', patterns: [{ stops: ['Inria', 'Antibes'], times: ['08:00'] }] }];
    await renderWithFavorites([createStop('Inria')], { bundle: buildBundle({ lines, dates: ['2020-01-01'] }) });
    expect(await screen.findByText('No timetable for this date')).toBeVisible();
  });

  test('reads the departures again on Retry after the timetable failed', async () => {
    const platform = await rider.createPlatform({ records: { favorites: [createStop('Inria')] } });
    const database = await platform.openDatabase('timetable.db');
    let shouldFail = true;
    const query = (sql, parameters) =>
      shouldFail && sql.includes('trips') ? Promise.reject(new Error('SQLITE_IOERR')) : database.query(sql, parameters);
    await renderWithApp(<FavoritesScreen />, {
      platform: { ...platform, openDatabase: async () => ({ ...database, query }) },
    });
    await screen.findByText('Departures could not be loaded');
    shouldFail = false;
    await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Retry' })));
    expect(await screen.findAllByText('Antibes')).toHaveLength(2);
  });

  test('marks only the stops and lines that the timetable lacks', async () => {
    await renderWithFavorites([createStop('Inria'), createStop('Removed'), createLineFavorite('envibus:9', 'Old')]);
    expect(await screen.findByLabelText('Removed, no longer served')).toBeVisible();
    expect(screen.getByLabelText('Old, Line 9, no longer served')).toBeVisible();
    expect(screen.getAllByText('no longer served')).toHaveLength(2);
  });

  test('announces an active alert on a line', async () => {
    const alerts = [createAlert('Strike', { lineIds: ['envibus:A'], severity: 'severe' })];
    await renderWithFavorites([createLineFavorite('envibus:A', 'Commute')], { alerts });
    expect(await screen.findByLabelText(/^Commute, .*Severe disruption$/)).toBeVisible();
  });

  test('runs a route again for now', async () => {
    const route = {
      origin: { label: 'Inria', lat: 43.6, lon: 7.05, stopId: null },
      destination: { label: 'Beach', lat: 43.55, lon: 7.01, stopId: null },
      modes: ['bus'],
    };
    const { navigationRef } = await renderWithFavorites([createRouteFavorite('Weekend', route)]);
    await pressButton(/^Weekend/);
    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'Results',
      params: { search: { ...route, timeMode: 'now' } },
    });
  });
});

describe('accessibility actions', () => {
  test('moveDown reorders the favorite', async () => {
    const { getLabels } = await renderWithFavorites(STOPS);
    await runAccessibilityAction(/^Inria/, 'moveDown');
    expect(getLabels()).toEqual(['Templiers', 'Inria', 'Tulipes']);
  });

  test('the first favorite has no moveUp', async () => {
    await renderWithFavorites(STOPS);
    const { accessibilityActions } = (await screen.findByLabelText(/^Inria/)).props;
    expect(accessibilityActions.map(({ name }) => name)).toEqual(['rename', 'moveDown', 'delete']);
  });

  test('Undo after delete restores the position', async () => {
    const { getLabels } = await renderWithFavorites(STOPS);
    await runAccessibilityAction(/^Templiers/, 'delete');
    expect(getLabels()).toEqual(['Inria', 'Tulipes']);
    await pressButton('Undo');
    expect(getLabels()).toEqual(['Inria', 'Templiers', 'Tulipes']);
  });
});

describe('renaming', () => {
  test("shows the new label above the stop's name", async () => {
    await renderWithFavorites(STOPS);
    await typeName(' Work ');
    await pressButton('Save');
    expect(await screen.findByLabelText('Work, Inria · Envibus')).toBeVisible();
  });

  test.each([
    ['  ', 'Enter a name.'],
    ['x'.repeat(41), 'Use 40 characters at most. This name has 41.'],
  ])('rejects %j with a message', async (text, expectedMessage) => {
    const { getLabels } = await renderWithFavorites(STOPS);
    await typeName(text);
    await pressButton('Save');
    expect(screen.getByText(expectedMessage)).toBeVisible();
    expect(getLabels()[0]).toBe('Inria');
  });

  test('keeps the typed text after a tap outside the sheet', async () => {
    await renderWithFavorites(STOPS);
    await typeName('Work');
    await pressButton('Close');
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Work');
  });
});

describe('the star', () => {
  const element = <FavoriteButton stop={{ id: 'envibus:Inria', parentId: null, name: 'Inria' }} />;

  test('adds a favorite once', async () => {
    const { getLabels } = await renderWithFavorites([], { element });
    await pressButton('Add stop to favorites');
    await pressButton('In favorites');
    expect(screen.getByText('Already in favorites')).toBeOnTheScreen();
    expect(getLabels()).toEqual(['Inria']);
  });

  test("removes a favorite from the duplicate's toast", async () => {
    const { getLabels } = await renderWithFavorites([createStop('Inria')], { element });
    await pressButton('In favorites');
    await pressButton('Remove');
    expect(getLabels()).toEqual([]);
  });

  test('explains the limit of 50', async () => {
    await renderWithFavorites(FIFTY_NAMES.map(createStop), { element });
    await pressButton('Add stop to favorites');
    expect(screen.getByText('You can keep 50 favorites. Delete one to add another.')).toBeOnTheScreen();
  });
});
