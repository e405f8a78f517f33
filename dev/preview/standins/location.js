import { createLocation } from '../../testing/standins/location';
import { exposeToTests } from '../exposeToTests';

/** Browser tests set `window.mimosaPreviewLocation` before the page loads. */
export const location = createLocation(window.mimosaPreviewLocation);

exposeToTests('location', location);
