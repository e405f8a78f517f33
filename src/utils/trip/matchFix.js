import { SECOND_MS } from '../../config/constants';
import { projectOnSegments } from '../geo/path';

const MAX_ACCURACY_M = 100;
const BASE_DEVIATION_M = 40;
const DEVIATION_TIE_M = 1;

/** A long segment stands for a road or track that the feed does not draw, which strays from the straight line. */
const DEVIATION_PER_SEGMENT_LENGTH = 0.25;

const MAX_SPEED_M_PER_S = { walk: 4, bike: 10, bus: 30, train: 50 };
const REACH_MARGIN_M = 100;

/** A shorter move backwards is receiver noise, which would make the stop count flicker. */
const BACKWARD_NOISE_M = 60;

/** Cost of one metre between a candidate and the expected distance, against one metre off the path. */
const EXPECTATION_WEIGHT = 0.05;

/** Returns one projection for each time that the route passes `fix`: the nearest within that pass. */
function listPasses(route, fix) {
  const isNear = ({ deviationM, segmentLengthM }) =>
    deviationM <= BASE_DEVIATION_M + fix.accuracyM + DEVIATION_PER_SEGMENT_LENGTH * segmentLengthM;
  const isLocalMinimum = ({ deviationM }, index, projections) =>
    [projections[index - 1], projections[index + 1]].every(
      (other) => !other || deviationM <= other.deviationM + DEVIATION_TIE_M,
    );
  return route.flatMap(({ path }) => projectOnSegments(path, fix).filter(isLocalMinimum).filter(isNear));
}

/** Returns the time that the stretch between two distances takes at each mode's maximum speed. */
function computeMinTravelMs(legs, route, fromM, toM) {
  return route.reduce((totalMs, { startM, endM }, legIndex) => {
    const overlapM = Math.max(0, Math.min(endM, toM) - Math.max(startM, fromM));
    return totalMs + (overlapM / MAX_SPEED_M_PER_S[legs[legIndex].mode]) * SECOND_MS;
  }, 0);
}

/**
 * Returns the distance along `route` of `fix`, or null when the fix is imprecise, off the route, beyond
 * `maxDistanceM` or out of reach of `anchor`. Where the route passes twice, `expectedM` picks the pass.
 */
export function matchFix({ legs, route, fix, anchor, expectedM, maxDistanceM }) {
  if (fix.accuracyM > MAX_ACCURACY_M) return null;

  function isReachable({ distanceM }) {
    if (!anchor) return distanceM <= maxDistanceM + REACH_MARGIN_M;
    const [fromM, toM] = [Math.min(anchor.distanceM, distanceM), Math.max(anchor.distanceM, distanceM)];
    return computeMinTravelMs(legs, route, fromM, toM - REACH_MARGIN_M) <= fix.time - anchor.time;
  }
  const getCost = ({ distanceM, deviationM }) => deviationM + EXPECTATION_WEIGHT * Math.abs(distanceM - expectedM);

  const [best] = listPasses(route, fix)
    .filter(isReachable)
    .sort((a, b) => getCost(a) - getCost(b));
  if (!best) return null;

  const backwardM = anchor ? anchor.distanceM - best.distanceM : 0;
  return backwardM > 0 && backwardM < BACKWARD_NOISE_M ? anchor.distanceM : best.distanceM;
}
