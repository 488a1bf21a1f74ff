const reactNative = require('@react-native/eslint-config/flat');

const TESTS = ['**/*.test.ts', '**/*.test.tsx'];

/** Keeps `files` from importing anything in the named folders, or in dev/. */
function forbidImports(files, folders) {
  const group = ['dev', ...folders].map(folder => `**/${folder}/**`);
  const message = 'Imports run one way: see docs/architecture.md.';
  return {
    files,
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group, message, allowTypeImports: true }] },
      ],
    },
  };
}

// Each layer of the app may import only the layers after it.
const APP_LAYERS = ['navigation', 'screens', 'elements', 'hooks', 'shared'];

function appLayer(folder, layersAbove) {
  const above = APP_LAYERS.slice(0, layersAbove);
  return forbidImports([`src/${folder}/**`], ['server', ...above]);
}

module.exports = [
  { ignores: ['android', 'ios', 'test-results'] },
  ...reactNative,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      '@typescript-eslint/consistent-type-assertions': [
        'error',
        { assertionStyle: 'never' },
      ],
      'no-empty': 'error',
      'no-nested-ternary': 'error',
      'react/react-in-jsx-scope': 'off',
    },
  },

  forbidImports(['index.js', 'src/**'], ['server']),
  appLayer('view/screens', 1),
  appLayer('view/elements', 2),
  appLayer('hooks', 3),
  appLayer('shared', 4),
  appLayer('services', 5),
  forbidImports(
    ['src/design-system/**'],
    [...APP_LAYERS, 'services', 'config'],
  ),
  forbidImports(['contract/**'], ['server', 'src']),
  forbidImports(['server/src/**'], ['src']),

  {
    // Hermes lacks these, though Node, and therefore Jest, has them.
    files: ['src/**', 'contract/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-globals': [
        'error',
        'structuredClone',
        'crypto',
        'Buffer',
        'TextDecoder',
      ],
      'no-restricted-properties': [
        'error',
        { property: 'formatToParts' },
        { property: 'formatRange' },
      ],
      'no-restricted-syntax': [
        'error',
        'MemberExpression[object.name="Intl"][property.name!=/^(NumberFormat|DateTimeFormat|Collator)$/]',
      ],
    },
  },
];
