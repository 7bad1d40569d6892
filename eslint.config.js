const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const TOOLING_DIRECTORIES = ['dev', 'test', 'e2e'];

/** From the top down. A directory may import only from the layers below its own. */
const LAYERS = [['app'], ['components'], ['hooks'], ['redux'], ['db', 'axios', 'services'], ['domain', 'catalog']];

function restrictImports(directories) {
  const regex = `^(@|\\.\\.(/\\.\\.)*)/(${directories.join('|')})(/|$)`;
  return { 'no-restricted-imports': ['error', { patterns: [{ regex }] }] };
}

module.exports = defineConfig([
  globalIgnores(['server', 'dist', 'android', 'ios', '.cache', '**/.expo', 'assets/generated', 'dev/public']),
  expoConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['test/**', 'e2e/**'],
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  { ignores: ['scripts/**', 'e2e/**'], rules: { 'no-console': 'error' } },
  { ignores: TOOLING_DIRECTORIES.map((directory) => `${directory}/**`), rules: restrictImports(TOOLING_DIRECTORIES) },
  ...LAYERS.map((directories, index) => ({
    files: directories.map((directory) => `${directory}/**`),
    rules: restrictImports([...TOOLING_DIRECTORIES, ...LAYERS.slice(0, index).flat()]),
  })),
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  prettierConfig,
]);
