/** Builders for a rider's stored data and for alerts, shared by Jest and the browser tests. */
import { buildLineFavorite, buildRouteFavorite, buildStopFavorite } from '../../src/utils/favorites/favorite';

const CREATED_AT = '2026-12-01T07:00:00.000Z';

function completeFavorite(fields, label = fields.label) {
  return { ...fields, label, id: `${fields.kind}/${fields.refId ?? label}`, createdAt: CREATED_AT };
}

export function createStopFavorite(id, name, label) {
  return completeFavorite(buildStopFavorite({ id, name }), label);
}

export function createLineFavorite(id, longName, label) {
  const line = { id, shortName: id.split(':')[1], longName, mode: 'bus', colour: '#F8BBD0', textColour: '#000000' };
  return completeFavorite(buildLineFavorite(line), label);
}

export function createRouteFavorite(label, route) {
  return completeFavorite(buildRouteFavorite({ modes: ['bus', 'train'], ...route }, label));
}

/** Converts states by record name, such as `{ favorites: [...] }`, to storage items. */
export function toStorageItems(statesByName) {
  return Object.fromEntries(
    Object.entries(statesByName).map(([name, state]) => [`mimosa/${name}`, JSON.stringify({ version: 1, state })]),
  );
}

/** An API alert that is active and has no end. Its header is its id unless `fields` gives one. */
export function createAlert(id, fields) {
  return {
    id,
    networkIds: ['envibus'],
    lineIds: [],
    stopIds: [],
    affectedStopIds: [],
    tripIds: [],
    severity: 'warning',
    header: id,
    description: '',
    url: null,
    start: '2020-01-01T00:00:00+01:00',
    end: null,
    state: 'active',
    ...fields,
  };
}
