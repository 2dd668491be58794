const preset = require('@react-native/jest-preset');

// Libraries pick their code by platform, so every adapter is tested as each.
const project = (platform) => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { ...preset.haste, defaultPlatform: platform },
  roots: ['<rootDir>/src/native'],
  clearMocks: true,
  transform: { '\\.(jsx|mjs)$': 'babel-jest' },
  transformIgnorePatterns: [
    'node_modules/(?!@?react-native|@?firebase|@react-navigation|@reduxjs|@rneui|@sentry|immer|re2js|react-redux)',
  ],
});

module.exports = { projects: [project('ios'), project('android')], maxWorkers: '100%', testTimeout: 60_000 };
