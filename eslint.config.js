import js from '@eslint/js';
import {defineConfig} from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', 'server/test/**', 'test/**', 'e2e/**', '__mocks__/**'];
const WEB_TWINS = ['**/*.web.{ts,tsx}'];

const missingOnHermes = 'Hermes lacks it, so it would fail on phones only.';
const METHODS = ['toSorted'];
const INTL = [
  'DisplayNames',
  'DurationFormat',
  'ListFormat',
  'Locale',
  'RelativeTimeFormat',
  'Segmenter',
];

export default defineConfig(
  {ignores: ['dist', '.toolchain', '.tools', '.data', 'test-results', 'ios', 'android']},
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    linterOptions: {reportUnusedDisableDirectives: 'error'},
    rules: {
      eqeqeq: 'error',
      'max-lines': ['error', {max: 350}],
      '@typescript-eslint/no-unused-vars': [
        'error',
        {ignoreRestSiblings: true, argsIgnorePattern: '^_'},
      ],
    },
  },
  {
    files: ['**/*.{js,cjs}'],
    languageOptions: {globals: globals.node},
    rules: {'@typescript-eslint/no-require-imports': 'off'},
  },
  {
    files: ['{server,contract,src,scripts,bench}/**/*.{ts,tsx}'],
    ignores: [...TESTS, ...WEB_TWINS],
    languageOptions: {
      parserOptions: {project: ['server/tsconfig.json', 'tsconfig.json', 'e2e/tsconfig.json']},
    },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': ['error', {checksVoidReturn: {attributes: false}}],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        {considerDefaultExhaustiveForUnions: true},
      ],
    },
  },
  {
    files: ['{src,web}/**/*.{ts,tsx}'],
    plugins: {'react-hooks': reactHooks},
    rules: {'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error'},
  },
  {
    files: ['{src,contract}/**/*.{ts,tsx}'],
    ignores: [...TESTS, ...WEB_TWINS],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...['crypto', 'Temporal'].map(name => ({name, message: missingOnHermes})),
      ],
      'no-restricted-properties': [
        'error',
        {object: 'Array', property: 'fromAsync', message: missingOnHermes},
        ...METHODS.map(property => ({property, message: missingOnHermes})),
        ...INTL.map(property => ({object: 'Intl', property, message: missingOnHermes})),
      ],
    },
  },
  {
    files: ['server/src/**/*.ts'],
    ignores: ['server/src/services/clock.ts', ...TESTS],
    rules: {
      'no-console': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'NewExpression[callee.name="Date"][arguments.length=0], MemberExpression[object.name="Date"][property.name="now"]',
          message: 'Time comes from the injected clock.',
        },
      ],
    },
  },
);
