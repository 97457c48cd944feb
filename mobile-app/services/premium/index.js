import { defineSetting } from '../settings/index.js';

export const premiumSetting = defineSetting('premium', false, { local: true });

/** Everything that premium unlocks. */
export const PERKS = ['timeline', 'unlimitedAi', 'history', 'reports', 'noAds'];

export function hasPerk(isPremium, perk) {
  if (!PERKS.includes(perk)) throw new Error(`Unknown perk: ${perk}`);
  return isPremium;
}
