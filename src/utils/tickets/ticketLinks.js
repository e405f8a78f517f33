/** @typedef {import('../../services/api').components['schemas']['Ticketing']} Ticketing */

function getPlayStoreUrl({ appName, androidPackage }) {
  if (androidPackage) return `https://play.google.com/store/apps/details?id=${encodeURIComponent(androidPackage)}`;
  return appName && `https://play.google.com/store/search?c=apps&q=${encodeURIComponent(appName)}`;
}

function getAppStoreUrl({ appName, appStoreId }) {
  if (appStoreId) return `https://apps.apple.com/app/id${encodeURIComponent(appStoreId)}`;
  const searchUrl = 'itms-apps://search.itunes.apple.com/WebObjects/MZSearch.woa/wa/search?media=software';
  return appName && `${searchUrl}&term=${encodeURIComponent(appName)}`;
}

/**
 * Lists the targets to try in order: the installed app, its store page or a store search, and the web page.
 *
 * @param {Ticketing} ticketing
 * @param {'ios' | 'android'} systemName
 * @returns {({ url: string } | { androidPackage: string })[]}
 */
export function listTicketTargets(ticketing, systemName) {
  const isAndroid = systemName === 'android';
  return [
    { url: ticketing.appUrl },
    { androidPackage: isAndroid && ticketing.androidPackage },
    { url: isAndroid ? getPlayStoreUrl(ticketing) : getAppStoreUrl(ticketing) },
    { url: ticketing.webUrl },
  ].filter((target) => target.url || target.androidPackage);
}

/** Returns the networks that an itinerary rides, once each and in travel order. */
export function listRiddenNetworks(itinerary, timetable) {
  const networkIds = new Set(itinerary.legs.map((leg) => leg.network?.id));
  return [...networkIds].map((id) => timetable?.getNetwork(id)).filter(Boolean);
}
