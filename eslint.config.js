import js from '@eslint/js';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const banImports = (regex, message) => ({
  'no-restricted-imports': ['error', { patterns: [{ regex, message }] }],
});

export default [
  { ignores: ['mobile/dist*', 'mobile/public', 'mobile/android', 'mobile/ios', '**/.expo'] },
  js.configs.recommended,
  {
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'prefer-const': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'max-lines': ['error', { max: 350, skipBlankLines: true, skipComments: true }],
    },
  },
  {
    files: ['server/**', 'scripts/**', 'bench/**', 'e2e/**', 'core/**/*.test.js'],
    languageOptions: { globals: globals.nodeBuiltin },
  },
  { files: ['e2e/**', 'bench/app.js'], languageOptions: { globals: globals.browser } },
  {
    files: ['core/**'],
    ignores: ['core/**/*.test.js', 'core/testing/**'],
    rules: banImports('^(node:|react|expo)|/(server|mobile)/', 'core/ holds pure rules only.'),
  },
  { files: ['server/**'], rules: banImports('/mobile/', 'The server shares only core/.') },
  {
    files: ['mobile/**/*.{js,jsx}'],
    plugins: { react, 'react-hooks': reactHooks },
    languageOptions: {
      parserOptions: { ecmaFeatures: { jsx: true } },
      globals: { ...globals['shared-node-browser'], process: 'readonly', require: 'readonly' },
    },
    settings: { react: { version: '19' } },
    rules: {
      ...react.configs.recommended.rules,
      ...react.configs['jsx-runtime'].rules,
      'react/prop-types': 'off',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      ...banImports('/server/', 'The app shares only core/.'),
    },
  },
  { files: ['mobile/**/*.web.{js,jsx}'], languageOptions: { globals: globals.browser } },
  {
    files: ['mobile/*.config.js', 'mobile/plugins/**'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['mobile/**/*.test.{js,jsx}', 'mobile/testing/**'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
];
