import { getLineName } from '../lines/lineName';
import { hasSameEndpoints, toStoredPlace } from '../places';

/**
 * @typedef {object} Favorite
 * @property {string} id
 * @property {'stop' | 'line' | 'route'} kind
 * @property {string | null} refId The parent stop's or the line's id; null for a route.
 * @property {string} label
 * @property {import('../places').Place | null} origin
 * @property {import('../places').Place | null} destination
 * @property {string[]} modes
 * @property {string[]} lineIds The lines of the itinerary from which a route was saved.
 * @property {object | null} snapshot The stop or line when it was saved, shown once the timetable no longer has it.
 * @property {string} createdAt
 */

export const FAVORITE_KINDS = ['stop', 'line', 'route'];
export const MAX_FAVORITE_COUNT = 50;
export const MAX_LABEL_LENGTH = 40;

const EMPTY_FIELDS = { refId: null, origin: null, destination: null, modes: [], lineIds: [], snapshot: null };

export function normalizeLabel(text) {
  return text.trim().replace(/\s+/g, ' ');
}

/** Counts code points, so that an emoji outside the Basic Multilingual Plane is one character. */
export function countLabelCharacters(text) {
  return [...normalizeLabel(text)].length;
}

/** @returns {'empty' | 'tooLong' | null} */
export function getLabelError(text) {
  const characterCount = countLabelCharacters(text);
  if (characterCount === 0) return 'empty';
  return characterCount > MAX_LABEL_LENGTH ? 'tooLong' : null;
}

/** Converts a name of any length to a label of at most `maxLength` characters. */
export function toLabel(name, maxLength = MAX_LABEL_LENGTH) {
  const characters = [...normalizeLabel(name)];
  if (characters.length <= maxLength) return characters.join('');
  const prefix = characters.slice(0, maxLength - 1).join('');
  return `${prefix.trimEnd()}…`;
}

export function isSameFavorite(first, second) {
  if (first.kind !== second.kind) return false;
  return first.kind === 'route' ? hasSameEndpoints(first, second) : first.refId === second.refId;
}

export function buildStopFavorite(stop) {
  return {
    ...EMPTY_FIELDS,
    kind: 'stop',
    refId: stop.parentId ?? stop.id,
    label: toLabel(stop.name),
    snapshot: { name: stop.name },
  };
}

export function buildLineFavorite(line) {
  const { shortName, longName, mode, colour, textColour } = line;
  return {
    ...EMPTY_FIELDS,
    kind: 'line',
    refId: line.id,
    label: toLabel(getLineName(line)),
    snapshot: { shortName, longName, mode, colour, textColour },
  };
}

/** Joins two place names into a label. A long origin is shortened first, so the destination stays visible. */
export function formatRouteLabel(originName, destinationName) {
  const separator = ' → ';
  const availableLength = MAX_LABEL_LENGTH - separator.length;
  const originLength = Math.max(Math.floor(availableLength / 2), availableLength - [...destinationName].length);
  return toLabel(toLabel(originName, originLength) + separator + destinationName);
}

export function buildRouteFavorite({ origin, destination, modes, lineIds = [] }, label) {
  return {
    ...EMPTY_FIELDS,
    kind: 'route',
    label,
    origin: toStoredPlace(origin),
    destination: toStoredPlace(destination),
    modes,
    lineIds,
  };
}
