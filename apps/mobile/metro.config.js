const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The web build ships its QR decoder, which expo-camera would otherwise load from a CDN.
config.resolver.assetExts.push('wasm');

module.exports = config;
