import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/__tests__/**', 'test/**'];

const DEV_CODE = {
  regex: '^(\\.\\./)+(dev|test|bench|scripts)/',
  message: 'Shipped code must not import development or test code.',
};
const NODE_MODULES = { regex: '^node:', message: 'Shipped code runs on Hermes, not on Node.' };
const PACKAGE_INTERNALS = {
  regex: '^@pare/[^/]+/|^(\\.\\./)+(packages|apps|(contracts|core|formats|native-media)/src)/',
  message: 'Import a workspace package by its name.',
};
const REACT = { regex: '^@?react', message: 'This package must not depend on React Native.' };
const NATIVE_ONLY = {
  regex:
    '(^|/)services(/|$)|^@pare/native-media|^@notifee/|camera-roll|netinfo|' +
    '^react-native-(compressor|device-info|fs|localize|mmkv|nitro-modules|share)$',
  message: 'Only src/services/ imports native-only libraries, and only index.js imports it.',
};

function forbidPackages(...packageNames) {
  return {
    regex: `^@pare/(${packageNames.join('|')})$`,
    message: 'Imports run one way: screens, stores, core, formats, contracts.',
  };
}

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [DEV_CODE, NODE_MODULES, PACKAGE_INTERNALS, ...patterns] },
      ],
    },
  };
}

export default defineConfig(
  globalIgnores(['.cache', '.sandbox', 'apps/mobile/{ios,android}', 'packages/*/nitrogen']),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, '**/*.config.ts'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'no-restricted-exports': ['error', { restrictDefaultExports: { direct: true } }],
    },
  },
  {
    files: ['**/*.{js,cjs,mjs}'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    files: ['**/*.{js,cjs}', ...TEST_FILES],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: ['apps/mobile/src/**', 'dev/page/**'], ...reactHooks.configs.flat.recommended },

  restrictImports(
    ['packages/{contracts,design-tokens}/**'],
    [{ regex: '^[^.]', message: 'This package imports nothing.' }],
  ),
  restrictImports(['packages/formats/**'], [REACT, forbidPackages('core', 'native-media')]),
  restrictImports(['packages/core/**'], [REACT, forbidPackages('native-media')]),
  restrictImports(['packages/native-media/**'], [forbidPackages('core', 'formats')]),
  restrictImports(['apps/mobile/src/**'], [NATIVE_ONLY, forbidPackages('core', 'formats')]),
  restrictImports(
    ['apps/mobile/src/stores/**'],
    [
      NATIVE_ONLY,
      forbidPackages('formats'),
      { regex: '/(screens|components|navigation)/', message: 'Stores must not import views.' },
    ],
  ),
  restrictImports(['apps/mobile/src/services/**', 'apps/mobile/index.js'], []),
);
