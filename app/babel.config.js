const path = require('node:path');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['module-resolver', { alias: { '@': path.join(__dirname, 'src') }, extensions: ['.ts', '.tsx'] }],
    ['transform-inline-environment-variables', { include: ['SOLEBOARD_SERVER_URL', 'SENTRY_DSN'] }],
    // Zod's entry point uses `export * as`.
    '@babel/plugin-transform-export-namespace-from',
  ],
};
