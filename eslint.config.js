import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const tooling = {
  regex: '^(\\.\\./)+(dev|test|bench)(/|$)',
  message: 'Product code never imports dev/, test/ or bench/. Hand the stand-in in as an argument.',
};
const nodeBuiltIns = { regex: '^node:', message: 'This code also runs on phones and in browsers.' };
const screens = { regex: '^react(-native|-dom)?($|[/-])', message: 'Screens belong in ui.' };

/** Imports run one way: ui → client → core ← server. */
function layer(folder, forbiddenWorkspaces, ...otherPatterns) {
  const names = forbiddenWorkspaces.join('|');
  const upward = {
    regex: `^@pace/(${names})(/|$)|^(\\.\\./)+((packages|apps)/)?(${names})/src/`,
    message: 'Imports run one way: ui → client → core ← server.',
  };
  return {
    files: [`${folder}/**`],
    rules: {
      'no-restricted-imports': ['error', { patterns: [tooling, upward, ...otherPatterns] }],
    },
  };
}

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.cache/',
    'catalog/',
    'apps/mobile/{android,ios}/',
    'test-results/',
    'playwright-report/',
  ]),
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{js,cjs,mjs}'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['{packages,apps}/*/src/**/*.{ts,tsx}', '{dev,bench}/**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/await-thenable': 'error',
    },
  },
  {
    files: ['packages/ui/**', '{apps,dev}/**/*.tsx'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  layer('packages/core', ['client', 'ui', 'server', 'web', 'mobile'], nodeBuiltIns, screens),
  layer('packages/client', ['ui', 'server', 'web', 'mobile'], nodeBuiltIns, screens),
  layer('packages/ui', ['server', 'web', 'mobile'], nodeBuiltIns),
  layer('apps/server', ['client', 'ui', 'web', 'mobile'], screens),
  layer('apps/web', ['server', 'mobile']),
  layer('apps/mobile', ['server', 'web']),
  {
    files: ['packages/core/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        {
          object: 'Date',
          property: 'now',
          message: 'core has no clock. Take the time as an argument.',
        },
        { object: 'DateTime', property: 'now', message: 'core has no clock.' },
      ],
    },
  },
  {
    files: ['{packages,apps}/*/src/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'The dev entry point hands stand-ins in.' },
      ],
    },
  },
  {
    files: ['test/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'waitForTimeout', message: 'No fixed sleeps: wait for a condition.' },
      ],
    },
  },
);
