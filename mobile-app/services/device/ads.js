import { dayNumber } from '../../utils/dates/index.js';

const PERKS_BY_LIST = { planner: 'timeline', journal: 'unlimitedAi', notes: 'history', spending: 'reports' };

/**
 * The card for a list screen. It is told the list's name and the day, and never anyone's content.
 * @typedef {{ cardFor: (list: string, day: string) => { titleKey, messageKey, screen } | null }} Ads
 */
export const ads = {
  cardFor(list, day) {
    const perk = (dayNumber(day) % 3 > 0 && PERKS_BY_LIST[list]) || 'noAds';
    return { titleKey: `premium.perks.${perk}.title`, messageKey: `premium.perks.${perk}.message`, screen: 'Premium' };
  },
};
