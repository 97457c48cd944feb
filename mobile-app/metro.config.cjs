const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// A module runs when it is first used, so launch pays only for the first screen.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// What pdf.js loads as it needs it: image decoders, fonts and character maps.
config.resolver.assetExts.push('wasm', 'pfb', 'bcmap');

// Metro's cache serves every checkout on a machine, and a DOM component's holds its absolute path.
config.cacheVersion = __dirname;

module.exports = config;
