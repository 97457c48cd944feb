export * from './days.js';
export * from './localTime.js';
export * from './schemas.js';
export * from './wallClock.js';
export * from './zonedClock.js';
