import { defineSetting } from '../../../services/settings/index.js';

/** Whether a reminder names what it is about. It is null until the person has been asked, on this phone. */
export const reminderTitlesSetting = defineSetting('reminderTitles', null, { local: true });
