const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The QR decoder for browsers, so that it comes from our own server.
config.resolver.assetExts.push('wasm');
// A module runs when it is first used, so the start does not pay for screens that are yet to open.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
