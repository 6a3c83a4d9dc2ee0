const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/__tests__/**', 'test/**', 'e2e/**', 'playwright.config.ts'];

/** A layer may import only the layers on later rows. `i18n` sits beside `data` and `services`. */
const LAYER_ROWS = [
  ['app'],
  ['features'],
  ['components', 'state'],
  ['data', 'services', 'i18n'],
  ['domain'],
  ['content'],
];

const layerZones = LAYER_ROWS.flatMap((row, rowIndex) =>
  row.flatMap((layer) =>
    LAYER_ROWS.slice(0, rowIndex)
      .flat()
      .map((higherLayer) => ({ target: `./src/${layer}`, from: `./src/${higherLayer}` })),
  ),
);

const releaseZones = ['./dev', './test', './e2e', './scripts'].map((from) => ({
  target: ['./src', './index.tsx', './modules'],
  from,
}));

const HERMES_MESSAGE = 'Hermes does not implement this, although Node does.';
const hermesRestrictions = [
  ...['toSorted', 'union', 'intersection', 'difference', 'symmetricDifference'].map((property) => ({
    property,
  })),
  ...['isSubsetOf', 'isSupersetOf', 'isDisjointFrom'].map((property) => ({ property })),
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Iterator', property: 'from' },
  { object: 'Array', property: 'fromAsync' },
  ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter', 'DisplayNames', 'Locale'].map(
    (property) => ({ object: 'Intl', property }),
  ),
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));

const iteratorHelperRestriction = {
  selector:
    'MemberExpression[object.type="CallExpression"][object.arguments.length=0]' +
    '[object.callee.property.name=/^(keys|values|entries)$/]' +
    '[property.name=/^(map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find)$/]',
  message: `Iterator helper. ${HERMES_MESSAGE}`,
};

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'ios', 'android', 'screenshots', 'test-results'] },
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    plugins: { '@typescript-eslint': typescriptEslint.plugin },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    rules: {
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling']],
          pathGroups: [
            { pattern: '@{dev,test,modules,assets}/**', group: 'external' },
            { pattern: '@/**', group: 'internal' },
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
    },
  },
  {
    files: ['src/**', 'index.tsx', 'modules/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...layerZones, ...releaseZones] }],
      // Metro does not tree-shake, so a package root brings every module and font with it.
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: ['date-fns', '@expo/vector-icons', '@expo-google-fonts/rubik'].map((name) => ({
            name,
            allowTypeImports: true,
          })),
        },
      ],
      'no-restricted-globals': ['error', '__DEV__', 'window', 'document', 'fetch'],
      'no-restricted-properties': ['error', ...hermesRestrictions],
      'no-restricted-syntax': ['error', iteratorHelperRestriction],
    },
  },
  {
    files: ['src/domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react', 'react-*', 'expo', 'expo-*'] }],
      'no-restricted-properties': [
        'error',
        ...hermesRestrictions,
        { object: 'Math', property: 'random', message: 'Take a Random parameter.' },
        { object: 'Date', property: 'now', message: 'Take the time as a parameter.' },
      ],
    },
  },
]);
