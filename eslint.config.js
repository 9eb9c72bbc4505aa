const { defineConfig, globalIgnores } = require('eslint/config');
const reactHooks = require('eslint-plugin-react-hooks');
const javascript = require('@eslint/js');
const globals = require('globals');
const typescript = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', '{mobile,server,dev}/**/testing/**'];

const createWorkspacePattern = (...workspaces) => ({
  regex: `^(@mastrino/|(\\.\\./)+)(${workspaces.join('|')})(/|$)`,
  message: 'mobile and server may import only core, and core no other workspace.',
});
const REACT_IMPORTS = {
  regex: '^(react|react-native.*|react-i18next|expo.*)$|/(screens|components|hooks)/',
  message: 'Services and repositories hold no React and reach the device through adapters.',
};
const DEVICE_IMPORTS = {
  regex:
    '^(@react-native-(async-storage|community)/|axios$|react-native-share$|expo-(?!router|image$|status-bar|font|splash-screen|system-ui))',
  message: 'Reach the device and the network through src/adapters and src/services.',
};
const REPOSITORY_IMPORTS = {
  regex: '/repositories/',
  allowTypeImports: true,
  message: 'Screens and hooks call services, not repositories.',
};
const ICON_BARREL_IMPORT = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/<name>: the barrel adds 1.9 MB to the bundle.',
};
const MOBILE_IMPORTS = [createWorkspacePattern('dev', 'e2e', 'server'), ICON_BARREL_IMPORT];

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/expo-env.d.ts', 'e2e/output/']),
  javascript.configs.recommended,
  { rules: { eqeqeq: 'error' } },
  { files: ['**/*.js'], languageOptions: { sourceType: 'commonjs', globals: globals.node } },
  { files: ['**/*.{ts,tsx}'], extends: [typescript.configs.recommended] },
  {
    files: ['{core,mobile,server,dev}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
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
    files: ['{mobile,dev}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['mobile/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: "Identifier[name='__DEV__'], BinaryExpression > Literal[value='web']",
          message: 'The app has no preview branch: dev/ hands stand-ins in as adapters.',
        },
      ],
    },
  },
  restrictImports(
    ['core/src/**'],
    [
      createWorkspacePattern('dev', 'e2e', 'mobile', 'server'),
      { regex: '^(node:|react|expo)', message: 'core holds no React, Node or I/O.' },
    ],
  ),
  restrictImports(['server/**'], [createWorkspacePattern('dev', 'e2e', 'mobile')]),
  restrictImports(['mobile/**'], MOBILE_IMPORTS),
  restrictImports(['mobile/src/{services,repositories}/**'], [...MOBILE_IMPORTS, REACT_IMPORTS]),
  restrictImports(
    ['mobile/app/**', 'mobile/src/{screens,components,hooks,forms}/**'],
    [...MOBILE_IMPORTS, DEVICE_IMPORTS, REPOSITORY_IMPORTS],
  ),
);
