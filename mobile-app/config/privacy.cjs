const FACE_ID = 'Morrowleaf uses Face ID to unlock your plans, journal and notes.';

module.exports = {
  plugins: [
    ['expo-local-authentication', { faceIDPermission: FACE_ID }],
    ['expo-secure-store', { faceIDPermission: FACE_ID, configureAndroidBackup: false }],
    './plugins/withoutDeviceTransfer.cjs',
  ],
  // Expo's template and libraries add these, and the app uses none of them.
  blockedPermissions: [
    'android.permission.SYSTEM_ALERT_WINDOW',
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.READ_MEDIA_IMAGES',
  ],
};
