import { DAY_MS } from '../../config/constants';
import { openRecord, writeRecord } from '../../store/persistence/records';
import { createSerialQueue } from '../../utils/createSerialQueue';

/** An id is kept this long after its alert leaves the list, so a feed outage does not make old alerts new. */
const RETENTION_DAYS = 30;

/**
 * Maps each alert id to the last day (since the epoch) on which the list had it. It is outside the Redux store,
 * because the background task updates it too.
 *
 * @type {import('../../store/persistence/records').RecordSchema}
 */
export const seenAlertsRecord = {
  name: 'seenAlerts',
  version: 1,
  defaults: {},
  isValidField: (_alertId, day) => Number.isInteger(day),
};

const enqueue = createSerialQueue();

async function updateSeenAlerts(platform, alerts, now) {
  const today = Math.floor(now / DAY_MS);
  const { state: lastSeenDays = {} } = await openRecord(platform, seenAlertsRecord);
  if (alerts.some((alert) => lastSeenDays[alert.id] !== today)) {
    const retainedEntries = Object.entries(lastSeenDays).filter(([, day]) => today - day <= RETENTION_DAYS);
    const currentEntries = alerts.map((alert) => [alert.id, today]);
    await writeRecord(platform.storage, seenAlertsRecord, Object.fromEntries([...retainedEntries, ...currentEntries]));
  }
  return alerts.filter((alert) => !(alert.id in lastSeenDays));
}

/**
 * Stores `alerts` as seen, and resolves to those that were not. Calls run one at a time, so a foreground and a
 * background refresh never both receive the same alert. Rejects when storage fails.
 */
export function markAlertsAsSeen(platform, alerts, now) {
  return enqueue(() => updateSeenAlerts(platform, alerts, now));
}
