const { getDefaultConfig } = require('expo/metro-config');

const phoneConfig = require('../mobile-app/metro.config.cjs');

const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions = phoneConfig.transformer.getTransformOptions;
// Beyond the phone's own: tesseract's language data.
config.resolver.assetExts = [...phoneConfig.resolver.assetExts, 'gz'];

module.exports = config;
