const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The QR decoder for browsers, so that it comes from our own server.
config.resolver.assetExts.push('wasm');

module.exports = config;
