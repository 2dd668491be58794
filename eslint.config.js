import js from '@eslint/js';
import stylistic from '@stylistic/eslint-plugin';
import { defineConfig, globalIgnores } from 'eslint/config';
import imports from 'eslint-plugin-import';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import importSort from 'eslint-plugin-simple-import-sort';
import globals from 'globals';

const TESTS = ['**/*.test.{js,jsx}'];

const walls = {
  tooling: { regex: '(^#|/)(dev|tests|bench)/', message: 'Nothing that ships imports tooling.' },
  native: { regex: '(^#src|\\.)/(browser|native)/', message: 'Only an entry imports the adapters. Use the services.' },
  firebase: { regex: '^@?firebase', message: 'Reach Firebase through services.backend.' },
  lodash: { regex: '^lodash$', message: 'Import one function, as in lodash/pick.js: Metro keeps all it is given.' },
  storage: { regex: '(^#src|\\.)/(storage|sync|firebase)/', message: 'Screens go through the store.' },
  dictionary: { regex: '/dictionary/', message: 'The drug dictionary loads on first use. Use useDictionary().' },
  impure: {
    regex: '^(#|node:|react|@react|@?firebase)|/(src|functions|admin)/',
    message: 'domain/ is pure and imports nothing else of ours.',
  },
};

const forbid = (files, ...patterns) => ({
  files,
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns: [walls.tooling, walls.lodash, ...patterns] }] },
});

const PHONE_ENGINE = ['storage', 'sync', 'store', 'session', 'firebase'];
const SERVER_ENGINE = ['records', 'push'];
const DOMAIN_ENGINE = ['records', 'versions', 'calendar', 'typing'];

const under = (folder, names) => names.map((name) => `${folder}/${name}`);

// An allow-list, so that a new feature's folder is closed to the engine from the day that it is made.
const engineWall = (target, from, allowed) => ({
  target,
  from,
  except: allowed,
  message: 'The engine imports no feature. Use an entity row, src/features.js or functions/src/server-rules.js.',
});

// These go by the file that an import leads to, however its path is written.
const zones = [
  engineWall(under('src', PHONE_ENGINE), 'src', [...PHONE_ENGINE, 'errors/coded-error.js', 'errors/deadline.js']),
  engineWall(under('functions/src', SERVER_ENGINE), 'functions/src', [
    ...SERVER_ENGINE,
    'after-work.js',
    'callable.js',
    'log-failure.js',
    'server-rules.js',
  ]),
  engineWall(
    [...under('src', PHONE_ENGINE), ...under('functions/src', SERVER_ENGINE), ...under('domain', DOMAIN_ENGINE)],
    'domain',
    DOMAIN_ENGINE,
  ),
  { target: ['admin', 'functions'], from: 'src', message: 'What is shared with the app goes in domain/ or locales/.' },
  { target: 'src', from: ['admin', 'functions'], message: 'What is shared with the server goes in domain/.' },
  { target: 'src/components', from: 'src/app', message: 'A component imports no screen.' },
];

const forbidSyntax = (files, selector, message) => ({
  files,
  ignores: TESTS,
  rules: { 'no-restricted-syntax': ['error', { selector, message }] },
});

const HOOK_NAME = '/^use[A-Z]/';
// Styles from makeStyles are hooks too, and components may share those.
const EXPORTED_HOOK = [
  `ExportNamedDeclaration > FunctionDeclaration[id.name=${HOOK_NAME}]`,
  `ExportNamedDeclaration > * > VariableDeclarator[id.name=${HOOK_NAME}][init.callee.name!='makeStyles']`,
  `ExportSpecifier[exported.name=${HOOK_NAME}]`,
].join();

export default defineConfig([
  globalIgnores(['.cache/', 'android/', 'dist/', 'functions/lib/', 'ios/', 'vendor/']),
  js.configs.recommended,
  {
    files: ['**/*.{js,jsx,cjs}'],
    languageOptions: { ecmaVersion: 'latest', parserOptions: { ecmaFeatures: { jsx: true } } },
    plugins: { '@stylistic': stylistic, import: imports, react, 'react-hooks': reactHooks, sort: importSort },
    settings: {
      'import/extensions': ['.js', '.jsx'],
      'import/ignore': ['node_modules'],
      'import/resolver': `${import.meta.dirname}/scripts/import-resolver.cjs`,
      react: { version: 'detect' },
    },
    rules: {
      '@stylistic/padding-line-between-statements': [
        'error',
        { blankLine: 'always', prev: ['const', 'let', 'block-like'], next: '*' },
        { blankLine: 'any', prev: ['const', 'let'], next: ['const', 'let'] },
      ],
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'import/named': 'error',
      'import/no-duplicates': 'error',
      'import/no-unresolved': ['error', { ignore: ['^[^.#]'] }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react/jsx-key': 'error',
      'react/jsx-no-leaked-render': 'error',
      'react/jsx-no-undef': 'error',
      'react/jsx-sort-props': ['error', { callbacksLast: true, reservedFirst: true, shorthandFirst: true }],
      'react/jsx-uses-vars': 'error',
      'sort/exports': 'error',
      'sort/imports': ['error', { groups: [['^\\u0000'], ['^node:', '^@?\\w'], ['^#'], ['^\\.']] }],
    },
  },
  {
    // The app gets no browser or Node globals, so that one Hermes lacks is caught here.
    files: ['{admin,bench,dev,functions,scripts,tests}/**', '*.config.{js,cjs}', ...TESTS],
    languageOptions: { globals: globals.node },
  },
  { files: ['{bench,desk,dev,tests}/**', 'src/browser/**'], languageOptions: { globals: globals.browser } },
  { files: ['src/native/*.test.{js,jsx}'], languageOptions: { globals: globals.jest } },
  { files: ['{domain,functions,src}/**'], rules: { 'no-console': 'error' } },
  forbid(['index.js', '{admin,desk,functions}/**', 'src/{browser,firebase,native}/**']),
  forbid(['src/!(browser|firebase|native)/**', 'src/*'], walls.native, walls.firebase, walls.dictionary),
  forbid(['src/{app,components,navigation}/**'], walls.native, walls.firebase, walls.storage, walls.dictionary),
  forbid(['domain/**'], walls.impure, walls.dictionary),
  {
    files: ['{admin,domain,functions,src}/**/*.{js,jsx}'],
    // The registry is where the subjects' rows enter the engine.
    ignores: [...TESTS, 'domain/records/registry.js'],
    rules: { 'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones }] },
  },
  forbidSyntax(['src/components/**/*.js'], 'Program', "Only components go here. Move this to its feature's folder."),
  forbidSyntax(['src/components/**/*.jsx'], EXPORTED_HOOK, "Move a shared hook to its feature's folder."),
]);
