const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

// A feature may import only those listed before it.
const FEATURES = [
  'accounts',
  'media',
  'notices',
  'properties',
  'documents',
  'leases',
  'listings',
  'applications',
  'books',
  'ledger',
  'payments',
  'credit',
  'work-orders',
  'messages',
  'reports',
];

const featureZones = FEATURES.map((feature, index) => ({
  target: `./backend/features/${feature}`,
  from: [
    './backend/workflows',
    ...FEATURES.slice(index + 1).map((later) => `./backend/features/${later}`),
  ],
}));

const folderZones = [
  { target: './rules', from: ['./frontend', './backend', './dev', './test'] },
  { target: './frontend', from: ['./backend', './dev', './test'] },
  { target: './backend', from: ['./frontend', './dev', './test'] },
  { target: './dev', from: ['./test'] },
];

const NO_CLOCK = 'The time is handed in: use ctx.now, or take the date as an argument.';

module.exports = defineConfig([
  { ignores: ['dist/', '.expo/', '.cache/', 'test-results/'] },
  expo,
  {
    settings: { 'import/resolver': { typescript: { project: './jsconfig.json' } } },
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...folderZones, ...featureZones] }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling', 'index'],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'no-restricted-imports': [
        'error',
        {
          name: 'expo-router',
          importNames: ['useFocusEffect'],
          message: "It re-renders its caller on every navigation. Use @react-navigation/native's.",
        },
      ],
      'prefer-const': 'error',
    },
  },
  {
    files: ['backend/**', 'dev/**', 'test/**', '*.js'],
    languageOptions: { ecmaVersion: 'latest', globals: globals.node },
    rules: { 'expo/no-env-var-destructuring': 'off', 'expo/no-dynamic-env-var': 'off' },
  },
  {
    files: ['rules/**', 'backend/features/**', 'backend/workflows/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'NewExpression[callee.name="Date"][arguments.length=0]', message: NO_CLOCK },
        {
          selector: 'MemberExpression[object.name="Date"][property.name="now"]',
          message: NO_CLOCK,
        },
      ],
    },
  },
  {
    files: ['rules/**'],
    rules: { 'import/no-nodejs-modules': 'error' },
  },
  {
    files: ['frontend/**'],
    ignores: ['frontend/styles/theme.js', 'frontend/locales/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Take colors from the theme.',
        },
        { selector: 'JSXText[value=/[a-z]/i]', message: 'Put text in frontend/locales.' },
      ],
    },
  },
  { files: ['test/frontend/**'], languageOptions: { globals: globals.jest } },
]);
