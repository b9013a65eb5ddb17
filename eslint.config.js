import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

// Each of the app's folders may import only from those after it.
const APP_LAYERS = ['app', 'components', 'components/ui', 'hooks', 'store', 'lib', 'constants'];
const mobile = (folder) => `./apps/mobile/${folder}`;

const layerZones = APP_LAYERS.slice(1).map((layer, index) => ({
  target: mobile(layer),
  from: APP_LAYERS.slice(0, index + 1).map(mobile),
  ...(layer === 'components/ui' && { except: ['./ui'] }),
  message: `Imports go one way: ${APP_LAYERS.join(' > ')}.`,
}));

const programZones = ['mobile', 'server', 'connector'].map((program) => ({
  target: `./apps/${program}`,
  from: './apps',
  except: [`./${program}`],
  message: 'Programs share code through packages/domain alone.',
}));

const TESTS = ['**/test/**', 'e2e/**'];

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'apps/mobile/android', 'apps/mobile/ios', 'test-results']),
  expo,
  {
    settings: {
      react: { version: '19.2' },
      'import/resolver': { typescript: { project: 'apps/mobile/tsconfig.json' } },
    },
    // TypeScript already checks what these do, and they are slow.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.{js,mjs,cjs}'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...Object.assign({}, ...tseslint.configs.strict.map((config) => config.rules)),
      '@typescript-eslint/consistent-type-imports': 'error',
    },
  },
  {
    files: ['{apps,packages}/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [...layerZones, ...programZones, { target: './packages', from: './apps' }],
        },
      ],
      'max-lines': ['error', 300],
    },
  },
  {
    files: ['apps/mobile/**/*.tsx'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: "JSXOpeningElement:has([name.name='className']) > [name.name='style'] > * > ArrayExpression",
          message:
            'NativeWind adds the classes to this array, which the compiler keeps, so old ones stay. Use an object.',
        },
        {
          selector:
            "[source.value='react-native'][importKind='value'] > [importKind='value'][local.name=/^(View|ScrollView|TextInput)$/]",
          message:
            'In a browser this takes no classes. Import it from the primitives, or under a name such as NativeView.',
        },
      ],
    },
  },
  { files: ['packages/domain/src/**'], rules: { 'import/no-nodejs-modules': 'error' } },
  {
    files: TESTS,
    rules: { '@typescript-eslint/no-explicit-any': 'off', '@typescript-eslint/no-non-null-assertion': 'off' },
  },
);
