import { fontFiles } from '../../../constants/fontFiles.js';
import { buildTheme, fonts, palettes, withAlpha } from '../../../constants/theme.js';

const WEIGHTS = { regular: 400, semibold: 600, bold: 700 };
const COLORS = [
  'text',
  'secondary',
  'faint',
  'accent',
  'tint',
  'tintStrong',
  'surface',
  'surfaceMuted',
  'border',
  'outline',
];
const TEXT_STYLES = ['title', 'heading', 'body', 'small', 'caption'];

// A WebView cannot see the fonts that the app has loaded.
export const FONT_FACES = Object.entries(WEIGHTS)
  .map(
    ([name, weight]) =>
      `@font-face{font-family:Inter;font-weight:${weight};src:url(${JSON.stringify(fontFiles[fonts[name]])})}`,
  )
  .join('');

/** The theme, as the variables that the style sheets use. */
export function variablesOf(scheme, textScale) {
  const { colors, type } = buildTheme(scheme, textScale);
  return Object.fromEntries([
    ...COLORS.map((name) => [`--${name}`, colors[name]]),
    ...Object.entries(colors.hues).map(([name, color]) => [`--${name}`, color]),
    ...TEXT_STYLES.map((name) => [`--${name}`, `${type[name].fontSize}px`]),
    ['--selection', withAlpha(colors.brand, 0.28)],
    ['--highlight', withAlpha(palettes.dark.hues.amber, 0.32)],
  ]);
}
