module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // Must run first. dev/stack/reactCompiler.ts applies it to the preview.
    'babel-plugin-react-compiler',
    // zod uses `export * as`, which the preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
  ],
  env: {
    production: {
      plugins: [
        [
          'transform-inline-environment-variables',
          { include: ['CURBNOTE_API_URL', 'CURBNOTE_SENTRY_DSN'] },
        ],
      ],
    },
  },
};
