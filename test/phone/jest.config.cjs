const path = require('node:path');

const rootDir = path.join(__dirname, '../..');
const babelOptions = {
  configFile: path.join(rootDir, 'app/babel.config.js'),
  // Metro handles `import()` itself; Jest needs it compiled to `require`.
  plugins: ['@babel/plugin-transform-dynamic-import'],
};

module.exports = {
  rootDir,
  roots: ['<rootDir>/test/phone'],
  preset: '@react-native/jest-preset',
  transform: {
    '\\.[jt]sx?$': ['babel-jest', babelOptions],
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [
    'node_modules/(?!(@react-native|react-native|@react-navigation|standard-navigation|@noble|@notifee|lodash-es|uuid))',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/phone/setup.js'],
  globalSetup: '<rootDir>/test/phone/startServer.cjs',
  globalTeardown: '<rootDir>/test/phone/stopServer.cjs',
  testTimeout: 180_000,
  maxWorkers: 1,
};
