module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // A relative target keeps absolute paths out of Metro's cache, which checkouts on one machine share.
    ['module-resolver', { cwd: __dirname, alias: { '@': './src' }, extensions: ['.ts', '.tsx'] }],
    ['transform-inline-environment-variables', { include: ['SOLEBOARD_SERVER_URL', 'SENTRY_DSN'] }],
    // Zod's entry point uses `export * as`.
    '@babel/plugin-transform-export-namespace-from',
  ],
};
