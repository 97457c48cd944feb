// Reanimated skips to the end of each of these when the system asks for reduced motion.
export const motion = {
  pressedScale: 0.96,
  pressMs: 100,
  openMs: 250,
  closeMs: 200,
  staggerMs: 60,
  spring: { damping: 15, stiffness: 100, mass: 1 },
};
