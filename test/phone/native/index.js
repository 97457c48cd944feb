// Stands in for the Swift and Kotlin beneath the libraries, whose own JavaScript then runs as on a
// phone. Import it first. jest-expo supplies the modules that are not named here.
import 'react-native-gesture-handler/jestSetup.js';

import { NativeModules, Platform } from 'react-native';

import '../appStates.js';
import { ExpoCrypto, ExpoCryptoAES } from './aes.js';
import { ExpoSQLite } from './sqlite.js';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 600 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 600 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));
// As Metro does. The CommonJS build's worklets capture the whole of React Native.
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/src'));
jest.mock('@expo/dom-webview', () => jest.requireActual('./webView.jsx').expos);
jest.mock('@react-native-ai/apple', () => ({
  AppleFoundationModels: { isAvailable: () => true, generateText: async () => [{ text: 'A calm day.' }] },
}));
// No bundler is running.
jest.mock('expo/devtools', () => ({ getDevToolsPluginClientAsync: async () => ({ addMessageListener() {} }) }));
jest.mock('react-native/Libraries/Core/Devtools/getDevServer', () => ({
  __esModule: true,
  default: () => ({ url: 'http://localhost/' }),
}));

export const secrets = new Map();
export const checkFace = jest.fn(async () => ({ success: true }));
export const scheduledNotifications = new Map();
export const publishToWidgets = jest.fn(async () => {});

const granted = async () => ({ status: 'granted', granted: true, canAskAgain: true });
const done = async () => {};

class AudioRecorder {
  uri = 'file:///recording.aac';
  prepareToRecordAsync = done;
  stop = done;
  record = () => (this.isRecording = true);
  getStatus = () => ({ isRecording: true, durationMillis: 1000 });
  addListener = () => ({ remove() {} });
  release() {}
}

const onAndroid = {
  BankNotifications: {
    hasAccess: async () => true,
    installedApps: async () => [{ id: 'com.example.bank', name: 'Example Bank' }],
    waiting: async () => [],
    watch: done,
    forget: done,
    clear: done,
  },
  WebViewControls: { resetTextZoom: done, showKeyboard: done },
  GeminiNano: { isSupported: async () => true, generate: async () => 'A calm day.' },
  ExpoNotificationChannelManager: { setNotificationChannelAsync: done },
  ExpoNotificationChannelGroupManager: {},
  ExpoTopicSubscriptionModule: {},
};

const modules = {
  ExpoCrypto,
  ExpoCryptoAES,
  ExpoSQLite,
  ExpoSecureStore: {
    getValueWithKeyAsync: async (key) => secrets.get(key) ?? null,
    setValueWithKeyAsync: async (value, key) => void secrets.set(key, value),
    deleteValueWithKeyAsync: async (key) => void secrets.delete(key),
  },
  ExpoAudio: {
    AudioPlayer: class {},
    AudioRecorder,
    getRecordingPermissionsAsync: granted,
    requestRecordingPermissionsAsync: granted,
    requestNotificationPermissionsAsync: granted,
    setAudioModeAsync: done,
    setIsAudioActiveAsync: done,
  },
  ExponentImagePicker: { getCameraPermissionsAsync: granted, requestCameraPermissionsAsync: granted },
  ExpoLocalAuthentication: { authenticateAsync: checkFace },
  ExpoLinking: { getLinkingURL: () => null },
  ExpoLocation: { getForegroundPermissionsAsync: async () => ({ granted: false, canAskAgain: true }) },
  ExpoNetwork: { getNetworkStateAsync: async () => ({ isConnected: true, isInternetReachable: true }) },
  ExpoNotificationPermissionsModule: { getPermissionsAsync: granted },
  ExpoNotificationsEmitter: { getLastNotificationResponse: () => null },
  ExpoNotificationScheduler: {
    getAllScheduledNotificationsAsync: async () => [...scheduledNotifications.values()],
    scheduleNotificationAsync: async (identifier, content, trigger) =>
      void scheduledNotifications.set(identifier, { identifier, content, trigger }),
    cancelScheduledNotificationAsync: async (identifier) => void scheduledNotifications.delete(identifier),
    cancelAllScheduledNotificationsAsync: async () => scheduledNotifications.clear(),
  },
  ExpoNotificationPresenter: { dismissAllNotificationsAsync: done },
  HomeWidgets: { publish: publishToWidgets, clear: done },
  StorePurchase: { price: async () => '$19.99', status: async () => 'owned' },
  ...(Platform.OS === 'android' && onAndroid),
  // jest-expo has these, and our builds do not.
  ExpoAppMetrics: null,
  ExpoGo: null,
  ExpoObserve: null,
  ExpoUpdates: null,
};

const core = jest.requireMock('expo-modules-core');
core.NativeModule.prototype.removeListeners = () => {};
for (const finder of ['requireNativeModule', 'requireOptionalNativeModule']) {
  const findInPreset = core[finder];
  core[finder] = (name) =>
    name in modules ? modules[name] && Object.assign(new core.NativeModule(), modules[name]) : findInPreset(name);
}

Object.assign(NativeModules, {
  // The system's scanner stays open.
  DocumentScanner: { scanDocument: () => new Promise(() => {}) },
  RNCWebViewModule: {},
  RNMapsAirModule: {},
});

// Node has these, and a phone does not.
for (const name of ['crypto', 'MessageChannel']) delete globalThis[name];
for (const name of ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter']) {
  delete Intl[name];
}

// Timers that tidy caches minutes later must not keep Jest waiting.
for (const name of ['setTimeout', 'setInterval']) {
  const startTimer = globalThis[name];
  globalThis[name] = (work, delay, ...rest) => {
    const timer = startTimer(work, delay, ...rest);
    return delay > 1000 ? timer.unref() : timer;
  };
}
