import { defineSetting } from '../../../services/settings/index.js';

export const FREE_ACTIONS_A_DAY = 10;

export const aiUseSetting = defineSetting('aiUse', { day: null, count: 0 }, { local: true });

const usedOn = (use, day) => (use.day === day ? use.count : 0);

export const actionsLeft = (use, today) => Math.max(0, FREE_ACTIONS_A_DAY - usedOn(use, today));

export const afterOneAction = (use, today) => ({ day: today, count: usedOn(use, today) + 1 });
