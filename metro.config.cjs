const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withSentryConfig } = require('@sentry/react-native/metro');

const { appSettings, requireSettings } = require('./scripts/settings.cjs');

const defaults = getDefaultConfig(__dirname);
const settings = appSettings();

const config = mergeConfig(defaults, {
  // Babel writes the settings into the code, so a change to them must not be served from the cache.
  cacheVersion: JSON.stringify(settings),
  transformer: {
    // Without the runtime's version, Babel copies its newer helpers into every module.
    enableBabelRuntime: require('@babel/runtime/package.json').version,
    // Xcode, Gradle and the command line all pass through here before the first file is compiled.
    getTransformOptions(entries, options, ...rest) {
      if (!options.dev) requireSettings(settings);

      return defaults.transformer.getTransformOptions(entries, options, ...rest);
    },
  },
});

// Stamps the bundle and its source map with one id, and leaves out the parts of Sentry that only a browser can use.
module.exports = withSentryConfig(config, { includeWebFeedback: false, includeWebReplay: false });
