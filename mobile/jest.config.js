const preset = require('jest-expo/jest-preset');

// These ship as ES modules only, so they are compiled like the app's own code.
const ES_MODULES = ['uuid', 'flatbush', 'flatqueue', 'd3-random'];

module.exports = {
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/testing/setup.js'],
  transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${ES_MODULES.join('|')}|`),
  ),
  // Metro takes this package's source. Its compiled copy lacks the worklets that Reanimated needs.
  moduleNameMapper: { '^react-native-draggable-flatlist$': 'react-native-draggable-flatlist/src' },
  testTimeout: 120_000,
};
