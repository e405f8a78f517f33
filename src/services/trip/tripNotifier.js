import { MINUTE_MS } from '../../config/constants';
import { getNow, toPhoneTime } from '../clock';

/** A notice that the rider has had comes again when its time moves later by more than this. */
const REPEAT_AFTER_SHIFT_MS = 3 * MINUTE_MS;

// Guidance on screen continues when the system refuses a notification.
const ignoreFailure = () => {};

/**
 * Keeps the system's notifications equal to a changing list of `{notification, time, isDue}`. Each one is scheduled
 * for `time`, so that it comes while the phone is locked, and is shown sooner when it becomes due in the open app.
 * It is scheduled again when `permissions` change, because they decide whether and how precisely it is delivered.
 */
export function createTripNotifier({ notifications, haptics }) {
  /** @type {Map<string, {time: number | null, content?: string, isDelivered: boolean}>} */
  const stateById = new Map();

  function deliverNotice({ notification, time }) {
    const state = stateById.get(notification.id);
    if (state?.isDelivered) return;
    stateById.set(notification.id, { time, isDelivered: true });

    // A timed notice that is due when first seen was shown by the system, or concerns the screen just opened.
    if (time !== null && !state) return;
    haptics.warn();
    if (time === null || state.time > getNow()) notifications.show(notification).catch(ignoreFailure);
  }

  function scheduleNotice({ notification, time }, permissions) {
    const state = stateById.get(notification.id);
    const content = JSON.stringify([notification, permissions]);
    const isUnchanged = state?.isDelivered
      ? time - state.time <= REPEAT_AFTER_SHIFT_MS
      : state?.time === time && state.content === content;
    if (isUnchanged || time <= getNow()) return;

    stateById.set(notification.id, { time, content, isDelivered: false });
    notifications.schedule(notification, toPhoneTime(time)).catch(ignoreFailure);
  }

  return function updateNotices(notices, permissions) {
    const currentIds = new Set(notices.map(({ notification }) => notification.id));
    for (const id of stateById.keys()) {
      if (currentIds.has(id)) continue;
      stateById.delete(id);
      notifications.cancel(id).catch(ignoreFailure);
    }
    notices.forEach((notice) => (notice.isDue ? deliverNotice(notice) : scheduleNotice(notice, permissions)));
  };
}
