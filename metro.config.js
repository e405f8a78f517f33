const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('pmtiles');
// A release inlines the API address, and Metro's cache key ignores environment variables.
if (process.env.NODE_ENV === 'production') config.cacheVersion = process.env.EXPO_PUBLIC_API_URL;

module.exports = config;
