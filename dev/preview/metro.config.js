const { createMetroConfig } = require('@cairnwell/mobile/createMetroConfig');
const appConfig = require('./app.json');

const config = createMetroConfig(__dirname);
// On web, Babel inlines the app config into expo-constants, so a change must invalidate the cache.
config.cacheVersion = JSON.stringify(appConfig);
// Serves the barcode decoder from the preview's own origin.
config.resolver.assetExts.push('wasm');

module.exports = config;
