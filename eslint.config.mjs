import js from '@eslint/js';
import jest from 'eslint-plugin-jest';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const JEST_FILES = ['**/*.test.{ts,tsx}'];

const DEV = { regex: '(^|/)dev/', message: 'Only tests may import dev/, which does not ship.' };
const NATIVE_ADAPTERS = {
  regex: '(^|/)platform/native/',
  message: 'Only entry points import the native adapters. Use the types in platform/types.',
};
const WEB = {
  regex: '^react-(dom|native-web)($|/)',
  message: 'Browser code belongs in dev/preview.',
};
const REACT = {
  regex: '^(react($|[-/])|@react-|nativewind)',
  message: 'This layer runs during a background tap and must not import React or React Native.',
};
const USER_INTERFACE = {
  regex: '^\\..*/(App$|(components|hooks|routes|screens|styles)/)',
  message: 'Imports point one way: screens, store, core, platform types.',
};
const STORE = {
  regex: '^\\..*/(createWallet$|(store|i18n)/)',
  message: USER_INTERFACE.message,
};

const SOURCE_RESTRICTIONS = [DEV, NATIVE_ADAPTERS, WEB];
const STORE_RESTRICTIONS = [...SOURCE_RESTRICTIONS, REACT, USER_INTERFACE];
const CORE_RESTRICTIONS = [...STORE_RESTRICTIONS, STORE];
const INDEPENDENT_CORE_MODULES = ['auth', 'payment', 'sync'];

function restrictImports(files, patterns) {
  return {
    files,
    ignores: JEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

function isolateCoreModule(name) {
  const otherNames = INDEPENDENT_CORE_MODULES.filter((otherName) => otherName !== name);
  const otherModules = {
    regex: `^\\..*/(${otherNames.join('|')})/`,
    message: 'auth, payment and sync do not import each other. Coordinate them in a thunk.',
  };
  return restrictImports([`src/core/${name}/**`], [...CORE_RESTRICTIONS, otherModules]);
}

export default defineConfig(
  globalIgnores(['android', 'ios', 'server', '**/build', 'coverage', 'src/core/api/schema.ts']),
  js.configs.recommended,
  { rules: { eqeqeq: 'error' } },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['**/*.{ts,mts,tsx}'],
    extends: [typescript.configs.recommended],
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['{src,dev}/**/*.{ts,mts,tsx}'],
    ignores: JEST_FILES,
    extends: [typescript.configs.recommendedTypeCheckedOnly, reactHooks.configs.flat.recommended],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      // An async function without await is the plain way to implement an asynchronous interface.
      '@typescript-eslint/require-await': 'off',
    },
  },
  {
    files: [...JEST_FILES, 'jest.setup.js'],
    extends: [jest.configs['flat/recommended']],
    rules: {
      'jest/no-restricted-matchers': [
        'error',
        { toMatchSnapshot: 'Assert behaviour.', toMatchInlineSnapshot: 'Assert behaviour.' },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: JEST_FILES,
    rules: {
      'no-console': 'error',
      // Jest and the preview define these globals; Hermes does not.
      'no-restricted-globals': [
        'error',
        ...['Buffer', 'crypto', 'document', 'localStorage', 'process', 'TextDecoder', 'window'],
      ],
      'no-restricted-properties': [
        'error',
        { object: 'AbortSignal', property: 'timeout' },
        { object: 'Intl', property: 'RelativeTimeFormat' },
        { property: 'formatToParts' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: "Literal[value='web'], Property[key.name='web']",
          message: 'The app does not test for the web platform. Pass an adapter in.',
        },
      ],
      // Metro evaluates default imports eagerly, which would load the screens for a background tap.
      'no-restricted-exports': ['error', { restrictDefaultExports: { direct: true, named: true } }],
    },
  },
  {
    // Codegen's convention for a Turbo Module specification is a default export.
    files: ['src/platform/native/**/Native*.ts'],
    rules: { 'no-restricted-exports': 'off' },
  },
  {
    files: ['src/**/*.web.*'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Program', message: 'The bundler swaps no module. Pass an adapter in.' },
      ],
    },
  },
  restrictImports(['src/**'], SOURCE_RESTRICTIONS),
  restrictImports(['src/store/**'], STORE_RESTRICTIONS),
  restrictImports(['src/core/**'], CORE_RESTRICTIONS),
  restrictImports(['src/platform/**'], [DEV, WEB, USER_INTERFACE, STORE]),
  INDEPENDENT_CORE_MODULES.map(isolateCoreModule),
);
