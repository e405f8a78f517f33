/** The works that ship inside the app. The server lists the sources of the region's data. */
export const BUNDLED_SOURCES = [
  {
    id: 'map',
    publisher: '© OpenStreetMap contributors',
    licence: 'ODbL',
    url: 'https://www.openstreetmap.org/copyright',
  },
  { id: 'localities', publisher: 'GeoNames', licence: 'CC BY 4.0', url: 'https://www.geonames.org' },
  {
    id: 'typeface',
    publisher: 'The Outfit Project Authors',
    licence: 'SIL OFL 1.1',
    url: 'https://github.com/Outfitio/Outfit-Fonts',
  },
  { id: 'icons', publisher: 'Lucide', licence: 'ISC', url: 'https://lucide.dev/license' },
];
