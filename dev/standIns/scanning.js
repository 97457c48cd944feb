import { chooseFiles } from './browserFiles.js';
import { createKnob } from './knob.js';

export const scanner = {
  scan: ({ maxPages }) => chooseFiles({ types: ['image/*'], multiple: maxPages > 1 }),
};

const untilChanged = (knob) =>
  new Promise((resolve) => {
    const stop = knob.subscribe(() => resolve(stop()));
  });

export const textRecognition = {
  /** "working", "held" (calls wait until it changes) or "failing". */
  health: createKnob('working', 'textRecognition'),

  async recognise({ blob }, { layout = 'rows' } = {}) {
    while (textRecognition.health.get() === 'held') await untilChanged(textRecognition.health);
    if (textRecognition.health.get() === 'failing') throw new Error('Text recognition failed');
    const { recognise } = await import('./tesseract.js');
    return recognise(blob, layout);
  },
};
