const androidMapsKey = process.env.ANDROID_MAPS_KEY;

module.exports = {
  plugins: [
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Morrowleaf adds where you are, and the weather there, to entries and plans.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // The App Store refuses a build without this and the health update line, as the libraries link those APIs.
        motionUsagePermission: 'Morrowleaf does not use your motion data.',
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: androidMapsKey }],
    [
      '@kingstinct/react-native-healthkit',
      {
        NSHealthShareUsageDescription: 'Morrowleaf shows that day’s steps and sleep on your journal entries.',
        NSHealthUpdateUsageDescription: 'Morrowleaf only reads steps and sleep, and never changes your health data.',
        background: false,
      },
    ],
  ],
  // modules/health-policy takes the place of react-native-health-connect's plugin.
  androidPermissions: ['android.permission.health.READ_STEPS', 'android.permission.health.READ_SLEEP'],
  // expo-network needs this only for the phone's IP address.
  blockedPermissions: ['android.permission.ACCESS_WIFI_STATE'],
  extra: { weatherUrl: process.env.WEATHER_URL, hasAndroidMapsKey: Boolean(androidMapsKey) },
};
