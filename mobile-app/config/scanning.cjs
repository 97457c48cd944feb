module.exports = {
  plugins: [
    // Apple's own Vision, so that iOS carries no Google code.
    ['expo-mlkit-ocr', { iosEngine: 'vision' }],
    // It keeps the camera's reason that the image picker's plugin has set.
    'react-native-document-scanner-plugin',
  ],
};
