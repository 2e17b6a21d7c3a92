const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'e2e/**/*.{spec,screenshots}.ts'];
const PHONE_SOURCE_FILES = ['index.ts', 'app/**/*.{ts,tsx}', 'src/**/*.{ts,tsx}'];

const DEV_IMPORTS = {
  regex: '(^|/)(dev|tests|e2e)/',
  message: 'Production code must not import development or test code.',
};
const PHONE_ADAPTER_IMPORTS = {
  regex: '(^|/)platform/(phone|createPhoneAdapters)',
  message: 'Only the entry points import phone adapters; read them from PlatformProvider.',
};
const DATA_LAYER_IMPORTS = {
  regex: '^(@/|(\\.\\./)+(src/)?)(db|api)(/|$)',
  allowTypeImports: true,
  message: 'Screens and components reach db and api through hooks.',
};
const UI_LAYER_IMPORTS = {
  regex: '^(react|react-native|zustand)$|^(@/|(\\.\\./)+)(stores|hooks|components)(/|$)',
  message: 'db and sync import no React code and no store.',
};
const NON_DOMAIN_IMPORTS = {
  regex:
    '^(react|expo)|^(@/|(\\.\\./)+)(api|components|db|documents|hooks|i18n|platform|session|stores|sync)(/|$)',
  message: 'domain imports only constants and pure libraries.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [DEV_IMPORTS, ...patterns] },
      ],
    },
  };
}

// Node and Chromium implement these, so no test would reveal that Hermes does not.
const HERMES_MESSAGE = 'Hermes does not implement this.';
const HERMES_MISSING_MEMBERS = {
  Object: ['groupBy'],
  Map: ['groupBy'],
  Array: ['fromAsync'],
  Intl: ['RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Locale', 'Segmenter'],
};
const HERMES_MISSING_SYNTAX = [
  'MemberExpression[property.name="toSorted"]',
  'MemberExpression[object.callee.property.name="matchAll"][property.name=/^(map|filter|toArray)$/]',
  'MemberExpression[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0][property.name=/^(map|filter|flatMap|reduce|some|every|find|forEach|take|drop|toArray)$/]',
  'MemberExpression[object.callee.property.name="NumberFormat"][property.name="formatToParts"]',
  'Property[key.name=/^(notation|signDisplay)$/]',
];

module.exports = defineConfig(
  globalIgnores([
    'server',
    // Needs the packages of bench/, whose own `check` script lints it.
    'bench/suites/watermelon',
    '**/dist',
    '**/.expo',
    '**/expo-env.d.ts',
    'android',
    'ios',
    'src/api/schema.d.ts',
  ]),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    // TypeScript checks these, and the rules parse every imported package a second time.
    rules: {
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      // Jest types its asymmetric matchers as `any`, and `expect(object.method)` never calls it.
      '@typescript-eslint/no-unsafe-assignment': 'off',
      '@typescript-eslint/unbound-method': 'off',
    },
  },
  {
    // A Playwright fixture receives a callback, which is not a React hook.
    files: ['e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
  { files: ['dev/index.ts'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } },
  },
  {
    files: PHONE_SOURCE_FILES,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        ...['Temporal', 'Iterator'].map((name) => ({ name, message: HERMES_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...Object.entries(HERMES_MISSING_MEMBERS).flatMap(([object, properties]) =>
          properties.map((property) => ({ object, property, message: HERMES_MESSAGE })),
        ),
      ],
      'no-restricted-syntax': [
        'error',
        ...HERMES_MISSING_SYNTAX.map((selector) => ({ selector, message: HERMES_MESSAGE })),
        {
          selector: 'BinaryExpression[left.property.name="OS"][right.value="web"]',
          message: 'The app is written for phones; pass a browser adapter from dev/ instead.',
        },
        {
          selector: 'CallExpression[callee.name="t"]:not(:function *)',
          message:
            'A module-level t() call keeps its language after a change; call it in a function.',
        },
      ],
    },
  },
  restrictImports(['index.ts', 'src/platform/**'], []),
  {
    ...restrictImports(['src/**'], [PHONE_ADAPTER_IMPORTS]),
    ignores: [...TEST_FILES, 'src/platform/**'],
  },
  restrictImports(['app/**', 'src/components/**'], [PHONE_ADAPTER_IMPORTS, DATA_LAYER_IMPORTS]),
  restrictImports(['src/components/providers/**'], [PHONE_ADAPTER_IMPORTS]),
  restrictImports(['src/db/**', 'src/sync/**'], [PHONE_ADAPTER_IMPORTS, UI_LAYER_IMPORTS]),
  restrictImports(['src/domain/**'], [NON_DOMAIN_IMPORTS]),
  prettierConfig,
);
