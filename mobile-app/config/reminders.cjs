const { palettes } = require('../constants/theme.js');

module.exports = {
  plugins: [
    // A plugin's changes are made after those of the plugins below it.
    './plugins/withoutPush.cjs',
    ['expo-notifications', { icon: './assets/notificationIcon.png', color: palettes.light.primary }],
    // Android 12's name for USE_EXACT_ALARM, below.
    ['./plugins/withPermissionUntil.cjs', { name: 'android.permission.SCHEDULE_EXACT_ALARM', lastApiLevel: 32 }],
    './plugins/withWidgetColors.cjs',
    '@bacons/apple-targets',
  ],
  // The app leaves the widgets' sealed snapshot in this group's folder, and its key in the group's keychain.
  entitlements: { 'com.apple.security.application-groups': ['group.app.morrowleaf'] },
  // Without this, Android may deliver a reminder up to an hour late. Google Play allows it for calendars.
  androidPermissions: ['android.permission.USE_EXACT_ALARM'],
  // What expo-notifications brings along for push, install tracking and launchers' badges.
  blockedPermissions: [
    'com.google.android.c2dm.permission.RECEIVE',
    'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    'android.permission.READ_APP_BADGE',
    'com.anddoes.launcher.permission.UPDATE_COUNT',
    'com.htc.launcher.permission.READ_SETTINGS',
    'com.htc.launcher.permission.UPDATE_SHORTCUT',
    'com.huawei.android.launcher.permission.CHANGE_BADGE',
    'com.huawei.android.launcher.permission.READ_SETTINGS',
    'com.huawei.android.launcher.permission.WRITE_SETTINGS',
    'com.majeur.launcher.permission.UPDATE_BADGE',
    'com.oppo.launcher.permission.READ_SETTINGS',
    'com.oppo.launcher.permission.WRITE_SETTINGS',
    'com.sec.android.provider.badge.permission.READ',
    'com.sec.android.provider.badge.permission.WRITE',
    'com.sonyericsson.home.permission.BROADCAST_BADGE',
    'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
    'me.everything.badger.permission.BADGE_COUNT_READ',
    'me.everything.badger.permission.BADGE_COUNT_WRITE',
  ],
};
