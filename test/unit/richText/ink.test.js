import { palettes } from '../../../mobile-app/constants/theme.js';
import {
  eraseAlong,
  FIRST_PEN,
  frameOf,
  paintOf,
  PEN_COLORS,
  soundStrokes,
  strokeOf,
  strokePath,
} from '../../../mobile-app/utils/ink/index.js';

const across = strokeOf(FIRST_PEN, [0, 100, 300, 100]);
const dot = strokeOf(FIRST_PEN, [150.04, 300]);

function luminance(color) {
  const [red, green, blue] = [1, 3, 5].map(
    (at) => ((parseInt(color.slice(at, at + 2), 16) / 255 + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05;
}

test('a line and a single tap both leave a closed outline', () => {
  for (const stroke of [across, dot]) expect(strokePath(stroke)).toMatch(/^M[-\d. Q]+Z$/);
});

test('the eraser takes a stroke that it crosses, even between two far-apart points', () => {
  expect(eraseAlong([across, dot], [150, 0], [150, 200])).toEqual([dot]);
  expect(eraseAlong([across, dot], [155, 303], [155, 303])).toEqual([across]);
});

test('an eraser that meets nothing gives back the very same strokes', () => {
  const strokes = [across, dot];
  expect(eraseAlong(strokes, [0, 130], [300, 130])).toBe(strokes);
});

test('a drawing is framed around its ink', () => {
  expect(frameOf([across, dot])).toEqual({ top: 80, height: 240 });
});

test.each(Object.keys(palettes))('every pen is legible in the %s theme', (scheme) => {
  const colors = palettes[scheme];
  for (const color of PEN_COLORS.pen) {
    const ratio = luminance(paintOf({ tool: 'pen', color }, colors).fill) / luminance(colors.surface);
    expect(Math.max(ratio, 1 / ratio)).toBeGreaterThan(4.5);
  }
});

test('strokes that cannot be drawn are left out', () => {
  expect(soundStrokes([across, null, { ...across, points: ['"/><b>'] }])).toEqual([across]);
  expect(soundStrokes('strokes')).toEqual([]);
});
