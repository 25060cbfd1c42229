const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const { configs: typescriptConfigs } = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

/** Directories of src/, outermost first. A layer imports only from the layers after it. */
const LAYERS = [
  ['app'],
  ['components'],
  ['lib/state'],
  ['lib/db', 'lib/services', 'lib/reports'],
  ['lib/domain'],
  ['lib/content'],
];
const PURE_DIRECTORIES = ['lib/domain', 'lib/content'];

const SOURCE_IMPORT_PATTERNS = [
  { regex: '^(@|[./]+)(dev|test)/', message: 'Production code must not import dev/ or test/.' },
  { regex: '^\\.\\./', message: 'Import other directories through the @/ path.' },
  {
    regex: '^(date-fns|lucide-react-native|@expo-google-fonts/[^/]+)$',
    allowTypeImports: true,
    message: 'Import by subpath: the package root adds all of its modules to the bundle.',
  },
];
const PLATFORM_IMPORT_PATTERN = {
  regex: '^(react|expo|@expo|@react|drizzle|zustand|@/lib/theme)',
  message: 'lib/domain and lib/content must not import React, Expo or database code.',
};

/** @param {object[]} patterns */
function restrictImports(patterns) {
  return {
    'no-restricted-imports': ['error', { patterns: [...SOURCE_IMPORT_PATTERNS, ...patterns] }],
  };
}

const layerConfigs = LAYERS.slice(1).flatMap((directories, index) => {
  const outerDirectories = LAYERS.slice(0, index + 1).flat();
  return directories.map((directory) => ({
    files: [`src/${directory}/**`],
    ignores: TEST_FILES,
    rules: restrictImports([
      {
        regex: `^@/(${outerDirectories.join('|')})/`,
        message: `${directory} must not import an outer layer. See docs/architecture.md.`,
      },
      ...(PURE_DIRECTORIES.includes(directory) ? [PLATFORM_IMPORT_PATTERN] : []),
    ]),
  }));
});

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '**/expo-env.d.ts', 'ios', 'android', 'coverage']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      // These rules parse every imported package to find what tsc and Jest already report.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc' },
        },
      ],
    },
    settings: { 'import/internal-regex': '^@(assets|dev|modules|test)?/' },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptConfigs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  {
    files: ['src/**', 'index.tsx'],
    ignores: TEST_FILES,
    rules: {
      ...restrictImports([]),
      'no-restricted-globals': [
        'error',
        {
          checkGlobalObject: true,
          globals: [
            ...['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'].map((name) => ({
              name,
              message: 'The app makes no network request.',
            })),
            { name: '__DEV__', message: 'Pass a stand-in from dev/index.tsx instead.' },
          ],
        },
      ],
      'no-restricted-properties': [
        'error',
        ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter', 'Locale'].map(
          (property) => ({ object: 'Intl', property, message: 'Hermes does not implement it.' }),
        ),
        { property: 'toSorted', message: 'Hermes does not implement it. Use [...array].sort().' },
      ],
    },
  },
  layerConfigs,
  prettierConfig,
]);
