import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import {defineConfig, globalIgnores} from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const tests = ['**/*.test.{ts,tsx}', '**/*.spec.ts', '**/test/**', 'e2e/**'];
const missingOnHermes = ['toSorted', 'toSpliced', 'toReversed', 'groupBy', 'formatToParts'];

export default defineConfig(
  globalIgnores(['**/dist/', '**/.cache/', '**/.data/', '**/test-results/']),
  js.configs.recommended,
  tseslint.configs.strict,
  {
    languageOptions: {globals: globals.node},
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': ['error', {disallowTypeAnnotations: false}],
      '@typescript-eslint/no-unused-vars': [
        'error',
        {argsIgnorePattern: '^_', ignoreRestSiblings: true},
      ],
      // Features add their tables and routes to shared interfaces by merging declarations.
      '@typescript-eslint/no-empty-object-type': ['error', {allowInterfaces: 'always'}],
    },
  },
  {
    files: ['{core,backend,mobile,bench}/src/**/*.{ts,tsx}'],
    ignores: tests,
    languageOptions: {parserOptions: {projectService: true}},
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', {allowExpressions: true}],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/await-thenable': 'error',
    },
  },
  {
    files: ['{core,mobile}/src/**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      'no-restricted-properties': [
        'error',
        ...missingOnHermes.map(property => ({property, message: 'Hermes lacks this.'})),
      ],
    },
  },
  {
    files: ['mobile/**/*.{ts,tsx}'],
    plugins: {'react-hooks': reactHooks},
    rules: {'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error'},
  },
  {
    files: ['mobile/**/*.js', '**/*.cjs', 'mobile/test/**'],
    languageOptions: {globals: globals.jest},
    rules: {'@typescript-eslint/no-require-imports': 'off'},
  },
  {files: tests, rules: {'@typescript-eslint/no-non-null-assertion': 'off'}},
);
