import { createNotifications } from '../../testing/standins/notifications';
import { exposeToTests } from '../exposeToTests';

/** A browser test can set `window.mimosaPreviewNotifications = { permission, initialUrl }` before the page loads. */
export const notifications = createNotifications(window.mimosaPreviewNotifications);

exposeToTests('notifications', notifications);
