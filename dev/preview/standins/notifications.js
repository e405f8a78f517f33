import { createNotifications } from '../../testing/standins/notifications';
import { exposeToTests } from '../exposeToTests';

/** A browser test can set the options as `window.mimosaPreviewNotifications` before the page loads. */
export const notifications = createNotifications(window.mimosaPreviewNotifications);

exposeToTests('notifications', notifications);
