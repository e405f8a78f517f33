import { createSlice, current } from '@reduxjs/toolkit';

import { expireFirstRideEstimate } from '../utils/itinerary/liveItinerary';
import { toEpochMs } from '../utils/regionTime';
import { applyTripStatus } from '../utils/trip/legTimes';
import { isTrip } from '../utils/trip/trip';

const NO_TRIPS = { active: null, reminders: [] };

const excludeTrip = (reminders, tripId) => reminders.filter(({ id }) => id !== tripId);

function updateItineraries(trips, updateItinerary) {
  for (const trip of [trips.active, ...trips.reminders].filter(Boolean)) {
    trip.itinerary = updateItinerary(current(trip).itinerary);
  }
}

/** `active` is the trip in progress. `reminders` are the trips that have a leave reminder, earliest first. */
export const tripsSlice = createSlice({
  name: 'trips',
  initialState: NO_TRIPS,
  reducers: {
    tripStarted(trips, { payload: trip }) {
      trips.active = trip;
      trips.reminders = excludeTrip(trips.reminders, trip.id);
    },
    tripEnded(trips) {
      trips.active = null;
    },
    anchorSaved(trips, { payload: anchor }) {
      if (trips.active) trips.active.anchor = anchor;
    },
    reminderAdded(trips, { payload: trip }) {
      trips.reminders = [...excludeTrip(trips.reminders, trip.id), trip].sort(
        (a, b) => toEpochMs(a.itinerary.departAt) - toEpochMs(b.itinerary.departAt),
      );
    },
    reminderRemoved(trips, { payload: tripId }) {
      trips.reminders = excludeTrip(trips.reminders, tripId);
    },
    tripStatusReceived(trips, { payload: { status, now } }) {
      updateItineraries(trips, (itinerary) => applyTripStatus(itinerary, status, now));
    },
    tripPollingFailed(trips, { payload: { now } }) {
      updateItineraries(trips, (itinerary) => expireFirstRideEstimate(itinerary, now));
    },
  },
  selectors: {
    selectActiveTrip: (trips) => trips.active,
    selectReminders: (trips) => trips.reminders,
  },
});

/** @type {import('./persistence/records').RecordSchema} */
export const tripsRecord = {
  name: 'trips',
  version: 1,
  defaults: NO_TRIPS,
  isValidField: (field, value) =>
    field === 'reminders' ? Array.isArray(value) && value.every(isTrip) : value === null || isTrip(value),
};

export const {
  anchorSaved,
  reminderAdded,
  reminderRemoved,
  tripEnded,
  tripPollingFailed,
  tripStarted,
  tripStatusReceived,
} = tripsSlice.actions;
export const { selectActiveTrip, selectReminders } = tripsSlice.selectors;
