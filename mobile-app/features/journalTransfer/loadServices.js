/** The zip library is large, and most launches never need it. */
export const loadServices = () => import('./services/index.js');
