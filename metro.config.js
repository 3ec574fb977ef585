const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const apiUrl = process.env.FIXLANE_API_URL ?? '';
const defaultConfig = getDefaultConfig(__dirname);

function assertReleaseApiUrl() {
  if (!URL.canParse(apiUrl) || !apiUrl.startsWith('https://')) {
    throw new Error(
      `A release bundle needs an https:// address in FIXLANE_API_URL; got "${apiUrl}".`,
    );
  }
}

module.exports = mergeConfig(defaultConfig, {
  // Metro's cache key ignores the environment, and would keep the previous address.
  cacheVersion: `api-url:${apiUrl}`,
  transformer: {
    getTransformOptions(entryFiles, options, getDependencies) {
      if (!options.dev) {
        assertReleaseApiUrl();
      }
      return defaultConfig.transformer.getTransformOptions(
        entryFiles,
        options,
        getDependencies,
      );
    },
  },
});
