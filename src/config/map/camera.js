export const MIN_ZOOM = 7;
export const MAX_ZOOM = 18;
export const STREET_ZOOM = 15;

export const CAMERA_DURATION_MS = 500;

/** Grasse, Cannes and Antibes, as [west, south, east, north]. */
export const OVERVIEW_BOUNDS = [6.9, 43.515, 7.15, 43.705];
export const OVERVIEW_CENTER = { lat: 43.595, lon: 7.025 };
export const OVERVIEW_ZOOM = 9.9;
