export * from './camera.js';
export * from './distance.js';
