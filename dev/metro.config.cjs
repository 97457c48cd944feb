const { getDefaultConfig } = require('expo/metro-config');

const phoneConfig = require('../mobile-app/metro.config.cjs');

const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions = phoneConfig.transformer.getTransformOptions;
// In a browser, SQLite is WebAssembly.
config.resolver.assetExts = [...phoneConfig.resolver.assetExts, 'wasm'];

module.exports = config;
