const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

/** From the top down. A layer imports only from itself and the layers below it. */
const LAYERS = [
  ['navigation'],
  ['components', 'hooks'],
  ['services', 'stores'],
  ['database', 'platform', 'locales', 'theme'],
  ['domain'],
];

function restrictImports(files, forbiddenDirectories) {
  const patterns = [
    { regex: '(^|/)dev/|^@test/', message: 'Production code must not import dev or test code.' },
    ...forbiddenDirectories.map((directory) => ({
      regex: `^(@/|(\\.\\./)+)${directory}(/|$)`,
      message: `This layer must not import from ${directory}.`,
    })),
  ];
  return {
    files,
    ignores: ['**/*.test.*'],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = defineConfig([
  globalIgnores([
    'server',
    'ios',
    'android',
    '**/dist',
    '**/.expo',
    'src/services/api/schema.d.ts',
  ]),
  expoConfig,
  {
    // TypeScript checks imports; these rules would parse every dependency to do it again.
    rules: {
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...typescriptEslint.configs.strict.at(-1).rules,
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-invalid-void-type': 'off',
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['{src,dev,scripts}/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['src/theme/**', '**/*.test.*'],
    rules: {
      'no-console': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Colors belong in src/theme.',
        },
      ],
    },
  },
  restrictImports(['index.tsx', 'src/*'], []),
  LAYERS.map((directories, index) =>
    restrictImports(
      directories.map((directory) => `src/${directory}/**/*.{ts,tsx}`),
      LAYERS.slice(0, index).flat(),
    ),
  ),
]);
