const { palettes } = require('./constants/theme.js');
const { version } = require('./package.json');

// Each area states the native plugins and permissions that it needs, with its reasons.
const areas = [
  require('./config/journalMedia.cjs'),
  require('./config/privacy.cjs'),
  require('./config/reminders.cjs'),
  require('./config/scanning.cjs'),
  require('./config/sensors.cjs'),
];
const fromAreas = (key) => areas.flatMap((area) => area[key] ?? []);

const APP_ID = 'app.morrowleaf';
const splash = { image: './assets/splash.png', imageWidth: 200 };

module.exports = {
  name: 'Morrowleaf',
  slug: 'morrowleaf',
  scheme: 'morrowleaf',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    appleTeamId: process.env.APPLE_TEAM_ID,
    entitlements: Object.assign({}, ...fromAreas('entitlements')),
  },
  android: {
    package: APP_ID,
    // Google Play takes an upload only if this has grown: 1.2.3 gives 10203.
    versionCode: version.split('.').reduce((code, part) => code * 100 + Number(part), 0),
    // The phone's own backup would hold the vault without the key that opens it.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptiveIcon.png',
      monochromeImage: './assets/adaptiveIcon.png',
      backgroundColor: palettes.light.primary,
    },
    permissions: fromAreas('androidPermissions'),
    blockedPermissions: fromAreas('blockedPermissions'),
  },
  extra: Object.assign({}, ...fromAreas('extra')),
  plugins: [
    [
      'expo-build-properties',
      {
        // The oldest that Health Connect and Gemini Nano's libraries accept.
        android: { minSdkVersion: 26 },
        // Without scenes, an app built with Xcode 27 crashes at launch.
        ios: { enableSceneSupport: true },
      },
    ],
    './plugins/withLeftToRight.cjs',
    [
      'expo-splash-screen',
      {
        ...splash,
        backgroundColor: palettes.light.background,
        dark: { ...splash, backgroundColor: palettes.dark.background },
      },
    ],
    ...fromAreas('plugins'),
  ],
};
