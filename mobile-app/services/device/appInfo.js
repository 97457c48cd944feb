import Constants from 'expo-constants';

/** @typedef {{ version: string }} AppInfo */
export const appInfo = { version: Constants.expoConfig?.version };
