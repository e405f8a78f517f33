import { compareLineNames } from '../lines/lineName';

function getReferencedStopIds(alert) {
  return [...alert.stopIds, ...alert.affectedStopIds];
}

/** Tests whether `alert` references the parent stop `stop` or one of its platforms. */
export function referencesStop(alert, stop) {
  return getReferencedStopIds(alert).some(
    (id) => id === stop.id || stop.platforms.some((platform) => platform.id === id),
  );
}

export function referencesLineOfStop(alert, stop) {
  return stop.lines.some((line) => alert.lineIds.includes(line.id));
}

/** An alert affects a stop when it references the stop, or one of its lines and no particular stop. */
function affectsStop(alert, stop) {
  if (!stop) return false;
  return referencesStop(alert, stop) || (getReferencedStopIds(alert).length === 0 && referencesLineOfStop(alert, stop));
}

export function affectsFavorite(alert, favorite, timetable) {
  switch (favorite.kind) {
    case 'stop':
      return affectsStop(alert, timetable?.getParentStop(favorite.refId));
    case 'line':
      return alert.lineIds.includes(favorite.refId);
    default:
      return (
        favorite.lineIds.some((lineId) => alert.lineIds.includes(lineId)) ||
        [favorite.origin, favorite.destination].some(({ stopId }) => {
          const stop = stopId && timetable?.getParentStop(stopId);
          return Boolean(stop) && referencesStop(alert, stop);
        })
      );
  }
}

/** Resolves the ids of an alert. Platforms become their parent stop, and unknown ids are omitted. */
export function resolveAlertSubjects(alert, timetable) {
  const resolveIds = (ids, getEntity) => [...new Set(ids.map(getEntity))].filter(Boolean);
  return {
    networks: resolveIds(alert.networkIds, (id) => timetable?.getNetwork(id)),
    lines: resolveIds(alert.lineIds, (id) => timetable?.getLine(id)).sort((first, second) =>
      compareLineNames(first.shortName, second.shortName),
    ),
    stops: resolveIds(getReferencedStopIds(alert), (id) => timetable?.getParentStop(id)),
  };
}
