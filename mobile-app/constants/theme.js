// Every colour and text size in the app. It loads in plain Node, for the widgets and the icon too.

const VIOLET = '#8B5CF6';

/** A `#RRGGBB` colour, made see-through. */
export const withAlpha = (color, alpha) =>
  color +
  Math.round(alpha * 255)
    .toString(16)
    .padStart(2, '0');

const sharedColors = {
  brand: VIOLET,
  brandGradient: ['#7C3AED', '#5B21B6'],
  primary: '#7C3AED',
  onPrimary: '#FFFFFF',
  successFill: '#047857',
  dangerFill: '#B91C1C',
  // Photos are viewed on black, and PDF pages are white, whatever the theme.
  stage: '#000000',
  onStage: '#FFFFFF',
  paper: '#FFFFFF',
  onPaper: '#1E293B',
  // The hues again, for bars and rings, where the dark shades that text needs would look muddy.
  fills: {
    violet: VIOLET,
    blue: '#3B82F6',
    teal: '#14B8A6',
    green: '#65B32E',
    amber: '#F5A524',
    orange: '#F97345',
    rose: '#EC4899',
    slate: '#8494AB',
  },
  progress: {
    brand: ['#A78BFA', '#7C3AED'],
    success: ['#34D399', '#059669'],
    warning: ['#FBBF24', '#D97706'],
    danger: ['#F87171', '#DC2626'],
  },
};

export const palettes = {
  light: {
    ...sharedColors,
    background: '#FDFBFD',
    surface: '#FFFFFF',
    surfaceMuted: '#F5F5F5',
    text: '#1E293B',
    secondary: '#475569',
    faint: '#5B6B82',
    accent: '#7C3AED',
    tint: '#F4ECF7',
    tintStrong: '#D2B4DE',
    success: '#047857',
    danger: '#B91C1C',
    warning: '#B45309',
    glass: withAlpha('#FFFFFF', 0.85),
    border: withAlpha('#000000', 0.08),
    outline: withAlpha('#000000', 0.16),
    scrim: withAlpha('#000000', 0.48),
    hues: {
      violet: '#7C3AED',
      blue: '#1D4ED8',
      teal: '#0F766E',
      green: '#3F6212',
      amber: '#92600A',
      orange: '#B43C0B',
      rose: '#BE185D',
      slate: '#475569',
    },
    moods: ['#6366F1', '#38A3D1', '#A78BFA', '#F59E0B', '#10B981'],
    map: { water: '#DDD6F7', land: '#FAF7FD', outline: '#C3B4E6', grid: '#E2DAF3' },
  },
  dark: {
    ...sharedColors,
    background: '#0F071A',
    surface: '#1A1A2E',
    surfaceMuted: '#16213E',
    text: '#F1F5F9',
    secondary: '#A1AFC4',
    faint: '#7D8CA0',
    accent: '#A78BFA',
    tint: '#271D47',
    tintStrong: '#4C3585',
    success: '#10B981',
    danger: '#F87171',
    warning: '#F1C40F',
    glass: withAlpha('#1A1A2E', 0.88),
    border: withAlpha('#FFFFFF', 0.14),
    outline: withAlpha('#FFFFFF', 0.24),
    scrim: withAlpha('#000000', 0.7),
    hues: {
      violet: '#A78BFA',
      blue: '#60A5FA',
      teal: '#2DD4BF',
      green: '#A3E635',
      amber: '#FBBF24',
      orange: '#FB923C',
      rose: '#F472B6',
      slate: '#A1AFC4',
    },
    moods: ['#818CF8', '#5CC0EA', '#C4B5FD', '#FBBF24', '#34D399'],
    map: { water: '#130C24', land: '#26233F', outline: '#463D6E', grid: '#2E2850' },
  },
};

/** The colours that people choose from, for projects, categories and ink. Records store the name. */
export const HUES = Object.keys(palettes.light.hues);

export const space = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32 };
const radius = { sm: 10, md: 16, lg: 24, xl: 32, full: 999 };
export const sizes = { touch: 44, control: 48, tabBar: 56, tabBarMargin: 20, plus: 56, drawer: 280 };
export const fonts = { regular: 'Inter-Regular', semibold: 'Inter-SemiBold', bold: 'Inter-Bold' };

const TYPE_SCALE = {
  figure: [40, 46, fonts.bold, -1],
  display: [28, 34, fonts.bold, -0.5],
  title: [22, 28, fonts.bold, -0.3],
  heading: [18, 24, fonts.semibold, -0.2],
  body: [16, 22, fonts.regular],
  strong: [16, 22, fonts.semibold],
  small: [14, 20, fonts.regular],
  label: [14, 18, fonts.semibold],
  caption: [12, 16, fonts.regular],
  badge: [12, 16, fonts.semibold],
  tab: [11, 14, fonts.semibold, -0.2],
};
const BODY_SIZE = 16;
const LARGEST_TEXT_SCALE = 2;
const LARGE_TEXT_FROM = 1.3;

// As on both platforms, headings grow by the same points as body text, not by the same factor.
function scaledType([size, lineHeight, fontFamily, letterSpacing = 0], textScale) {
  const fontSize = Math.round(size + Math.min(size, BODY_SIZE) * (textScale - 1));
  return { fontFamily, letterSpacing, fontSize, lineHeight: Math.round((lineHeight * fontSize) / size) };
}

const shadow = (y, opacity, blur) => ({ boxShadow: `0px ${y}px ${blur}px ${withAlpha(VIOLET, opacity)}` });

/** @param {'light' | 'dark'} scheme */
export function buildTheme(scheme, systemTextScale) {
  const textScale = Math.min(systemTextScale, LARGEST_TEXT_SCALE);
  return {
    scheme,
    textScale,
    largeText: textScale >= LARGE_TEXT_FROM,
    colors: palettes[scheme],
    space,
    radius,
    sizes,
    type: Object.fromEntries(Object.entries(TYPE_SCALE).map(([name, type]) => [name, scaledType(type, textScale)])),
    shadow: { sm: shadow(2, 0.05, 8), md: shadow(4, 0.08, 16), lg: shadow(8, 0.12, 30) },
  };
}
