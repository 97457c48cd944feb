import { options } from '../workbench/options.js';
import { createKnob } from './knob.js';

const withCurrent = (knob) => ({ ...knob, current: knob.get });

export const textScale = withCurrent(createKnob(options.fontScale));

export const appState = withCurrent(createKnob('active'));
document.addEventListener('visibilitychange', () => appState.set(document.hidden ? 'background' : 'active'));

const backListeners = new Set();
export const backButton = {
  subscribe(listener) {
    backListeners.add(listener);
    return () => void backListeners.delete(listener);
  },
  leaveApp() {},
  press: () => [...backListeners].reverse().some((listener) => listener()),
};
document.addEventListener('keydown', ({ key }) => key === 'Escape' && backButton.press(), { capture: true });

const feel = (name) => () => void haptics.felt.push(name);
export const haptics = { felt: [], light: feel('light'), tick: feel('tick'), success: feel('success') };

const knobs = Object.fromEntries(
  ['camera', 'microphone', 'location', 'notifications'].map((name) => [name, createKnob('undetermined', name)]),
);

export const permissions = {
  knobs,
  timesSettingsOpened: 0,
  status: async (name) => knobs[name].get(),
  async request(name) {
    if (knobs[name].get() === 'undetermined') knobs[name].set('granted');
    return knobs[name].get();
  },
  async openSettings() {
    permissions.timesSettingsOpened += 1;
  },
};

export const wakeLock = { hold: () => () => {} };
