const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const UNSHIPPED_DIRECTORIES = [
  './dev',
  './test',
  './e2e',
  './integration',
  './scripts',
  './server',
];
const ROUTING_LAYERS = ['./src/navigation', './src/screens'];
const UI_LAYERS = [...ROUTING_LAYERS, './src/components', './src/hooks'];

// Files in `target` may not import from `from`. See docs/architecture.md.
const IMPORT_ZONES = [
  { target: ['./index.js', './src', './domain'], from: UNSHIPPED_DIRECTORIES },
  { target: './domain', from: './src' },
  { target: './src/screens', from: './src/navigation' },
  { target: ['./src/components', './src/hooks'], from: ROUTING_LAYERS },
  { target: './src/hooks', from: './src/components', except: ['./common'] },
  { target: './src/components/common', from: './src/components', except: ['./common'] },
  {
    target: ['./src/components/common', './src/documents'],
    from: ['./src/store', './src/sync', './src/services'],
  },
  { target: ['./src/store', './src/documents'], from: UI_LAYERS },
  { target: './src/sync', from: './src', except: ['./sync'] },
  {
    target: ['./src/services', './src/theme', './src/config', './src/utils'],
    from: [...UI_LAYERS, './src/store', './src/sync'],
  },
  { target: ['./src/theme', './src/config', './src/utils'], from: './src/services' },
];

const PACKAGE_IMPORTS = {
  regex: '^[^.]',
  message: 'The domain and the sync engine use no package.',
};

const ENVIRONMENT_BRANCHES = [
  "Identifier[name='__DEV__']",
  "Identifier[name='NODE_ENV']",
  "BinaryExpression[left.property.name='OS'][right.value='web']",
].map((selector) => ({ selector, message: 'Pass a service from the entry point instead.' }));

const COLOR_LITERAL = {
  selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
  message: 'Use a color token from src/theme.',
};

module.exports = defineConfig([
  globalIgnores([
    'server',
    'android',
    'ios',
    'e2e/output',
    '**/dist',
    '**/.expo',
    'coverage',
    'src/services/apiTypes.d.ts',
  ]),
  expoConfig,
  {
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
      // These rules parse every imported package, which dominates the lint time.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'max-lines': ['error', 300],
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  {
    files: ['src/**', 'domain/**'],
    rules: { 'no-restricted-syntax': ['error', ...ENVIRONMENT_BRANCHES] },
  },
  {
    files: ['src/**'],
    ignores: ['src/theme/**'],
    rules: { 'no-restricted-syntax': ['error', ...ENVIRONMENT_BRANCHES, COLOR_LITERAL] },
  },
  {
    files: ['src/sync/**', 'domain/**'],
    ignores: ['domain/test/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [PACKAGE_IMPORTS] }] },
  },
  {
    files: ['domain/**'],
    rules: { 'import/extensions': ['error', 'ignorePackages'] },
  },
  {
    files: ['test/**'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  {
    files: [
      '**/*.config.js',
      'dev/start.js',
      'e2e/**',
      'integration/**',
      'scripts/**',
      'plugins/**',
    ],
    languageOptions: { globals: globals.node },
    // A Playwright fixture's `use` parameter is not a React hook.
    rules: { 'react-hooks/rules-of-hooks': 'off', 'expo/no-env-var-destructuring': 'off' },
  },
]);
