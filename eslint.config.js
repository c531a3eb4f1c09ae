import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const SHIPS_TO_PHONES = ['apps/mobile/{src,specs}/**', 'apps/mobile/index.js', 'packages/*/src/**'];
const NOT_ON_HERMES = 'Hermes, the phone’s engine, lacks this.';

const ban = (regex, message) => ({ regex, message });
const tooling = ban('^(\\.\\./)+(dev|test|bench)(/|$)', 'Source never imports tooling.');
const anyApp = ban('^@warmread/(mobile|server)|(^|/)apps/', 'Packages never import an app.');
const otherApp = name =>
  ban(`^@warmread/${name}|^(\\.\\./)+(apps/)?${name}/`, 'The two apps never import each other.');
const packageFiles = ban(
  '(^|/)packages/|^(\\.\\./)+(chat|contracts|design)/src',
  'Import a package by its name.'
);
const nodeModules = ban('^node:', 'This code runs on phones.');
const react = ban('^react(-native)?($|[/-])', 'This code is plain TypeScript.');
const siblings = names => ban(`^@warmread/(${names})`, 'Packages import only the contracts.');

/** Imports point one way: tooling → apps → packages → contracts. */
const importsOf = (files, ...patterns) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns: [tooling, packageFiles, ...patterns] }] },
});

export default defineConfig(
  globalIgnores(['**/dist/', '**/build/', '**/.cache/', 'apps/mobile/{android,ios}/']),
  js.configs.recommended,
  tseslint.configs.recommendedTypeChecked,
  {
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/test/**', '**/*.{js,cjs,mjs}', '*.config.ts'],
    extends: [tseslint.configs.disableTypeChecked],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'off' },
  },
  {
    files: ['apps/mobile/*.js', 'apps/mobile/test/**', '**/*.cjs'],
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['apps/mobile/src/**', 'packages/design/src/**', 'dev/**/*.tsx'],
    extends: [reactHooks.configs.flat.recommended],
  },
  importsOf(
    ['apps/mobile/{src,specs}/**', 'apps/mobile/index.js'],
    otherApp('server'),
    nodeModules
  ),
  importsOf(['apps/server/src/**'], otherApp('mobile'), react),
  importsOf(['packages/chat/src/**'], anyApp, siblings('design'), nodeModules, react),
  importsOf(['packages/design/src/**'], anyApp, siblings('chat'), nodeModules),
  importsOf(['packages/contracts/src/**'], anyApp, siblings('chat|design'), nodeModules, react),
  {
    files: SHIPS_TO_PHONES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'An entry point hands services in; no switch picks them.' },
        ...['TextDecoder', 'crypto', 'structuredClone', 'Buffer', 'window', 'document'].map(
          name => ({ name, message: NOT_ON_HERMES })
        ),
      ],
      'no-restricted-properties': [
        'error',
        ...['Segmenter', 'PluralRules', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames'].map(
          property => ({ object: 'Intl', property, message: NOT_ON_HERMES })
        ),
        { object: 'Uint8Array', property: 'fromBase64', message: NOT_ON_HERMES },
        { property: 'toSorted', message: NOT_ON_HERMES },
        { property: 'formatRange', message: NOT_ON_HERMES },
        ...['timeout', 'any'].map(property => ({
          object: 'AbortSignal',
          property,
          message: 'React Native lacks this.',
        })),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[regex.flags=/v/]', message: NOT_ON_HERMES },
      ],
    },
  }
);
