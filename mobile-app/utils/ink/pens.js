import { z } from 'zod';

/** `points` holds x, y, x, y… and `color` names a hue, or "ink" for the colour of text. */
export const strokeSchema = z.object({
  tool: z.enum(['pen', 'highlighter']),
  color: z.string(),
  width: z.number().positive(),
  points: z.array(z.number()).min(2),
});

/** The strokes that can be drawn, out of whatever a paste or an import left in a document. */
export const soundStrokes = (strokes) =>
  Array.isArray(strokes) ? strokes.filter((stroke) => strokeSchema.safeParse(stroke).success) : [];

export const PEN_SIZES = ['fine', 'medium', 'broad'];

export const PEN_COLORS = {
  pen: ['ink', 'violet', 'blue', 'teal', 'orange', 'rose'],
  highlighter: ['amber', 'green', 'teal', 'blue', 'violet', 'rose'],
};

const WIDTHS = {
  pen: { fine: 2, medium: 3.5, broad: 7 },
  highlighter: { fine: 10, medium: 18, broad: 28 },
};

/** What the person holds. The pen and the highlighter each remember their colour and size. */
export const FIRST_PEN = {
  tool: 'pen',
  pen: { color: 'ink', size: 'medium' },
  highlighter: { color: 'amber', size: 'medium' },
};

/** The stroke that a pen or highlighter leaves along these points, to a tenth of a unit. */
export function strokeOf({ tool, ...nibs }, points) {
  const { color, size } = nibs[tool];
  return { tool, color, width: WIDTHS[tool][size], points: points.map((value) => Math.round(value * 10) / 10) };
}

export const pointPairs = ({ points }) =>
  Array.from({ length: Math.floor(points.length / 2) }, (_, index) => [points[index * 2], points[index * 2 + 1]]);
