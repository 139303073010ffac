import javascript from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const REACT_NATIVE_FILES = ['mobile/**/*.{js,ts,tsx}', 'dev/preview/**/*.{js,ts,tsx}'];
const TEST_FILES = ['**/test/**', 'e2e/**'];

/** Directories of mobile/src, highest layer first. A layer never imports one before it. */
const MOBILE_LAYERS = [
  ['navigation'],
  ['screens'],
  ['features'],
  ['components'],
  ['hooks'],
  ['services', 'state', 'device'],
  ['theme', 'utils'],
];

function restrictImports(files, forbiddenPatterns) {
  const patterns = ['^(\\.\\./)+(dev|e2e|bench|test)/', ...forbiddenPatterns].map((regex) => ({
    regex,
    message: 'This import violates the import direction in docs/architecture.md.',
  }));
  const paths = [
    { name: 'date-fns', message: 'Import per function: Metro bundles the whole package root.' },
  ];
  return { files, rules: { 'no-restricted-imports': ['error', { paths, patterns }] } };
}

function matchWorkspaces(...names) {
  return `^(@atiya/|(\\.\\./)+)(${names.join('|')})(/|$)`;
}

const mobileLayerRules = MOBILE_LAYERS.slice(1).map((directories, index) => {
  const higherDirectories = MOBILE_LAYERS.slice(0, index + 1).flat();
  return restrictImports(
    directories.map((directory) => `mobile/src/${directory}/**`),
    [matchWorkspaces('server'), `^(@/|(\\.\\./)+)(${higherDirectories.join('|')})/`],
  );
});

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', 'test-results/', 'mobile/android/', 'mobile/ios/']),
  { ignores: REACT_NATIVE_FILES, extends: [javascript.configs.recommended] },
  {
    files: REACT_NATIVE_FILES,
    extends: [expo],
    // TypeScript and Metro resolve every import; these rules would parse each dependency again.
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
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.strict],
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      // Libraries take their global types through declaration merging.
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/no-invalid-void-type': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  { files: ['mobile/test/**'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  // Playwright reads a fixture's dependencies from its destructuring pattern, even an empty one.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': 'off' } },
  restrictImports(['core/src/**'], [matchWorkspaces('mobile', 'server'), '^(node:|react|expo)']),
  restrictImports(['server/src/**'], [matchWorkspaces('mobile'), '^(react|expo)']),
  restrictImports(['mobile/*.{ts,tsx}', 'mobile/src/**'], [matchWorkspaces('server')]),
  mobileLayerRules,
);
