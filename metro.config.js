const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);

// The address is inlined at transform time, so a cached module would keep the previous one.
config.cacheVersion = process.env.EXPO_PUBLIC_API_URL ?? '';

module.exports = withNativeWind(config, { input: './global.css', inlineRem: 16 });
