const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

module.exports = {
  ...getDefaultConfig(__dirname),
  watchFolders: ['src', 'assets', 'node_modules'].map((name) => path.join(__dirname, '..', name)),
};
