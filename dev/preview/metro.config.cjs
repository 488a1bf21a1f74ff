const { mergeConfig } = require('@react-native/metro-config');

const BROWSER = {
  preferNativePlatform: false,
  mainFields: ['browser', 'module', 'main'],
  unstable_conditionNames: ['browser'],
};

// The one mapping is the renderer: react-native-web draws what react-native would.
module.exports = mergeConfig(require('../../metro.config'), {
  resolver: {
    platforms: ['web'],
    resolveRequest: (context, name, platform) =>
      context.resolveRequest(
        { ...context, ...BROWSER },
        name === 'react-native' ? 'react-native-web' : name,
        platform,
      ),
  },
  transformer: {
    assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry',
  },
  serializer: {
    getModulesRunBeforeMainModule: () => [],
    getPolyfills: () => [],
  },
});
