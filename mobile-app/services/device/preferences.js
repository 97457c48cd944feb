import AsyncStorage from '@react-native-async-storage/async-storage';

const STORAGE_KEY = 'preferences';

/**
 * The few settings that are needed before the vault opens. They are not encrypted.
 * @typedef {{ load: () => Promise<object>, save: (all: object) => Promise }} Preferences
 */
export const preferences = {
  load: async () => JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? '{}'),
  save: (all) => AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(all)),
};
