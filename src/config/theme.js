import { FONTS } from './fonts';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const RADIUS = { badge: 8, banner: 12, card: 16, sheet: 24, pill: 999 };
export const SCREEN_PADDING = SPACING.lg;
export const TOUCH_TARGET = 44;
/** Keeps a large target from flashing its pressed state at the start of a scroll or a swipe. */
export const SCROLL_PRESS_DELAY_MS = 80;

export const TYPOGRAPHY = {
  largeTitle: { fontFamily: FONTS.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.4 },
  figure: { fontFamily: FONTS.bold, fontSize: 22, lineHeight: 27 },
  title: { fontFamily: FONTS.semiBold, fontSize: 20, lineHeight: 25 },
  headline: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 18 },
  callout: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 17 },
  footnote: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16 },
};

export const LIGHT_THEME = {
  isDark: false,
  colors: {
    background: '#F4F5F7',
    surface: '#FFFFFF',
    raisedSurface: '#FFFFFF',
    text: '#172B4D',
    textSecondary: '#505F79',
    primary: '#0A6FC2',
    onPrimary: '#FFFFFF',
    primaryTint: '#E6F4FF',
    live: '#1B7F3B',
    liveTint: '#EAF6EC',
    warning: '#9A5B00',
    warningTint: '#FFF4E5',
    error: '#C52A06',
    onError: '#FFFFFF',
    errorTint: '#FFEBE6',
    accent: '#FFC61A',
    onAccent: '#172B4D',
    border: '#E4E6EB',
    fill: '#EBECF0',
    pressed: '#F0F2F5',
    control: '#8993A4',
    inverseSurface: '#172B4D',
    onInverse: '#FFFFFF',
    scrim: 'rgba(9, 30, 66, 0.45)',
  },
  shadows: {
    card: { boxShadow: '0 1px 4px rgba(9, 30, 66, 0.08)' },
    floating: { boxShadow: '0 2px 12px rgba(9, 30, 66, 0.14)' },
  },
};

export const DARK_THEME = {
  isDark: true,
  colors: {
    background: '#0F1724',
    surface: '#1B2638',
    raisedSurface: '#3A4A66',
    text: '#EEF2F7',
    textSecondary: '#A9B6C9',
    primary: '#5CBEFF',
    onPrimary: '#091E42',
    primaryTint: '#12304F',
    live: '#6FD08A',
    liveTint: '#173527',
    warning: '#FFB74D',
    warningTint: '#382B16',
    error: '#FF8A75',
    onError: '#091E42',
    errorTint: '#3F2022',
    accent: '#FFC61A',
    onAccent: '#172B4D',
    border: '#2C3A52',
    fill: '#26334A',
    pressed: '#26334A',
    control: '#6B7A94',
    inverseSurface: '#34435E',
    onInverse: '#FFFFFF',
    scrim: 'rgba(0, 0, 0, 0.6)',
  },
  shadows: {
    card: {},
    floating: { boxShadow: '0 2px 12px rgba(0, 0, 0, 0.45)' },
  },
};

/** Foreground and background colour tokens of each tone. */
export const TONES = {
  neutral: { foreground: 'textSecondary', background: 'fill' },
  primary: { foreground: 'primary', background: 'primaryTint' },
  live: { foreground: 'live', background: 'liveTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  error: { foreground: 'error', background: 'errorTint' },
  accent: { foreground: 'onAccent', background: 'accent' },
};
