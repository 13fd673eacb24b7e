const { getSentryExpoConfig } = require('@sentry/react-native/metro');

// Tree shaking takes an eighth off a phone's release bundle. Metro cannot cache it, so the web
// build, which `npm start` waits for, turns it off.
process.env.EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH ??= '1';
process.env.EXPO_UNSTABLE_TREE_SHAKING ??= process.env.EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH;

// Crash reports are errors only, so Sentry's session replay stays out of the bundles.
const config = getSentryExpoConfig(__dirname, { includeWebReplay: false });
// The web build ships its QR decoder, which expo-camera would otherwise load from a CDN.
config.resolver.assetExts.push('wasm');

module.exports = config;
