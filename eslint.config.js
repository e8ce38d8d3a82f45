import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['test/**', '**/__tests__/**', 'playwright.config.ts'];
const TOOLING = ['dev', 'test', 'bench'];
const APP_LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'contexts',
  'stores',
  'services',
  'theme',
  'i18n',
  'types',
];
const SERVER_LAYERS = ['routes', 'middleware', 'pages', 'services'];

/** Forbids each layer from importing the layers listed before it. */
function createLayerZones(rootDirectory, layers) {
  const directories = layers.map((layer) => `${rootDirectory}/${layer}`);
  return directories
    .map((target, index) => ({ target, from: directories.slice(0, index) }))
    .slice(1);
}

export default defineConfig(
  globalIgnores(['**/.expo', '**/.data', 'ios', 'android']),
  expoConfig,
  { rules: { 'import/no-named-as-default-member': 'off', 'import/no-named-as-default': 'off' } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'error',
      // An async function without await turns a synchronous throw into a rejection.
      '@typescript-eslint/require-await': 'off',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: 'domain', from: ['brand', 'src', 'server', ...TOOLING] },
            { target: 'brand', from: ['src', 'server', ...TOOLING] },
            { target: ['src', 'App.tsx', 'index.ts'], from: ['server', ...TOOLING] },
            { target: 'server', from: ['src', ...TOOLING] },
            ...createLayerZones('src', APP_LAYERS),
            ...createLayerZones('server', SERVER_LAYERS),
          ],
        },
      ],
    },
  },
);
