import { computeGuidance } from '../../src/utils/trip/guidance';
import { createTrip } from '../../src/utils/trip/trip';
import { PLAN_REQUEST, toPosition, toTime } from './tripFixtures';

/**
 * Replays `observations` on `itinerary` and returns the last guidance. Each is `[clockTime]` without a fix,
 * or `[clockTime, offset, accuracyM?]` with one.
 */
export function followTrip(itinerary, ...observations) {
  const trip = createTrip(itinerary, PLAN_REQUEST);
  return observations.reduce((previous, [clockTime, offset, accuracyM = 10]) => {
    const now = toTime(clockTime);
    const fix = offset && { ...toPosition(offset), accuracyM, time: now };
    return computeGuidance({ trip, isStarted: true, anchor: previous?.progress.anchor, fix, now });
  }, null);
}
