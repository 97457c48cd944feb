import { palettes } from './theme.js';

const inBothSchemes = (pick) => ({ light: pick(palettes.light), dark: pick(palettes.dark) });

/** The theme's colours, under the names that the native widgets know them by. */
export const widgetColors = {
  widgetSurface: inBothSchemes(({ surface }) => surface),
  widgetText: inBothSchemes(({ text }) => text),
  widgetSecondary: inBothSchemes(({ secondary }) => secondary),
  widgetAccent: inBothSchemes(({ accent }) => accent),
  widgetDanger: inBothSchemes(({ danger }) => danger),
  widgetPrimary: inBothSchemes(({ primary }) => primary),
  widgetPrimaryDeep: inBothSchemes(({ brandGradient }) => brandGradient.at(-1)),
  widgetOnPrimary: inBothSchemes(({ onPrimary }) => onPrimary),
};
