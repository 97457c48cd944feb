import { defineSetting } from '../../../services/settings/index.js';

/** Two times. An `end` that is not after `start` is past midnight. */
export const wakingHoursSetting = defineSetting('wakingHours', { start: '07:00', end: '23:00' });

/** "list" or "timeline": whichever was last chosen on this phone. */
export const plannerViewSetting = defineSetting('plannerView', 'list', { local: true });
