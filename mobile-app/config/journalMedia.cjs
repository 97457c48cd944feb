const microphonePermission = 'Morrowleaf uses the microphone to record voice memos for your journal.';

module.exports = {
  plugins: [
    [
      'expo-image-picker',
      {
        cameraPermission: 'Morrowleaf uses the camera for journal photos, receipts and scans.',
        photosPermission: 'Morrowleaf sees only the photos that you pick.',
        microphonePermission,
      },
    ],
    // On Android 8 and 9, the image picker will not open the camera without this.
    ['./plugins/withPermissionUntil.cjs', { name: 'android.permission.WRITE_EXTERNAL_STORAGE', lastApiLevel: 28 }],
    // A recording goes on behind the lock screen. Playback stops there, since the app is locked too.
    ['expo-audio', { microphonePermission, enableBackgroundRecording: true, enableBackgroundPlayback: false }],
  ],
};
