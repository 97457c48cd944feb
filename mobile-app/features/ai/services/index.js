import pLimit from 'p-limit';

import { hasPerk, premiumSetting } from '../../../services/premium/index.js';
import { readSetting, writeSetting } from '../../../services/settings/index.js';
import { localDay } from '../../../utils/dates/index.js';
import { AppError, stopIfCancelled } from '../../../utils/errors.js';
import { actionsLeft, afterOneAction, aiUseSetting, FREE_ACTIONS_A_DAY } from '../model/index.js';
import { createConversation } from './conversation.js';

// One at a time, so that two taps cannot both take the last free action.
const inTurn = pLimit(1);

/**
 * The only way to the model. `work(conversation)` may send any number of prompts: it counts as
 * one action, and only if it succeeds.
 */
export const runAiAction = ({ vault, aiEngine, clock }, work, controls = {}) =>
  inTurn(async () => {
    if (!(await aiEngine.available())) throw new AppError('ai.unavailable');
    const isCounted = !hasPerk(await readSetting(vault, premiumSetting), 'unlimitedAi');
    const use = await readSetting(vault, aiUseSetting);
    if (isCounted && actionsLeft(use, localDay(clock.now())) === 0) {
      throw new AppError('ai.spent.message', { limit: FREE_ACTIONS_A_DAY });
    }
    const result = await work(createConversation(aiEngine, controls));
    stopIfCancelled(controls.signal);
    if (isCounted) await writeSetting(vault, aiUseSetting, afterOneAction(use, localDay(clock.now())));
    return result;
  });
