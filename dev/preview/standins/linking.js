import { createLinking } from '../../testing/standins/linking';
import { exposeToTests } from '../exposeToTests';

/** `?link=mimosa://line/ID` starts the preview from a deep link. */
const recordingLinking = createLinking({ initialUrl: new URLSearchParams(window.location.search).get('link') });

export const linking = {
  ...recordingLinking,
  async openUrl(url) {
    await recordingLinking.openUrl(url);
    // Under browser automation the URL is only recorded, so that no test requests an external site.
    if (!navigator.webdriver) window.open(url, '_blank', 'noopener');
  },
};

exposeToTests('linking', linking);
