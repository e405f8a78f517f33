const ENTITY_SCREENS = {
  stop: { name: 'StopDepartures', idParameter: 'stopId' },
  line: { name: 'LineDetail', idParameter: 'lineId' },
  alert: { name: 'AlertDetail', idParameter: 'alertId' },
};

// An id may contain a slash, so it is the whole rest of the path.
const LINK_PATTERN = /^mimosa:\/\/\/?(stop|line|alert|trip)(?:\/([^?#]*?))?\/?(?:[?#].*)?$/i;

/** @param {'stop' | 'line' | 'alert'} kind */
export function buildDeepLink(kind, id) {
  return `mimosa://${kind}/${encodeURIComponent(id)}`;
}

/** An id with a stray `%` is kept as it is; its screen then reports it as unknown. */
function decodeId(encodedId) {
  try {
    return decodeURIComponent(encodedId);
  } catch {
    return encodedId;
  }
}

/** @returns {{ name: string, params?: object } | null} The route that `url` opens, or null for any other URL. */
export function parseDeepLink(url) {
  const match = LINK_PATTERN.exec(url);
  if (!match) return null;
  const kind = match[1].toLowerCase();
  if (kind === 'trip') return { name: 'ActiveTrip' };
  const { name, idParameter } = ENTITY_SCREENS[kind];
  return { name, params: { [idParameter]: decodeId(match[2] ?? '') } };
}
