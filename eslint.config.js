const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

module.exports = defineConfig([
  globalIgnores(['server/', '**/dist/', '**/.expo/', 'dev/data/', 'src/types/api.generated.ts']),
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: [
            ['builtin', 'external'],
            ['parent', 'sibling', 'index'],
          ],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['./src', './index.ts'], from: ['./dev', './tests', './e2e'] },
            { target: './src/components', from: ['./src/screens', './src/hooks/queries'] },
            { target: './src/hooks', from: ['./src/screens', './src/components'] },
            {
              target: ['./src/services', './src/utils', './src/constants'],
              from: ['./src/screens', './src/components', './src/hooks'],
            },
            {
              target: ['./src/screens', './src/components'],
              from: './src/services/apiClient.ts',
              message: 'Requests belong in src/hooks/queries.',
            },
          ],
        },
      ],
      'no-restricted-imports': [
        'error',
        { name: '@expo/vector-icons', message: 'The package root bundles every icon font.' },
        { name: '@expo-google-fonts/inter', message: 'The package root bundles every weight.' },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'dev/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      'no-nested-ternary': 'error',
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
