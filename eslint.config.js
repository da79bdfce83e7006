const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

/** Imports run one way: app → components → hooks → services → models ← server. */
const MAY_NOT_IMPORT = {
  app: ['server'],
  components: ['app', 'server'],
  hooks: ['app', 'components', 'server'],
  config: ['app', 'components', 'hooks', 'server'],
  services: ['app', 'components', 'hooks', 'server'],
  server: ['app', 'components', 'hooks', 'services', 'config'],
  models: ['app', 'components', 'hooks', 'services', 'config', 'locales', 'server'],
  constants: ['app', 'components', 'hooks', 'services', 'config', 'locales', 'server', 'models'],
};
const zones = Object.entries(MAY_NOT_IMPORT).map(([target, from]) => ({ target, from }));

const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];
const refuse = (group, message) => ({ 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] });

module.exports = defineConfig([
  globalIgnores(['dist', 'data', '.expo', 'android', 'ios', 'models/generated', 'test-results']),
  expo,
  {
    // The compiler checks these already, and they take most of the linter's time.
    rules: Object.fromEntries(
      [
        'namespace',
        'named',
        'default',
        'export',
        'no-unresolved',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  // Neither the compiler nor a test reads the benchmarks, so nothing else would notice a name that has moved.
  { files: ['bench/**'], rules: { 'import/named': 'error' } },
  { ignores: TESTS, rules: { 'import/no-restricted-paths': ['error', { basePath: __dirname, zones }] } },
  {
    files: ['{models,services,server}/**'],
    ignores: ['services/platform/**', ...TESTS],
    rules: refuse(['react', 'react-native', 'expo-*'], 'This layer also runs in Node. Pass the platform in.'),
  },
  {
    files: ['{app,components,hooks}/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { name: '@expo/vector-icons', message: 'The package root brings 19 fonts. Use Icon from components/ui.' },
        {
          name: 'date-fns',
          allowTypeImports: true,
          message: 'Metro would bundle all of it. Import date-fns/<function>.',
        },
      ],
    },
  },
  // Jest's mock factories must require, and Playwright's fixtures must destructure.
  { files: TESTS, rules: { '@typescript-eslint/no-require-imports': 'off', 'no-empty-pattern': 'off' } },
  { files: ['{services,server}/**', 'e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  {
    files: ['*.config.js', 'scripts/**', 'config/plugins/**'],
    languageOptions: { globals: { __dirname: 'readonly', Buffer: 'readonly' } },
  },
]);
