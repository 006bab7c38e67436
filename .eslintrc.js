module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:bobbin/architecture'],
  ignorePatterns: ['build/', 'modules/*/nitrogen/', 'src/api/schema.ts'],
  rules: {
    // Pixel and sample code packs channels into integers.
    'no-bitwise': 'off',
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: ['*.test.ts', '*.test.tsx', '*.spec.ts'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          { allowExpressions: true },
        ],
      },
    },
    {
      files: ['test/**'],
      rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
    },
    { files: ['bench/**', 'scripts/**', 'test/**'], env: { node: true } },
    { files: ['dev/preview/**'], env: { browser: true } },
  ],
};
