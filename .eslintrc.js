const DEVICE_LIBRARIES = [
  '@bam.tech/*',
  '@react-native-async-storage/*',
  '@react-native-clipboard/*',
  '@react-native-community/*',
  '@react-native-documents/*',
  '@react-native-voice/*',
  '@sbaiahmed1/*',
  '@sentry/*',
  'react-native-background-fetch',
  'react-native-fs',
  'react-native-haptic-feedback',
  'react-native-html-to-pdf',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-maps',
  'react-native-share',
  'react-native-sqlite-storage',
];
const DEVELOPMENT_CODE = [
  '**/dev/**',
  '**/test/**',
  'react-dom',
  'react-native-web',
];
const NATIVE_ADAPTERS = [
  ...DEVICE_LIBRARIES,
  '**/services/native',
  '**/services/native/**',
];
const UI_LAYERS = [
  '**/screens/**',
  '**/components',
  '**/components/**',
  '**/hooks/**',
  '**/navigation/**',
];
const DATA_LAYERS = [
  '**/database/**',
  '**/sync/**',
  '**/api/client',
  'react',
  'react-native',
];

function restrictImports(files, patterns) {
  const iconIndex = {
    name: 'lucide-react-native',
    allowTypeImports: true,
    message: 'Import each icon from lucide-react-native/icons/<name>.',
  };
  return {
    files,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { paths: [iconIndex], patterns: [...DEVELOPMENT_CODE, ...patterns] },
      ],
    },
  };
}

const MISSING_IN_HERMES = 'Hermes does not have this built-in.';

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: [
    '/.cache',
    '/server',
    '/src/api/generated',
    '/test-results',
    '/vendor',
  ],
  rules: { 'react-hooks/exhaustive-deps': 'error' },
  overrides: [
    restrictImports(['App.tsx', 'src/**'], NATIVE_ADAPTERS),
    restrictImports(
      ['src/{actions,api,database,session,sync}/**'],
      [...NATIVE_ADAPTERS, ...UI_LAYERS],
    ),
    restrictImports(
      ['src/domain/**'],
      [...NATIVE_ADAPTERS, ...UI_LAYERS, ...DATA_LAYERS, '**/actions/**'],
    ),
    restrictImports(['index.js', 'src/services/native/**'], []),
    {
      files: ['App.tsx', 'src/**'],
      rules: {
        'no-console': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
        'no-restricted-globals': [
          'error',
          ...[
            'structuredClone',
            'TextDecoder',
            'window',
            'document',
            'localStorage',
          ].map(name => ({ name, message: MISSING_IN_HERMES })),
        ],
        'no-restricted-properties': [
          'error',
          ...['toSorted', 'toReversed', 'toSpliced'].map(property => ({
            property,
            message: MISSING_IN_HERMES,
          })),
          { object: 'Object', property: 'groupBy', message: MISSING_IN_HERMES },
          ...[
            'PluralRules',
            'RelativeTimeFormat',
            'ListFormat',
            'Segmenter',
          ].map(property => ({
            object: 'Intl',
            property,
            message: MISSING_IN_HERMES,
          })),
        ],
      },
    },
    {
      files: ['dev/**', 'test/**', '*.js', '*.ts'],
      env: { node: true, browser: true },
      rules: { 'no-alert': 'off', 'no-bitwise': 'off' },
    },
    { files: ['test/**'], env: { jest: true } },
  ],
};
