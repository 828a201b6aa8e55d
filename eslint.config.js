const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const packageRoots = [
  '@expo/vector-icons',
  '@expo-google-fonts/inter',
  'date-fns',
  'date-fns/locale',
].map(name => ({
  name,
  message: 'Import by path; the package root adds megabytes to the bundle.',
}));

module.exports = defineConfig([
  globalIgnores([
    '**/dist',
    '**/.expo',
    'server',
    'test-results',
    'src/api/schema.d.ts',
  ]),
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        { alphabetize: { order: 'asc', caseInsensitive: true } },
      ],
      'no-nested-ternary': 'error',
      'no-shadow': 'error',
      'prefer-const': 'error',
    },
  },
  {
    files: ['index.js', 'src/**/*.{js,jsx}'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', '__DEV__', 'window', 'document'],
      'no-restricted-imports': [
        'error',
        {
          paths: packageRoots,
          patterns: [
            {
              group: ['**/dev/**'],
              message: 'The dev entry point hands stand-ins in.',
            },
          ],
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: "Literal[value='web'], Property[key.name='web']",
          message: 'Browser behaviour belongs in an adapter under dev/.',
        },
      ],
    },
  },
  {
    files: ['**/*.web.{js,jsx}'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Program', message: 'The bundler must not swap modules.' },
      ],
    },
  },
  {
    files: ['**/*.test.{js,jsx}', 'testkit/**'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  {
    files: ['**/*.config.js', 'e2e/**', 'scripts/**'],
    languageOptions: { globals: globals.node },
  },
]);
