import { seedTimetable } from '../../../../dev/testing/seedTimetable';
import { createOpenDatabase } from '../../../../dev/testing/standins/database';
import vectors from '../../../../testdata/departures.json';
import {
  DEPARTED_GRACE_MS,
  DEPARTURE_WINDOW_MS,
  MAX_DEPARTURE_COUNT,
  mergeDepartures,
} from '../../../utils/departures/mergeDepartures';
import { queryNextDepartures } from '../departureQueries';

let timetable;

beforeAll(async () => {
  timetable = await seedTimetable(createOpenDatabase(), vectors.bundle);
});

test.each(vectors.cases)("equals the server's departures: $name", async ({ stopId, now: nowText, expected }) => {
  const now = Date.parse(nowText);
  const scheduled = await queryNextDepartures(timetable, stopId, {
    from: now - DEPARTED_GRACE_MS,
    limit: MAX_DEPARTURE_COUNT,
  });
  const departures = mergeDepartures(scheduled, undefined, now).filter(
    ({ expectedAt }) => expectedAt <= now + DEPARTURE_WINDOW_MS,
  );
  expect(departures).toMatchObject(
    expected.map(({ scheduledTime, ...departure }) => ({ ...departure, scheduledAt: Date.parse(scheduledTime) })),
  );
});
