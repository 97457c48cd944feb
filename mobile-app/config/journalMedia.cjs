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
    // A recording goes on behind the lock screen. Playback stops there, since the app is locked too.
    ['expo-audio', { microphonePermission, enableBackgroundRecording: true, enableBackgroundPlayback: false }],
  ],
};
