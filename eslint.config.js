const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescript = require('typescript-eslint');

const TESTS = ['**/*.test.{ts,tsx}', '**/*.contract.ts', '**/testing/**', 'e2e/**'];

const layer = (names, message) => ({ regex: `^\\.\\.?/(.*/)?(${names})(/|$)`, message });
const ONE_WAY = 'Imports run one way: screens, components, services, api.';
const NO_SERVER = layer('server', 'The app never imports the server.');
const ZOD_TYPES_ONLY = {
  regex: '^zod(/|$)|(^|/)shapes$',
  allowTypeImports: true,
  message: 'zod is too large for the app: import only types from here.',
};
const NO_STORE = {
  regex: '^react-redux$|^@reduxjs/|/services/store$',
  message: 'Components take props and give events; screens connect them to the store.',
};
const NO_REACT = {
  regex: '^(react|expo|@react-|@expo/|@reduxjs/|axios|i18next)|/(device|store)(/|$)',
  message: 'Pricing and text are pure: the server and the command line use them too.',
};
const SERVER_MAY_USE = {
  regex: '/src/(?!api/|services/(pricing/|text/|i18n/(translator|describe)$))',
  message: 'The server uses only src/api, pricing, text, and the translator that words their results.',
};

/** A later entry replaces an earlier one for the same file, so each lists all that its files may not import. */
const forbid = (files, patterns) => ({
  files,
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});
const APP = [NO_SERVER, ZOD_TYPES_ONLY];
const ABOVE_SERVICES = layer('screens|components', ONE_WAY);
const ABOVE_API = layer('screens|components|services', ONE_WAY);

const WORDS = '/[A-Za-z]{2}/';
const SPOKEN_PROPS = '/^(label|title|placeholder|aria-label|accessibilityLabel|accessibilityHint)$/';
const UNTRANSLATED = [
  `JSXText[value=${WORDS}]`,
  `JSXElement > JSXExpressionContainer > Literal[value=${WORDS}]`,
  `JSXAttribute[name.name=${SPOKEN_PROPS}] > Literal[value=${WORDS}]`,
].map((selector) => ({ selector, message: 'Text that a user reads comes from the translations.' }));

module.exports = defineConfig(
  globalIgnores(['dist', 'data', 'android', 'ios', 'coverage', 'test-results', '.expo']),
  expo,
  {
    // The type checker does the work of these, and they parse every imported package.
    rules: Object.fromEntries(
      ['namespace', 'named', 'default', 'no-named-as-default', 'no-named-as-default-member'].map((rule) => [
        `import/${rule}`,
        'off',
      ]),
    ),
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.recommended],
    rules: {
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      // A zod schema and its type share a name; the type checker catches a real clash.
      '@typescript-eslint/no-redeclare': 'off',
      '@typescript-eslint/array-type': 'off',
      // `import { type X }` alone would still load the module.
      '@typescript-eslint/no-import-type-side-effects': 'error',
    },
  },
  {
    files: ['*.ts', '{src,server,scripts,bench}/**/*.{ts,tsx}'],
    ignores: TESTS,
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      // An in-memory Api or a Fastify plugin is async by contract, so that what it throws is a rejection.
      '@typescript-eslint/require-await': 'off',
      // Nothing here passes methods that use `this`, and Redux and React Navigation type plain functions as methods.
      '@typescript-eslint/unbound-method': 'off',
    },
  },
  forbid(['src/screens/**'], APP),
  forbid(['src/components/**'], [...APP, layer('screens', ONE_WAY), NO_STORE]),
  forbid(['src/services/**'], [...APP, ABOVE_SERVICES]),
  forbid(['src/services/{pricing,text}/**'], [...APP, ABOVE_SERVICES, NO_REACT]),
  forbid(['src/api/**'], [...APP, ABOVE_API]),
  forbid(['src/api/**/{shapes,memory*}.ts', 'src/api/memory*/**'], [NO_SERVER, ABOVE_API]),
  forbid(['server/**'], [SERVER_MAY_USE]),
  { files: ['src/**/*.tsx'], ignores: TESTS, rules: { 'no-restricted-syntax': ['error', ...UNTRANSLATED] } },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: { __dirname: 'readonly' } } },
  { files: ['scripts/web/*.js'], languageOptions: { globals: { __METRO_GLOBAL_PREFIX__: 'readonly' } } },
  {
    files: TESTS,
    languageOptions: { globals: { jest: 'readonly' } },
    // A mock's factory cannot use imports.
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  // Playwright's fixtures name their callback `use`, and declare what they need by destructuring.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' } },
);
