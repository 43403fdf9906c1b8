import js from '@eslint/js';
import globals from 'globals';

const DEV_IMPORTS = {
  group: ['**/dev/**', '**/training/**', '**/test/**'],
  message: 'Production code does not import development code.',
};

const restrictImports = (files, ...patterns) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS, ...patterns] }] },
});

const ROUTE_IMPORTS = { group: ['**/*[rR]outes.js'], message: 'Only app.js registers routes.' };
const SERVICE_IMPORTS = { group: ['**/*[sS]ervice.js'], message: 'Queries sit below services.' };
const QUERY_IMPORTS = {
  group: ['**/*[qQ]ueries.js', '**/db/**'],
  message: 'Routes reach the database through a service.',
};

export default [
  js.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  restrictImports(['src/**']),
  restrictImports(['src/modules/**', 'src/risk-model/**', 'src/jobs/**'], ROUTE_IMPORTS),
  restrictImports(['src/modules/**/*[rR]outes.js'], QUERY_IMPORTS),
  restrictImports(['src/modules/**/*[qQ]ueries.js'], ROUTE_IMPORTS, SERVICE_IMPORTS),
];
