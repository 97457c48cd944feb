import manifest from '../../mobile-app/package.json';
import { createKnob } from './knob.js';

export const appInfo = { version: manifest.version };

export const ads = { cardFor: () => null };

const privacy = createKnob(false);
export const screenPrivacy = { ...privacy, set: async (isOn) => privacy.set(isOn) };

export const authenticator = {
  hasPasscode: createKnob(true, 'hasPasscode'),
  /** The question on show, `{ reason, answer }`, which the workbench draws as a phone would. */
  prompt: createKnob(null),
  async ask(reason) {
    if (!authenticator.hasPasscode.get()) return 'unprotected';
    const outcome = await new Promise((answer) => authenticator.prompt.set({ reason, answer }));
    authenticator.prompt.set(null);
    return outcome;
  },
};

const purchase = createKnob('none', 'purchase');
const nextAnswer = createKnob('owned');
const status = async () => (nextAnswer.get() === 'offline' ? 'offline' : purchase.get());

export const billing = {
  purchase,
  nextAnswer,
  status,
  restore: status,
  subscribe: purchase.subscribe,
  grant: () => purchase.set('owned'),
  price: async () => (nextAnswer.get() === 'offline' ? null : '$19.99'),
  async purchasePremium() {
    if (['owned', 'pending'].includes(nextAnswer.get())) purchase.set(nextAnswer.get());
    return nextAnswer.get();
  },
};
