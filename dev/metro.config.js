const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders.push(
  ...['assets', 'src', 'test'].map((name) => path.join(__dirname, '..', name)),
);
config.resolver.assetExts.push('wasm');

module.exports = config;
