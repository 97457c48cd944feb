import { useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { motion } from '../../../constants/motion.js';
import { useDevice } from '../../../hooks/index.js';
import { pause } from '../../../utils/pause.js';

/** `[isDone, toggle]` for a task's checkbox, which answers at once and rests a moment before its row goes. */
export function useTick(task, toggleDone) {
  const { haptics } = useDevice();
  const isStill = useReducedMotion();
  // Rows are recycled, so this remembers which version of which task was ticked.
  const [ticked, setTicked] = useState(null);
  const version = `${task.key}/${task.editId}`;
  const isPending = ticked === version;

  async function toggle() {
    if (isPending) return;
    setTicked(version);
    if (!task.done) haptics.success();
    // The write waits for the frame that shows the tick.
    await new Promise((resolve) => requestAnimationFrame(resolve));
    await pause(isStill ? 0 : motion.openMs);
    if (!(await toggleDone(task)).ok) setTicked(null);
  }

  return [task.done !== isPending, toggle];
}
