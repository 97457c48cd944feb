// Read by @bacons/apple-targets, which adds this folder to the Xcode project as a widget extension.
export { widgetColors as colors } from '../../constants/widgetColors.js';

export const type = 'widget';
export const name = 'MorrowleafWidgets';
export const displayName = 'Morrowleaf';
export const bundleIdentifier = '.widgets';
export const deploymentTarget = '17.0';
export const frameworks = ['CryptoKit'];

// The plugin fills in the app's own group.
export const entitlements = {};
