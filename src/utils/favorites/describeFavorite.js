import { getLineName } from '../lines/lineName';
import { formatRouteLabel, toLabel } from './favorite';

const joinTexts = (...texts) => texts.filter(Boolean).join(' · ');

/** Returns `name` once the rider has replaced the label that was generated from it, and null until then. */
function getReplacedName(favorite, name) {
  return favorite.label === toLabel(name) ? null : name;
}

function describeStopFavorite(favorite, timetable) {
  const stop = timetable?.getParentStop(favorite.refId);
  return {
    mode: stop?.mode ?? 'bus',
    details: [joinTexts(getReplacedName(favorite, (stop ?? favorite.snapshot).name), stop?.network.name)],
    isNoLongerServed: Boolean(timetable) && !stop?.lines.length,
    screen: ['StopDepartures', { stopId: favorite.refId }],
  };
}

function describeLineFavorite(favorite, timetable) {
  const line = timetable?.getLine(favorite.refId);
  return {
    line: line ?? favorite.snapshot,
    details: [joinTexts(line?.network.name, getReplacedName(favorite, getLineName(line ?? favorite.snapshot)))],
    isNoLongerServed: Boolean(timetable) && !line,
    screen: ['LineDetail', { lineId: favorite.refId }],
  };
}

function describeRouteFavorite({ label, origin, destination, modes }, { t, getPlaceLabel }) {
  const names = [origin, destination].map(getPlaceLabel);
  return {
    details: [
      label === formatRouteLabel(...names) ? null : names.join(' → '),
      modes.map((mode) => t(`common:modes.${mode}`)).join(', '),
    ],
    isNoLongerServed: false,
    screen: ['Results', { search: { origin, destination, modes, timeMode: 'now' } }],
  };
}

/**
 * Resolves a favorite against the current timetable, which is null until one is installed.
 *
 * @returns {{ details: (string | null)[], isNoLongerServed: boolean, screen: [string, object],
 *   mode?: string, line?: object }} `details` are the lines under the label, and `screen` holds the
 *   arguments of `navigate`.
 */
export function describeFavorite(favorite, { timetable, t, getPlaceLabel }) {
  if (favorite.kind === 'stop') return describeStopFavorite(favorite, timetable);
  if (favorite.kind === 'line') return describeLineFavorite(favorite, timetable);
  return describeRouteFavorite(favorite, { t, getPlaceLabel });
}
