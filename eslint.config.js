const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const { readdirSync } = require('node:fs');
const { join } = require('node:path');

const tests = ['**/*.test.*', '**/testing/**'];
const above = (...folders) => ({
  group: folders.map((folder) => `@/${folder}/*`),
  message: 'Imports run one way: app, components, stores, lib.',
});
const platform = {
  group: [
    'react',
    'react-*',
    '@react-*',
    'expo',
    'expo-*',
    '@expo*',
    'zustand',
    '@/lib/device/*',
    '**/device/*',
  ],
  message: 'This folder is pure: pass the device in.',
};
const MOVES_A_SCREEN = {
  selector: ':matches(Identifier, JSXIdentifier)[name=/^(dangerouslySingular|getId)$/]',
  message: 'This moves a screen within the stack, and iOS then freezes the one that it passed.',
};
const oneTrade = {
  regex: '^@/lib/calculators/(?!(catalogue|describe)$)',
  message: "A project knows no one trade: ask the calculator's definition.",
};
const forbid = (files, patterns, ignores = []) => ({
  files,
  ignores: [...tests, ...ignores],
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

/** Each folder may import only those before it, so that no cycle can pass through it. A group counts as one folder. */
const inOrder = (root, folders) =>
  folders.slice(0, -1).map((folder, at) => ({
    target: [folder].flat().map((name) => `./${root}/${name}`),
    from: folders
      .slice(at + 1)
      .flat()
      .map((name) => `./${root}/${name}`),
    message: 'That could make a cycle between folders. Their order is in eslint.config.js.',
  }));
const LIB = [
  'measure',
  'storage',
  'billing',
  'drawing',
  'forms',
  'outline',
  'calculation',
  'room',
  'records',
  'account',
  ['calculators', 'migrations', 'projects'],
  'report',
  'sync',
  'device',
];
const SHARED_COMPONENTS = ['ui', 'keypad', 'drawing', 'form', 'outline'];
const FEATURES = readdirSync(join(__dirname, 'components')).filter(
  (name) => !SHARED_COMPONENTS.includes(name),
);

module.exports = defineConfig([
  { ignores: ['dist/', 'dist-phones/', '.expo/', 'test-results/', 'ios/', 'android/'] },
  expo,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      // A schema and the type that it yields share a name; tsc catches real clashes.
      '@typescript-eslint/no-redeclare': 'off',
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // tsc checks these, and much faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['lib/**', 'components/**'],
    ignores: tests,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [...inOrder('lib', LIB), ...inOrder('components', [...SHARED_COMPONENTS, FEATURES])] },
      ],
    },
  },
  { files: ['*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  forbid(['components/**'], [above('app')]),
  forbid(['stores/**'], [above('app', 'components')]),
  forbid(['lib/device/**'], [above('app', 'components', 'stores')]),
  forbid(['lib/**'], [above('app', 'components', 'stores'), platform], ['lib/device/**']),
  forbid(['lib/projects/**'], [above('app', 'components', 'stores'), platform, oneTrade]),
  forbid(['lib/records/**'], [above('app', 'components', 'stores', 'lib/projects'), platform]),
  forbid(['lib/room/**'], [above('app', 'components', 'stores', 'lib/calculators'), platform]),
  forbid(['server/**', 'contract/**'], [{ group: ['@/*'], message: 'The server shares only contract/.' }]),
  { files: ['stores/**'], rules: { 'no-restricted-syntax': ['error', MOVES_A_SCREEN] } },
  {
    files: ['app/**', 'components/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        MOVES_A_SCREEN,
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Take colours from constants/tokens.',
        },
      ],
    },
  },
]);
