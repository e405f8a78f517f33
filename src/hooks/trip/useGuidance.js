import { createContext, use } from 'react';

export const GuidanceContext = createContext({ active: null, reminders: [] });

/**
 * Returns the guidance of the active trip, or null, and that of each trip with a leave reminder.
 *
 * @returns {{active: Guidance | null, reminders: Guidance[]}}
 * @typedef {import('../../utils/trip/guidance').Guidance} Guidance
 */
export function useGuidance() {
  return use(GuidanceContext);
}
