import { defineSetting } from '../../../services/settings/index.js';

/** Null until the first account sets it. */
export const homeCurrencySetting = defineSetting('homeCurrency', null);

export const debtPlanSetting = defineSetting('debtPlan', { strategy: 'avalanche', extraByCurrency: {} });

export const detectionSetting = defineSetting('notifDetectOn', false, { local: true });

/** The apps whose notifications are read, each `{ id, name }`. */
export const sourceAppsSetting = defineSetting('notifSourceApps', [], { local: true });
