// An item's checklist is a list of `{ text, done }`. The ticks of a repeat are those of its first occurrence.
import isEqual from 'fast-deep-equal';

import { tidyName } from '../../../utils/names.js';

export const unticked = (steps) => steps.map((step) => ({ ...step, done: false }));

export const tidySteps = (steps) =>
  steps.map((step) => ({ ...step, text: tidyName(step.text) })).filter(({ text }) => text);

export const stepProgress = (steps) => ({ done: steps.filter(({ done }) => done).length, total: steps.length });

/** Typing one past the end adds a step, and each further line of a pasted list becomes another. */
export function withStepText(steps, index, typed) {
  const [text, ...lines] = typed.split(/\r?\n/);
  const added = lines.filter((line) => line.trim()).map((line) => ({ text: line, done: false }));
  return [...steps.slice(0, index), { done: false, ...steps[index], text }, ...added, ...steps.slice(index + 1)];
}

/** New steps for a list that has ticks of its `own`. */
export const keepingTicks = (steps, own) =>
  steps.map((step) => ({ ...step, done: own.some(({ text, done }) => done && text === step.text) }));

/** Whether these changes to an item only tick or untick its steps. */
export const onlyTicks = ({ steps, ...others }, item) =>
  Boolean(steps) && Object.keys(others).length === 0 && isEqual(unticked(steps), unticked(item.steps));

/** All that a person wrote in an item, below its title. */
export const writingOf = ({ notes, steps }) => [notes, ...steps.map(({ text }) => text)].filter(Boolean).join(' · ');
