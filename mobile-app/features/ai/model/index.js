export { buildPrompt } from './prompt.js';
export { actionsLeft, afterOneAction, aiUseSetting, FREE_ACTIONS_A_DAY } from './quota.js';
export { fitsModel, splitSmaller, splitToFit, splitToRework } from './splitToFit.js';
