import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const IMPORT_ZONES = [
  { target: './src/models', from: './src', except: ['./models'], message: 'models/ imports only models/.' },
  { target: './relay', from: './src', except: ['./models'], message: 'The relay imports only models/ from src/.' },
  { target: ['./index.js', './src'], from: './relay', message: 'The app never imports the relay.' },
  { target: ['./index.js', './src', './relay'], from: ['./dev', './test'], message: 'Shipped code imports no fakes.' },
  {
    target: ['App.js', 'components', 'hooks', 'i18n', 'routes', 'screens', 'services', 'theme'].map(
      (name) => `./src/${name}`,
    ),
    from: './src/adapters',
    message: 'Adapters arrive as arguments from an entry point.',
  },
];

export default defineConfig([
  globalIgnores(['build', '**/.expo', 'android', 'ios']),
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-shadow': 'error',
      'prefer-const': 'error',
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      // These rules parse each imported package, and React Native ships Flow source.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['src/models/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(?!\\.|zod$|fastest-levenshtein$)',
              message: 'models/ imports no React, i18n or platform code.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['relay/**', 'scripts/**', 'test/**', 'plugins/**', 'dev/**', '*.cjs', '*.config.js'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['test/{acceptance,adapters,app,i18n,models,services,support,theme}/**'],
    languageOptions: { globals: globals.jest },
  },
]);
