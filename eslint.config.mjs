import eslint from '@eslint/js';
import jest from 'eslint-plugin-jest';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescriptEslint from 'typescript-eslint';

/** A layer may import only the layers after it. */
const LAYERS = ['screens', 'components', 'runtime', 'store', 'services', 'engine'];

const DEV_IMPORT_PATTERN = {
  regex: '(^|/)(dev|testSupport|benchmarks|e2e)/',
  message: 'Production code must not import development code.',
};
const ICON_BARREL_PATTERN = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'Import from lucide-react-native/icons/<name>: the barrel adds 2 MB of bytecode.',
};
const ENGINE_PLATFORM_PATTERN = {
  regex: '^(react|expo|zustand|@react|@/(theme|i18n|navigation))',
  message: 'The engine is pure TypeScript.',
};

function restrictImports(files, patterns) {
  const allPatterns = [DEV_IMPORT_PATTERN, ICON_BARREL_PATTERN, ...patterns];
  return { files, rules: { 'no-restricted-imports': ['error', { patterns: allPatterns }] } };
}

function restrictLayerImports(layer, layerIndex) {
  const patterns = LAYERS.slice(0, layerIndex).map((higherLayer) => ({
    regex: `^(@|\\.\\.(/\\.\\.)*)/${higherLayer}/`,
    message: `Imports point one way: ${LAYERS.join(' → ')}.`,
  }));
  if (layer === 'engine') patterns.push(ENGINE_PLATFORM_PATTERN);
  return restrictImports([`src/${layer}/**`], patterns);
}

export default defineConfig(
  globalIgnores(['.output/', '**/.expo/', 'android/', 'ios/']),
  eslint.configs.recommended,
  typescriptEslint.configs.strict,
  {
    languageOptions: { globals: globals.node },
    plugins: { 'react-hooks': reactHooks },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
    },
  },
  { files: ['**/*.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['src/**', 'App.tsx', 'index.ts'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  restrictImports(['src/**', 'App.tsx', 'index.ts'], []),
  LAYERS.map(restrictLayerImports),
  {
    files: ['src/engine/**'],
    rules: {
      'no-restricted-globals': ['error', 'setTimeout', 'setInterval', 'performance'],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'The engine takes nowMs as a parameter.' },
      ],
    },
  },
  {
    files: ['__tests__/**'],
    extends: [jest.configs['flat/recommended']],
    rules: { 'jest/expect-expect': ['error', { assertFunctionNames: ['expect*'] }] },
  },
);
