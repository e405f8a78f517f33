import { mapRoutes } from './map';
import { personalRoutes } from './personal';
import { planRoutes } from './plan';
import { timetableRoutes } from './timetable';

/**
 * Every route: `{name, getComponent, options?}`, where `getComponent` loads the screen's module on first use.
 * A route with `rootOfTab` is the first screen of that tab, and one with `isFullScreen` covers the tab bar.
 * Any other opens in the stack that it is opened from.
 */
const routes = [...planRoutes, ...mapRoutes, ...timetableRoutes, ...personalRoutes];

export const rootStackRoutes = routes.filter((route) => !route.rootOfTab);

/** Returns the routes of a tab's stack, its root first. */
export function getTabRoutes(tabName) {
  return [
    routes.find((route) => route.rootOfTab === tabName),
    ...rootStackRoutes.filter((route) => !route.isFullScreen),
  ];
}
