const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// expo-sqlite loads its WebAssembly build as an asset in the browser.
config.resolver.assetExts.push('wasm');

module.exports = config;
