const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** Each directory may import only the directories that follow it. */
const LAYERS = ['app', 'components', 'contexts', 'storage', 'pdf', 'domain', 'constants', 'types'];
const TOOLING_DIRECTORIES = ['dev', 'test', '__tests__', 'scripts'];
const APP_FILES = [...LAYERS, 'utils', 'adapters'].map((directory) => `${directory}/**`);
const UI_PACKAGES = ['react', 'react-*', 'expo', 'expo-*'];

function restrictImports(files, directories, packages = []) {
  const localPatterns = [...TOOLING_DIRECTORIES, ...directories].map((name) => `@/${name}/*`);
  const patterns = [
    { group: [...localPatterns, ...packages], message: 'See the layers in docs/architecture.md.' },
    { group: ['../*'], message: 'Import from another directory with the @/ alias.' },
    {
      regex: '^lucide-react-native$',
      allowTypeImports: true,
      message: 'Import icons from @/constants/icons.',
    },
  ];
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const ITERATOR_HELPERS = 'map|filter|reduce|find|some|every|forEach|flatMap|take|drop|toArray';

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'output', 'coverage', 'test-results'] },
  expoConfig,
  { files: ['**/*.ts', '**/*.tsx'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  ...LAYERS.map((layer, index) =>
    restrictImports(
      [`${layer}/**`],
      ['adapters', ...LAYERS.slice(0, index)],
      ['storage', 'pdf', 'domain'].includes(layer) ? [...UI_PACKAGES, '@/utils/hooks/*'] : [],
    ),
  ),
  restrictImports(['utils/**'], ['adapters', 'app', 'components']),
  restrictImports(['adapters/**'], ['app', 'storage', 'pdf']),
  restrictImports(['index.ts'], []),
  {
    files: APP_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', '__DEV__', 'fetch', 'XMLHttpRequest', 'WebSocket'],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        { property: 'groupBy', message: HERMES_MESSAGE },
        { property: 'formatToParts', message: HERMES_MESSAGE },
        {
          object: 'Intl',
          allowProperties: ['Collator', 'NumberFormat', 'DateTimeFormat'],
          message: HERMES_MESSAGE,
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: `MemberExpression[property.name=/^(${ITERATOR_HELPERS})$/][object.callee.property.name=/^(keys|values|entries|matchAll)$/]:not([object.callee.object.name='Object'])`,
          message: HERMES_MESSAGE,
        },
      ],
    },
  },
]);
