const androidMapsKey = process.env.ANDROID_MAPS_KEY;

module.exports = {
  plugins: [
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Morrowleaf adds where you are, and the weather there, to entries and plans.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: androidMapsKey }],
    [
      '@kingstinct/react-native-healthkit',
      {
        NSHealthShareUsageDescription: 'Morrowleaf shows that day’s steps and sleep on your journal entries.',
        NSHealthUpdateUsageDescription: false,
        background: false,
      },
    ],
    'react-native-health-connect',
  ],
  androidPermissions: ['android.permission.health.READ_STEPS', 'android.permission.health.READ_SLEEP'],
  extra: { weatherUrl: process.env.WEATHER_URL, hasAndroidMapsKey: Boolean(androidMapsKey) },
};
