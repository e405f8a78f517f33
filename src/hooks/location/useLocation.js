import { use } from 'react';

import { LocationContext } from './LocationProvider';

/**
 * Reads the location state, without prompting and without starting the receiver.
 * `requestPosition` prompts on first need and resolves with `position` or `failure`.
 *
 * @returns {{
 *   status: 'loading' | 'notAsked' | 'denied' | 'off' | 'granted',
 *   isApproximate: boolean,
 *   position: import('../../services/positionService').Position | null,
 *   requestPosition: () => Promise<{position?: object, failure?: 'denied' | 'off' | 'noFix'}>,
 *   openSettings: () => Promise<void>,
 * }}
 */
export function useLocation() {
  return use(LocationContext);
}
