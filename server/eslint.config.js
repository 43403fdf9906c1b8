import js from '@eslint/js';
import globals from 'globals';

const DEV_IMPORTS = {
  group: ['**/benchmark/**', '**/dev/**', '**/scripts/**', '**/test/**', '**/training/**'],
  message: 'Production code does not import development code.',
};
const APP_IMPORTS = { group: ['../**/src/**'], message: 'Only domain/ is shared with the app.' };
const ROUTE_IMPORTS = { group: ['**/*[rR]outes.js'], message: 'Only app.js registers routes.' };
const SERVICE_IMPORTS = { group: ['**/*Service.js'], message: 'Queries sit below services.' };
const QUERY_IMPORTS = {
  group: ['**/*Queries.js', '**/db/**'],
  message: 'Reach the database through a service.',
};
const DRIVER_IMPORTS = { group: ['drizzle-orm', 'pg'], message: QUERY_IMPORTS.message };
const MODULE_IMPORTS = {
  group: ['**/modules/**', '**/plugins/**'],
  message: 'The database, the adapters and the risk model sit below the modules.',
};
const INJECTED_IMPORTS = {
  group: ['**/adapters/**', '**/jobs/**'],
  message: 'Take adapters and the job queue from `services`.',
};

// See docs/architecture.md. Where several entries match a file, only the last one applies.
const restrictImports = (files, ...patterns) => ({
  files,
  rules: {
    'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS, APP_IMPORTS, ...patterns] }],
  },
});

const ENVIRONMENT_BRANCH = {
  selector: "Identifier[name='NODE_ENV']",
  message: 'Pass a service from the entry point instead.',
};

export default [
  js.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      'max-lines': ['error', 300],
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  { files: ['src/**'], rules: { 'no-restricted-syntax': ['error', ENVIRONMENT_BRANCH] } },
  restrictImports(['src/**'], ROUTE_IMPORTS),
  restrictImports(['src/modules/**'], ROUTE_IMPORTS, INJECTED_IMPORTS),
  restrictImports(
    ['src/modules/**/*Routes.js'],
    ROUTE_IMPORTS,
    INJECTED_IMPORTS,
    QUERY_IMPORTS,
    DRIVER_IMPORTS,
  ),
  restrictImports(['src/modules/**/*Queries.js'], ROUTE_IMPORTS, INJECTED_IMPORTS, SERVICE_IMPORTS),
  restrictImports(['src/jobs/**', 'src/plugins/**'], ROUTE_IMPORTS, QUERY_IMPORTS),
  restrictImports(['src/db/**'], MODULE_IMPORTS, INJECTED_IMPORTS),
  restrictImports(
    ['src/adapters/**', 'src/risk-model/**'],
    MODULE_IMPORTS,
    INJECTED_IMPORTS,
    QUERY_IMPORTS,
  ),
  restrictImports(['src/app.js', 'src/modules/routes.js']),
];
