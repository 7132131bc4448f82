const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const repositoryRoot = path.resolve(__dirname, '../..');

// Metro resolves only what it watches, so an import from dev/ or test/ fails the build.
module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: ['node_modules', 'packages'].map((name) => path.join(repositoryRoot, name)),
});
