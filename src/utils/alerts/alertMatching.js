import { compareLineNames } from '../lines/compareLineNames';

function getNamedStopIds(alert) {
  return [...alert.stopIds, ...alert.affectedStopIds];
}

/** Tests whether `alert` names the parent stop `stop` or one of its platforms. */
export function namesStop(alert, stop) {
  return getNamedStopIds(alert).some((id) => id === stop.id || stop.platforms.some((platform) => platform.id === id));
}

export function namesLineOfStop(alert, stop) {
  return stop.lines.some((line) => alert.lineIds.includes(line.id));
}

/** An alert touches a stop when it names the stop, or names one of its lines and no particular stop. */
function touchesStop(alert, stop) {
  if (!stop) return false;
  return namesStop(alert, stop) || (getNamedStopIds(alert).length === 0 && namesLineOfStop(alert, stop));
}

export function touchesFavorite(alert, favorite, timetable) {
  switch (favorite.kind) {
    case 'stop':
      return touchesStop(alert, timetable?.getParentStop(favorite.refId));
    case 'line':
      return alert.lineIds.includes(favorite.refId);
    default:
      return (
        favorite.lineIds.some((lineId) => alert.lineIds.includes(lineId)) ||
        [favorite.origin, favorite.destination].some(({ stopId }) => {
          const stop = stopId && timetable?.getParentStop(stopId);
          return Boolean(stop) && namesStop(alert, stop);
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
    stops: resolveIds(getNamedStopIds(alert), (id) => timetable?.getParentStop(id)),
  };
}
