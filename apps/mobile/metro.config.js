const { getSentryExpoConfig } = require('@sentry/react-native/metro');

// Crash reports are errors only, so Sentry's session replay stays out of the bundles.
const config = getSentryExpoConfig(__dirname, { includeWebReplay: false });
// The web build ships its QR decoder, which expo-camera would otherwise load from a CDN.
config.resolver.assetExts.push('wasm');

module.exports = config;
