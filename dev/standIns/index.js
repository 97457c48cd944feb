// The device services that the browser hands to createApp. These run there just as on a phone.
export { cipher } from '../../mobile-app/services/device/cipher.js';
export { clock } from '../../mobile-app/services/device/clock.js';
export { excursions } from '../../mobile-app/services/device/excursions.js';
export { preferences } from '../../mobile-app/services/device/preferences.js';

// These stand in for what only a phone has.
export * from './aiEngine.js';
export * from './audio.js';
export * from './bankNotifications.js';
export * from './files.js';
export * from './images.js';
export * from './locale.js';
export * from './notifications.js';
export * from './scanning.js';
export * from './sensors.js';
export * from './storage.js';
export * from './sync.js';
export * from './system.js';
export * from './trust.js';
export * from './widgets.js';
