import { DAY_MS } from '../config/constants';
import { readRecord, writeRecord } from '../store/persistence/records';
import { getClockMeasurement, restoreClockMeasurement } from './clock';

/** The phone's clock may have been corrected since an older measurement. */
const MAX_MEASUREMENT_AGE_MS = DAY_MS;

/** @type {import('../store/persistence/records').RecordSchema} */
const clockRecord = {
  name: 'clock',
  version: 1,
  isValid: (measurement) => Number.isFinite(measurement?.offsetMs) && Number.isFinite(measurement.measuredAt),
};

export async function saveClockOffset(storage) {
  const measurement = getClockMeasurement();
  if (measurement) await writeRecord(storage, clockRecord, measurement);
}

/** Gives a launch without signal the last offset, unless it is too old or the phone's clock has been set back. */
export async function loadClockOffset(storage) {
  const measurement = await readRecord(storage, clockRecord);
  if (!measurement) return;
  const ageMs = Date.now() - measurement.measuredAt;
  if (ageMs >= 0 && ageMs <= MAX_MEASUREMENT_AGE_MS) restoreClockMeasurement(measurement);
}
