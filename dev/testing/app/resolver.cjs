const resolveWorklets = require('react-native-worklets/jest/resolver');

/** Loads a package's React Native entry, as Metro does, and not its precompiled one. */
function packageFilter(manifest) {
  const main = manifest['react-native'];
  return typeof main === 'string' ? { ...manifest, main } : manifest;
}

module.exports = (request, options) =>
  resolveWorklets(request, { ...options, packageFilter });
