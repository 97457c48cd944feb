// Strokes for the sample photos, on a canvas of 400 by 300.
import { range } from '../../mobile-app/utils/collections.js';

export const WIDTH = 400;
export const HEIGHT = 300;

export function createBrushes(context, random) {
  const between = (lowest, highest) => lowest + random.fraction() * (highest - lowest);

  function graded(gradient, colors) {
    colors.forEach((color, index) => gradient.addColorStop(index / (colors.length - 1), color));
    return gradient;
  }

  function fill(color, trace) {
    context.fillStyle = color;
    context.beginPath();
    trace();
    context.fill();
  }

  const fade = (colors, top, bottom) => graded(context.createLinearGradient(0, top, 0, bottom), colors);
  const box = (color, x, y, width, height, radius = 0) =>
    fill(color, () => context.roundRect(x, y, width, height, radius));
  const oval = (color, x, y, across, down = across, turn = 0) =>
    fill(color, () => context.ellipse(x, y, across, down, turn, 0, 7));
  const shape = (color, points) => fill(color, () => points.forEach((point) => context.lineTo(...point)));

  return {
    between,
    pick: random.pick,
    box,
    oval,
    shape,
    wash: (colors, top = 0, bottom = HEIGHT) => box(fade(colors, top, bottom), 0, top, WIDTH, bottom - top),
    glow: (color, x, y, radius) =>
      oval(
        graded(context.createRadialGradient(x, y, 0, x, y, radius), [color, `${color}44`, `${color}00`]),
        x,
        y,
        radius,
      ),

    /** A line of hills that fades into mist at its foot. */
    ridge(colors, level, roughness) {
      const waves = range(6).map((octave) => ({
        pace: 0.011 * 2.1 ** octave,
        height: roughness / 2.1 ** octave,
        phase: between(0, 7),
      }));
      const heightAt = (x) =>
        waves.reduce((y, { pace, height, phase }) => y + Math.sin(x * pace + phase) * height, level);
      const crest = range(WIDTH / 2 + 1).map((step) => [step * 2, heightAt(step * 2)]);
      shape(fade(colors, level - roughness, level + 70), [...crest, [WIDTH, HEIGHT], [0, HEIGHT]]);
    },

    fir(color, x, foot, height) {
      const side = (way) =>
        range(18).map((step) => [
          x + way * step * height * (step % 2 ? between(0.01, 0.015) : 0.005),
          foot - height + (step * height) / 18,
        ]);
      shape(color, [...side(-1), [x, foot + 2], ...side(1).reverse()]);
    },

    /** Leaves or petals, scattered in an oval. */
    foliage(colors, x, y, across, down, count, size) {
      for (let leaf = 0; leaf < count; leaf += 1) {
        const [angle, reach] = [between(0, 7), Math.sqrt(random.fraction())];
        const length = size * between(0.6, 1.3);
        oval(
          random.pick(colors),
          x + Math.cos(angle) * reach * across,
          y + Math.sin(angle) * reach * down,
          length,
          length * 0.55,
          angle * 3,
        );
      }
    },
  };
}
