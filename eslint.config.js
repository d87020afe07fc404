import js from '@eslint/js';
import importPlugin from 'eslint-plugin-import';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const APP = ['App.js', 'index.js', 'src/**'];
const TESTS = ['**/*.test.js', '**/testing/**'];

export default [
  { ignores: ['dist', '.expo', 'test-results', 'coverage'] },
  js.configs.recommended,
  {
    plugins: { import: importPlugin },
    languageOptions: { parserOptions: { ecmaVersion: 'latest', sourceType: 'module', ecmaFeatures: { jsx: true } } },
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      eqeqeq: ['error', 'smart'],
      'prefer-const': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'import/named': 'error',
      'import/no-duplicates': 'error',
      'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
    },
  },
  { ignores: [...APP, 'rules/**'], languageOptions: { globals: globals.node } },
  { files: ['test/**', 'bench/**'], languageOptions: { globals: globals.browser } },
  {
    files: [...APP, 'test/screens/**'],
    plugins: { react, 'react-hooks': reactHooks },
    languageOptions: { globals: { ...globals.browser, process: 'readonly', require: 'readonly' } },
    settings: { react: { version: 'detect' } },
    rules: {
      ...react.configs.flat.recommended.rules,
      ...react.configs.flat['jsx-runtime'].rules,
      'react/prop-types': 'off',
      'react/no-unescaped-entities': 'off',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  { files: ['src/**/*.test.js', 'test/screens/**'], languageOptions: { globals: globals.jest } },
  {
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: './rules', from: ['./src', './server', './dev', './test'] },
            { target: './src', from: ['./server', './dev', './test'] },
            { target: './server', from: ['./src', './dev', './test'] },
          ],
        },
      ],
    },
  },
];
