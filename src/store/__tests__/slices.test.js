import { randomUUID } from 'node:crypto';

import { createLineFavorite, createRouteFavorite, createStopFavorite } from '../../../dev/testing/riderData';
import { createAppStore } from '../createAppStore';
import { favoriteMoved, favoriteRenamed, insertFavorite, removeFavorite, selectFavorites } from '../favoritesSlice';
import { bikeLegsToggled, defaultModeToggled, preferencesChanged, selectPreferences } from '../preferencesSlice';
import { recordSearch, selectRecents } from '../recentsSlice';

const MY_LOCATION = { isMyLocation: true };
const createPlace = (index) => ({ label: `Place ${index}`, lat: 43 + index / 100, lon: 7, stopId: null });
const createStop = (name) => createStopFavorite(`envibus:${name}`, name);

function createStore(...actions) {
  const store = createAppStore({ createUuid: randomUUID });
  actions.forEach(store.dispatch);
  return store;
}

describe('favorites', () => {
  const createStoreWith = (favorites) => createStore(...favorites.map((favorite) => insertFavorite(favorite)));
  const getLabels = (store) => selectFavorites(store.getState()).map((favorite) => favorite.label);

  test('rejects a second favorite with the same kind and refId', () => {
    const store = createStoreWith([createStop('A')]);
    expect(store.dispatch(insertFavorite(createStopFavorite('envibus:A', 'Other name')))).toBe('duplicate');
  });

  test('accepts a line with the refId of a stop', () => {
    const store = createStoreWith([createStop('A')]);
    expect(store.dispatch(insertFavorite(createLineFavorite('envibus:A', 'Line')))).toBe('added');
  });

  test('rejects a route with the same endpoints and other modes', () => {
    const endpoints = { origin: MY_LOCATION, destination: createPlace(1) };
    const store = createStoreWith([createRouteFavorite('First', endpoints)]);
    const duplicate = createRouteFavorite('Second', { ...endpoints, modes: ['bike'] });
    expect(store.dispatch(insertFavorite(duplicate))).toBe('duplicate');
  });

  test('accepts the reverse of a route', () => {
    const store = createStoreWith([createRouteFavorite('Out', { origin: MY_LOCATION, destination: createPlace(1) })]);
    const reverse = createRouteFavorite('Back', { origin: createPlace(1), destination: MY_LOCATION });
    expect(store.dispatch(insertFavorite(reverse))).toBe('added');
  });

  test('rejects the 51st favorite', () => {
    const store = createStoreWith(Array.from({ length: 50 }, (_, index) => createStop(`Stop ${index}`)));
    expect(store.dispatch(insertFavorite(createStop('Extra')))).toBe('limitReached');
    expect(getLabels(store)).toHaveLength(50);
  });

  test('restores a removed favorite at its index', () => {
    const store = createStoreWith(['A', 'B', 'C'].map(createStop));
    const index = store.dispatch(removeFavorite(createStop('B').id));
    store.dispatch(insertFavorite(createStop('B'), index));
    expect(getLabels(store)).toEqual(['A', 'B', 'C']);
  });

  test.each([
    ['A', 2, ['B', 'C', 'A']],
    ['C', 0, ['C', 'A', 'B']],
    ['A', 1, ['B', 'A', 'C']],
    ['A', 3, ['A', 'B', 'C']],
  ])('moves %s to index %i among its kind', (name, toIndex, expectedLabels) => {
    const line = createLineFavorite('envibus:1', 'Line');
    const store = createStoreWith([createStop('A'), line, createStop('B'), createStop('C')]);
    store.dispatch(favoriteMoved({ id: createStop(name).id, toIndex }));
    expect(getLabels(store).filter((label) => label !== 'Line')).toEqual(expectedLabels);
  });

  test.each([
    ['  My\n stop ', 'My stop'],
    ['🚌'.repeat(40), '🚌'.repeat(40)],
    ['   ', 'A'],
    ['x'.repeat(41), 'A'],
  ])('renaming to %j gives the label %j', (label, expectedLabel) => {
    const store = createStoreWith([createStop('A')]);
    store.dispatch(favoriteRenamed({ id: createStop('A').id, label }));
    expect(getLabels(store)).toEqual([expectedLabel]);
  });
});

describe('recents', () => {
  const searchFor = (index) => recordSearch({ origin: MY_LOCATION, destination: createPlace(index) });
  const getDestinations = (store) => selectRecents(store.getState()).map((recent) => recent.destination);

  test('keeps the 10 newest searches', () => {
    const store = createStore(...Array.from({ length: 12 }, (_, index) => searchFor(index)));
    expect(getDestinations(store)).toEqual([11, 10, 9, 8, 7, 6, 5, 4, 3, 2].map(createPlace));
  });

  test('moves a repeated search to the top', () => {
    expect(getDestinations(createStore(searchFor(1), searchFor(2), searchFor(1)))).toEqual([1, 2].map(createPlace));
  });

  test('stores My location without its coordinates', () => {
    const origin = { isMyLocation: true, lat: 43.6, lon: 7.05 };
    const store = createStore(recordSearch({ origin, destination: createPlace(1) }));
    expect(selectRecents(store.getState())[0].origin).toEqual(MY_LOCATION);
  });
});

describe('preferences', () => {
  const applyActions = (...actions) => selectPreferences(createStore(...actions).getState());

  test('keeps the last default mode selected', () => {
    expect(applyActions(defaultModeToggled('bus'), defaultModeToggled('train')).defaultModes).toEqual(['train']);
  });

  test('allows bike legs when the bike becomes a default mode', () => {
    expect(applyActions(defaultModeToggled('bike')).allowBike).toBe(true);
  });

  test('restores the default modes when bike legs were the only mode', () => {
    const bikeOnly = preferencesChanged({ defaultModes: ['bike'], allowBike: true });
    expect(applyActions(bikeOnly, bikeLegsToggled(false)).defaultModes).toEqual(['bus', 'train']);
  });
});
