const { dependencies } = require('./package.json');

// The only packages named react-native-something that src/ may import.
const VIEW_LIBRARIES = /^react-native$|safe-area|screens|vector-icons/;
const deviceLibraries = Object.keys(dependencies).filter(
  name => /react-native|op-sqlite/.test(name) && !VIEW_LIBRARIES.test(name),
);

// Imports run one way, down this list.
const LAYERS = [
  ['screens'],
  ['components'],
  ['hooks', 'store'],
  ['services'],
  ['db', 'i18n'],
  ['rules', 'search'],
  ['ports'],
].map(folders => folders.map(folder => `./src/${folder}`));
const zones = [
  ...LAYERS.slice(1).map((target, i) => ({
    target,
    from: LAYERS.slice(0, i + 1).flat(),
  })),
  {
    target: [...LAYERS[0], ...LAYERS[1]],
    from: ['./src/services', './src/db'],
  },
  { target: './src/hooks', from: './src/db' },
  { target: './src', from: './phone' },
  {
    target: ['./src', './phone', './index.js'],
    from: ['./dev', './test', './bench'],
  },
];

const message = 'Hermes or React Native lacks this.';
const MISSING_METHODS =
  'toSorted|groupBy|fromAsync|withResolvers|formatToParts|formatRange|throwIfAborted|isWellFormed|toWellFormed|union|intersection|difference|PluralRules|RelativeTimeFormat|DisplayNames|ListFormat|Segmenter|Locale|supportedValuesOf';
const WEB_STYLES =
  'cursor|whiteSpace|wordBreak|overflowWrap|textOverflow|overflow[XY]|transition.*|animation.*|grid.*|visibility|float|background|border|outline';

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native', 'plugin:import/errors'],
  env: { es2021: true },
  ignorePatterns: ['build', 'test-results', 'android', 'ios', 'vendor'],
  settings: { 'import/ignore': ['node_modules'] },
  rules: {
    'react/react-in-jsx-scope': 'off',
    'no-unused-vars': ['error', { ignoreRestSiblings: true }],
    // The resolver cannot follow these packages' `exports`.
    'import/no-unresolved': [
      'error',
      { ignore: ['^vite$', '^@vitejs/', '/static$'] },
    ],
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'import/no-extraneous-dependencies': 'error',
    'import/no-restricted-paths': ['error', { zones }],
  },
  overrides: [
    {
      files: ['src/**', 'phone/**', 'index.js'],
      rules: {
        'no-console': 'error',
        'import/no-default-export': 'error',
        'import/no-nodejs-modules': 'error',
        'import/no-extraneous-dependencies': [
          'error',
          { devDependencies: false },
        ],
        'no-restricted-globals': [
          'error',
          'window',
          'document',
          'navigator',
          'Buffer',
          'Blob',
          'URL',
        ],
        'no-restricted-syntax': [
          'error',
          {
            selector: `MemberExpression[property.name=/^(${MISSING_METHODS})$/]`,
            message,
          },
          {
            selector:
              'ForOfStatement[await=true], :function[async=true][generator=true]',
            message,
          },
          {
            selector:
              'JSXOpeningElement[name.name=/^[a-z]/], JSXAttribute[name.name=/^(className|href|dataSet|on(Click|Key|Mouse).*)$/]',
            message,
          },
          {
            selector:
              'JSXAttribute[name.name=/^aria-(?!(label|hidden|busy|checked|selected|disabled|expanded|live|modal|value.+)$)/]',
            message,
          },
          {
            selector: `CallExpression:matches([callee.name=themedStyles], [callee.property.name=create]) Property[key.name=/^(${WEB_STYLES})$/]`,
            message,
          },
        ],
      },
      // Hermes has the first; phone/globals.js supplies the second.
      globals: {
        TextEncoder: 'readonly',
        TextDecoder: 'readonly',
        performance: 'readonly',
      },
    },
    {
      files: ['src/**'],
      rules: { 'no-restricted-imports': ['error', ...deviceLibraries] },
    },
    {
      files: ['src/{services,db,rules,search,ports}/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          'react',
          'react-native',
          ...deviceLibraries,
        ],
      },
    },
    { files: ['src/search/**', 'test/**'], rules: { 'no-bitwise': 'off' } },
    {
      files: ['dev/**', 'test/**', 'bench/**'],
      env: { browser: true, node: true, jest: true },
    },
    {
      files: ['*.mjs'],
      env: { node: true },
      parserOptions: { ecmaVersion: 'latest', sourceType: 'module' },
    },
  ],
};
