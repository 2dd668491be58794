const { appSettings } = require('./scripts/settings.cjs');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // zod uses `export * as`, which the preset leaves alone.
  plugins: ['@babel/plugin-transform-export-namespace-from', ['transform-define', { BUILD_SETTINGS: appSettings() }]],
  env: { test: { plugins: ['./tests/native/dynamic-import.cjs'] } },
};
