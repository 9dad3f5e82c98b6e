const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** A directory may import itself and the directories in the layers after its own. */
const LAYERS = [
  ['app'],
  ['components'],
  ['hooks'],
  ['context', 'store'],
  ['services'],
  ['db', 'api', 'templates'],
  ['locales', 'theme'],
  ['domain'],
  ['types'],
];
const ENTRY_ONLY_DIRECTORIES = ['platform', 'modules'];
const DEV_DIRECTORIES = ['dev', '__tests__'];
const UI_PACKAGES = [
  'react',
  'react-*',
  '@react-native*',
  'expo',
  'expo-*',
  '@expo*',
  'nativewind',
];

const COLOR_PATTERN = String.raw`/#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})\b|\b(rgb|hsl)a?\(\s*\d/i`;
const WORD_PATTERN = '/[a-z]{2}/i';
const TEXT_PROP_PATTERN = '/^(accessibility(Label|Hint)|label|title|placeholder|message|hint)$/';

const COLOR_RESTRICTIONS = [
  `Literal[value=${COLOR_PATTERN}]`,
  `TemplateElement[value.raw=${COLOR_PATTERN}]`,
].map((selector) => ({ selector, message: 'Take colours from theme/.' }));

const TEXT_RESTRICTIONS = [
  `JSXText[value=${WORD_PATTERN}]`,
  `JSXElement > JSXExpressionContainer > Literal[value=${WORD_PATTERN}]`,
  `JSXAttribute[name.name=${TEXT_PROP_PATTERN}] > Literal[value=${WORD_PATTERN}]`,
].map((selector) => ({ selector, message: 'Put user-visible text in locales/.' }));

function getSourceGlobs(directories) {
  return directories.map((directory) => `${directory}/**/*.{ts,tsx}`);
}

function restrictImports(directory, forbiddenDirectories, extraPatterns = []) {
  const patterns = [
    ...forbiddenDirectories.map((forbidden) => ({
      regex: `^@/${forbidden}(/|$)`,
      message: `${directory}/ may not import ${forbidden}/. See docs/architecture.md.`,
      allowTypeImports: directory === 'domain' && forbidden === 'locales',
    })),
    { regex: String.raw`^\.\./`, message: 'Use an @/ path outside the current directory.' },
    ...extraPatterns,
  ];
  return {
    files: getSourceGlobs([directory]),
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

const layerConfigs = LAYERS.flatMap((layer, layerIndex) =>
  layer.map((directory) =>
    restrictImports(
      directory,
      [
        ...LAYERS.slice(0, layerIndex).flat(),
        ...ENTRY_ONLY_DIRECTORIES,
        ...DEV_DIRECTORIES,
        ...(['app', 'components'].includes(directory) ? ['db', 'api'] : []),
      ],
      ['domain', 'templates'].includes(directory)
        ? [{ group: UI_PACKAGES, message: `${directory}/ imports neither React nor Expo.` }]
        : [],
    ),
  ),
);

module.exports = defineConfig([
  { ignores: ['**/.expo/', 'dist/', 'drizzle/', 'server/', 'api/schema.generated.ts'] },
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/ban-ts-comment': 'error',
      // tsc checks these, and ESLint would parse every imported package to repeat it.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['__tests__/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  ...layerConfigs,
  restrictImports('platform', [...LAYERS.slice(0, 5).flat(), ...DEV_DIRECTORIES]),
  {
    files: ['index.ts'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['@/dev/*', './dev/*'] }] },
  },
  {
    files: getSourceGlobs([...LAYERS.flat(), 'platform']),
    ignores: ['theme/**', 'templates/**'],
    rules: { 'no-restricted-syntax': ['error', ...COLOR_RESTRICTIONS, ...TEXT_RESTRICTIONS] },
  },
]);
