const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const jestPlugin = require('eslint-plugin-jest');
const typescriptEslint = require('typescript-eslint');

// Each layer may import itself and the layers after it.
const LAYERS = ['shell', 'navigation', 'screens', 'features', 'hooks', 'store', 'services', 'lib'];
const PRESENTATION_DIRECTORIES = ['ui', 'theme', 'i18n'];
// Route parameter types are the one upward import: screens and features navigate by them.
const ROUTE_TYPES = 'navigation/routeParams.ts';
const LOCALE_DIRECTORY = 'i18n/locales';

function listLayersFrom(layer) {
  return LAYERS.slice(LAYERS.indexOf(layer));
}

function createImportZone(target, allowedSourcePaths) {
  return {
    target,
    from: './src',
    except: allowedSourcePaths.map((sourcePath) => `./${sourcePath}`),
    message: `${target} may import only these paths of src/: ${allowedSourcePaths.join(', ')}.`,
  };
}

const importZones = [
  ...['navigation', 'screens', 'features', 'hooks'].map((layer) =>
    createImportZone(`./src/${layer}`, [
      ...listLayersFrom(layer),
      ...PRESENTATION_DIRECTORIES,
      ROUTE_TYPES,
    ]),
  ),
  ...['store', 'services', 'lib'].map((layer) =>
    createImportZone(`./src/${layer}`, [...listLayersFrom(layer), LOCALE_DIRECTORY]),
  ),
  createImportZone('./src/ui', PRESENTATION_DIRECTORIES),
  createImportZone('./src/theme', ['theme', 'lib']),
  createImportZone('./src/i18n', ['i18n', 'lib']),
  createImportZone('./functions', ['lib', LOCALE_DIRECTORY]),
  { target: './src', from: './functions' },
  {
    target: ['./src', './functions', './index.ts', './App.tsx', './app.config.ts'],
    from: ['./dev', './bench', './__tests__'],
    message: 'Production code must not import dev/, bench/ or __tests__/.',
  },
];

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '.dev-data/', 'android/', 'ios/']),
  expoConfig,
  {
    rules: {
      curly: ['error', 'multi-line'],
      'import/no-restricted-paths': ['error', { zones: importZones }],
      // TypeScript performs these checks; the rules parse every dependency and triple the run time.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['__tests__/**'],
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(json|png)$'] }],
      // An adapter over a synchronous API is async so that a throw becomes a rejection.
      '@typescript-eslint/require-await': 'off',
    },
  },
  {
    files: ['src/lib/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(react$|react-native$|@react-|expo|@expo/|firebase|zustand)',
              message: 'src/lib must not depend on React, Expo or Firebase.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/**/*.tsx', 'App.tsx'],
    rules: {
      'react/jsx-no-literals': ['error', { noStrings: true, ignoreProps: true }],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'JSXAttribute[name.name=/^(title|subtitle|label|message|hint|placeholder|aria-label|accessibilityLabel|accessibilityHint)$/] > Literal',
          message: 'User-visible text must come from a translation key.',
        },
      ],
    },
  },
  {
    files: ['__tests__/**'],
    extends: [jestPlugin.configs['flat/recommended']],
    rules: {
      'jest/expect-expect': ['error', { assertFunctionNames: ['expect*', 'assert*', 'fc.assert'] }],
    },
  },
]);
