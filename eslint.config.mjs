import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

/** Directories of src/. A layer imports only from itself and from the layers after it. */
const LAYERS = ['navigation', 'screens', 'components', 'hooks', 'store', 'services'];
const BASE_LAYERS = ['constants', 'theme', 'types', 'utils'];

function restrictImports(layer, forbiddenLayers) {
  const patterns = [
    { regex: '^(\\.\\./)+dev/', message: 'Only entry points and tests import dev/.' },
  ];
  if (forbiddenLayers.length > 0) {
    patterns.push({
      regex: `^(\\.\\./)+(${forbiddenLayers.join('|')})(/|$)`,
      allowTypeImports: BASE_LAYERS.includes(layer),
      message: `src/${layer} must not import a higher layer.`,
    });
  }
  const paths = [
    { name: 'react-native', importNames: ['Alert'], message: 'Use useConfirm or useToast.' },
  ];
  return {
    files: [`src/${layer}/**`],
    ignores: ['**/*.test.*', '**/__tests__/**'],
    rules: { 'no-restricted-imports': ['error', { paths, patterns }] },
  };
}

export default defineConfig(
  globalIgnores([
    'server',
    'android',
    'ios',
    'build',
    'playwright-report',
    'test-results',
    'src/services/api/generated',
  ]),
  { files: ['**/*.{ts,tsx,mts}'], extends: [typescript.configs.recommended] },
  {
    files: ['App.tsx', 'src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*', '**/__tests__/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      eqeqeq: 'error',
      'no-console': 'error',
    },
  },
  LAYERS.map((layer, index) => restrictImports(layer, LAYERS.slice(0, index))),
  BASE_LAYERS.map((layer) => restrictImports(layer, LAYERS)),
);
