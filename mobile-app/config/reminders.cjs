const { palettes } = require('../constants/theme.js');

module.exports = {
  plugins: [
    // A plugin's changes are made after those of the plugins below it.
    './plugins/withoutPush.cjs',
    ['expo-notifications', { icon: './assets/notificationIcon.png', color: palettes.light.primary }],
    './plugins/withWidgetColors.cjs',
    '@bacons/apple-targets',
  ],
  // The app leaves the widgets' sealed snapshot in this group's folder, and its key in the group's keychain.
  entitlements: { 'com.apple.security.application-groups': ['group.app.morrowleaf'] },
  // Without these, Android may deliver a reminder up to an hour late. The first is for Android 12,
  // and the second, which stores allow for calendars, for 13 and later.
  androidPermissions: ['android.permission.SCHEDULE_EXACT_ALARM', 'android.permission.USE_EXACT_ALARM'],
};
