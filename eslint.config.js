import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import ts from 'typescript-eslint';

/** Forbids `files` to import whatever matches one of the `banned` regular expressions. */
const layer = (files, message, ...banned) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns: banned.map((regex) => ({ regex, message })) }] },
});

const folders = (...names) => `^\\..*/(${names.join('|')})/`;

const appOrder = ['navigation', 'screens', 'hooks', 'contexts', 'services', 'lib'];
// Screens name the routes they open, so the route types are open to every layer.
const appAbove = (name) => `${folders(...appOrder.slice(0, appOrder.indexOf(name)))}(?!routes$)`;
const appMessage = `Imports run one way: ${appOrder.join(' → ')}.`;
const otherFeaturesInsides = '^\\.\\./[^./]+/(.*queries|routes|jobs)$';
const featureMessage = 'A feature uses another only through its service.';

export default ts.config(
  { ignores: ['**/dist', '.cache', 'data', 'app/.expo', 'app/ios', 'app/android', 'test-results'] },
  js.configs.recommended,
  ts.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  {
    files: ['{app,contract,server}/src/**'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['server/src/**'],
    ignores: ['server/src/config.ts'],
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'process', property: 'env', message: 'Only config.ts reads the environment.' },
      ],
    },
  },
  {
    files: ['app/**'],
    plugins: { 'react-hooks': reactHooks },
    languageOptions: { globals: globals.jest },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      // Metro finds assets through require(), and Jest's mock factories cannot use import.
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  layer(['contract/src/**'], 'The contract does no I/O.', '^node:', '^\\.\\./\\.\\./'),
  ...['screens', 'hooks', 'contexts'].map((name) =>
    layer([`app/src/${name}/**`], appMessage, appAbove(name)),
  ),
  layer(['app/src/services/**'], `${appMessage} Services use no React.`, appAbove('services'), '^react$'),
  layer(['app/src/lib/**'], appMessage, appAbove('lib')),
  layer(
    ['app/src/components/**'],
    'Components take props and never fetch.',
    folders('screens', 'hooks', 'contexts'),
    '/lib/http$',
    '^@tanstack/',
  ),
  layer(
    ['server/src/{adapters,db}/**'],
    'Adapters and the database import no feature.',
    folders('features', 'http'),
  ),
  layer(['server/src/features/**'], featureMessage, otherFeaturesInsides),
  layer(
    ['server/src/features/*/{routes,jobs}.ts'],
    `${featureMessage} Routes and jobs reach the database through a service.`,
    otherFeaturesInsides,
    '^\\./.*queries$',
    '^kysely$',
  ),
);
