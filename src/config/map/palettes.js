const light = {
  land: '#F0F1EC',
  water: '#BFDFF6',
  green: '#DAEAD2',
  building: '#E2E3E4',
  street: '#FFFFFF',
  streetCasing: '#DDDFDC',
  path: '#BDC4C9',
  rail: '#B4BCC8',
  networkLine: '#CBD5E1',
  label: '#505F79',
  strongLabel: '#172B4D',
  labelHalo: '#FFFFFF',
  routeCasing: '#FFFFFF',
  contrastCasing: '#172B4D',
  walk: '#505F79',
  bike: '#1B7F3B',
  origin: '#1B7F3B',
  rider: '#0A6FC2',
  cluster: '#0A6FC2',
  stopFill: '#FFFFFF',
  stopStroke: '#172B4D',
  markerRing: '#FFFFFF',
};

const dark = {
  ...light,
  land: '#0F1724',
  water: '#0F2B4B',
  green: '#122524',
  building: '#1A2535',
  street: '#2B394E',
  streetCasing: '#0F1724',
  path: '#44546B',
  rail: '#4B5A71',
  networkLine: '#31425B',
  label: '#A9B6C9',
  strongLabel: '#EEF2F7',
  labelHalo: '#0F1724',
  routeCasing: '#0F1724',
  contrastCasing: '#EEF2F7',
  walk: '#C9D3E1',
  bike: '#6FD08A',
  rider: '#2E9BF0',
};

/** @typedef {typeof light} MapPalette */

export const MAP_PALETTES = { light, dark };
