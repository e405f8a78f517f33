import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { MINUTE_MS } from '../../config/constants';
import { toServerTime } from '../../services/clock';
import { anchorSaved, selectActiveTrip } from '../../store/tripsSlice';
import { toEpochMs } from '../../utils/regionTime';
import { computeGuidance } from '../../utils/trip/guidance';
import { useLocation } from '../location/useLocation';
import { usePositionWatch } from '../location/usePositionWatch';
import { useIsAppActive } from '../useIsAppActive';

/** The receiver stays off until this long before the trip starts. */
const WATCH_LEAD_MS = 30 * MINUTE_MS;

/** Returns the latest position with its `time` on the server-corrected clock. */
function useFix() {
  const { position } = useLocation();
  return useMemo(() => position && { ...position, time: toServerTime(position.timestamp) }, [position]);
}

/** Stores the anchor at each stop and on leaving the foreground, rather than on every fix. */
function useAnchorSaving(progress) {
  const dispatch = useDispatch();
  const isAppActive = useIsAppActive();
  const saveAnchor = useEffectEvent(() => progress?.anchor && dispatch(anchorSaved(progress.anchor)));
  const checkpoint = progress?.anchor && [progress.legIndex, progress.phase, progress.remainingStops.length].join();

  useEffect(() => {
    saveAnchor();
  }, [checkpoint, isAppActive]);
}

/** Follows the rider along the active trip. Returns null without one. */
export function useActiveGuidance(now) {
  const trip = useSelector(selectActiveTrip);
  const fix = useFix();
  const [latest, setLatest] = useState(null);
  const anchor = trip && latest?.tripId === trip.id ? latest.anchor : trip?.anchor;

  const guidance = useMemo(
    () => trip && computeGuidance({ trip, isStarted: true, anchor, fix, now }),
    [trip, anchor, fix, now],
  );
  const progress = guidance?.progress;
  if (trip && progress.anchor !== anchor) setLatest({ tripId: trip.id, anchor: progress.anchor });
  if (!trip && latest) setLatest(null);
  useAnchorSaving(progress);

  const isConfirmedArrival = progress?.phase === 'arrived' && progress.isLocated;
  usePositionWatch(trip !== null && !isConfirmedArrival && toEpochMs(trip.itinerary.departAt) - now <= WATCH_LEAD_MS);
  return guidance;
}
