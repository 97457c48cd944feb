// Nitro is here only for HealthKit, so Android need not compile it.
export const dependencies = { 'react-native-nitro-modules': { platforms: { android: null } } };
