import { useSetting } from '../context/SettingsProvider.jsx';
import { hasPerk, premiumSetting } from '../services/premium/index.js';

/** Whether this person has one of premium's `PERKS`. */
export function usePerk(perk) {
  const [isPremium] = useSetting(premiumSetting);
  return hasPerk(isPremium, perk);
}
