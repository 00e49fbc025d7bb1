const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

// Each layer imports only those after it.
const LAYERS = ['navigation', 'screens', 'components', 'features', 'api'];
const SHARED = ['store', 'hooks', 'theme', 'i18n', 'config'];
const APP = ['./index.ts', './App.tsx', './src'];
const inSrc = (folders) => folders.map((folder) => `./src/${folder}`);

const zones = [
  ...LAYERS.slice(0, -1).map((layer, index) => ({
    from: `./src/${layer}`,
    target: inSrc([...LAYERS.slice(index + 1), ...SHARED]),
    except: layer === 'navigation' ? ['./routes.ts'] : [],
  })),
  { target: ['./domain', './functions'], from: './src', message: 'App and server meet only in domain/.' },
  { target: ['./domain', ...APP], from: './functions', message: 'App and server meet only in domain/.' },
  {
    target: ['./domain', './functions', './scripts', ...APP],
    from: ['./dev', './tests', './bench'],
    message: 'The product works with dev/ deleted.',
  },
];

const forbid = (group, message) => ({
  'no-restricted-imports': ['error', { patterns: [{ group, message }] }],
});

module.exports = defineConfig([
  globalIgnores(['**/dist', '.cache', '**/.expo', 'dev/functions/lib', 'android', 'ios']),
  expo,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'with-single-extends' }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['tests/**'],
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['domain/**'],
    rules: forbid(['react*', 'expo*', 'firebase*', 'node:*'], 'domain/ holds pure rules.'),
  },
  {
    files: ['src/**'],
    ignores: ['src/api/**', 'src/config/services.ts'],
    rules: forbid(['firebase/*', '@/api/call'], 'Only src/api/ calls Firebase.'),
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
