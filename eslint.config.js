import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.*', 'test/**'];

/** Absent or incomplete in Hermes and React Native. */
const GLOBALS_MISSING_ON_PHONES = [
  'window',
  'document',
  'location',
  'navigator',
  'localStorage',
  'sessionStorage',
  'indexedDB',
  'BroadcastChannel',
  'Blob',
  'File',
  'ReadableStream',
  'URL',
  'Intl',
  'crypto',
  'structuredClone',
  'WebAssembly',
  'Buffer',
  'process',
];
const PROPERTIES_MISSING_ON_PHONES = [
  { object: 'AbortSignal' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  { property: 'throwIfAborted' },
  { property: 'toSorted' },
];

const importPatterns = {
  documents: '^@soleboard/documents',
  viewer: '^@soleboard/viewer',
  app: '^@/|^@soleboard/app|^(\\.\\./)+app/',
  web: '^@soleboard/web|^(\\.\\./)+web/',
  server: '^@soleboard/server|^(\\.\\./)+server/',
  tooling: '^(\\.\\./)+(dev|test|bench)/',
  runtime: '^node:|^react|^axios',
  screens: '^@/(screens|components|navigation)',
  native: '^(\\.\\./)+native/',
};

/** Each layer may import only the layers above it in docs/architecture.md. */
function forbidImports(files, layerNames) {
  const patterns = layerNames.map((name) => ({
    regex: importPatterns[name],
    message: `This layer may not import "${name}".`,
  }));
  return { files, ignores: TEST_FILES, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

export default defineConfig(
  globalIgnores(['**/dist', '**/generated', 'app/android', 'app/ios', 'test-results', '.data']),
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    languageOptions: { globals: { ...globals.node, ...globals.browser } },
    rules: {
      curly: ['error', 'multi-line'],
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      'max-lines': ['error', { max: 350, skipBlankLines: true }],
    },
  },
  {
    files: ['{app,web}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['app/src/{screens,components,navigation}/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]', message: 'Take colours from the theme.' },
        {
          selector:
            'JSXOpeningElement[name.name=/^(ScrollView|FlatList)$/]:not(:has(JSXAttribute[name.name="keyboardShouldPersistTaps"]))',
          message: 'Set keyboardShouldPersistTaps="handled", or a press on a descendant only dismisses the keyboard.',
        },
      ],
    },
  },
  {
    files: ['{core,documents}/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'NewExpression[callee.name="Date"][arguments.length=0], MemberExpression[object.name="Date"][property.name="now"]',
          message: 'Pass the time in as a parameter.',
        },
      ],
    },
  },
  {
    // pdfmake's type definitions load the DOM's and Node's, so the type-checker does not catch these.
    files: ['app/{src,native}/**/*.{ts,tsx}', '{core,documents}/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', ...GLOBALS_MISSING_ON_PHONES],
      'no-restricted-properties': ['error', ...PROPERTIES_MISSING_ON_PHONES],
    },
  },
  { files: ['**/*.cjs', 'app/*.config.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['test/phone/**/*.{js,jsx,cjs}'],
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  forbidImports(['core/**/*.ts'], ['runtime', 'documents', 'viewer', 'app', 'web', 'server', 'tooling']),
  forbidImports(['documents/**/*.ts'], ['runtime', 'viewer', 'app', 'web', 'server', 'tooling']),
  forbidImports(['viewer/**/*.ts'], ['app', 'web', 'server', 'tooling']),
  forbidImports(['app/native/**/*.{ts,tsx}'], ['web', 'server', 'tooling']),
  forbidImports(['app/src/**/*.{ts,tsx}'], ['native', 'web', 'server', 'tooling']),
  forbidImports(['app/src/{services,stores}/**/*.ts'], ['screens', 'native', 'web', 'server', 'tooling']),
  forbidImports(['web/**/*.{ts,tsx}'], ['server', 'tooling']),
  forbidImports(['server/**/*.{ts,tsx}'], ['app', 'web', 'tooling']),
);
