const { readdirSync } = require('node:fs');
const path = require('node:path');

const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const SOURCE_DIRECTORY = path.join(__dirname, 'app/src');

const LEAVES = ['engine', 'format', 'theme'];
const ADAPTERS = ['api', 'platform', 'storage'];
const BELOW_FEATURES = [...LEAVES, ...ADAPTERS, 'state', 'components', 'routes.ts'];
const BELOW_SCREENS = [...BELOW_FEATURES, 'features'];

const screenDirectories = readdirSync(path.join(SOURCE_DIRECTORY, 'screens')).map(
  (name) => `screens/${name}`,
);

/** Maps each layer of app/src to the other paths in app/src that it may import. */
const ALLOWED_IMPORTS = {
  engine: [],
  format: ['engine'],
  theme: ['engine'],
  ...Object.fromEntries(ADAPTERS.map((layer) => [layer, [...LEAVES, ...ADAPTERS]])),
  state: [...LEAVES, ...ADAPTERS],
  components: [...LEAVES, 'platform/haptics', 'platform/haptics.ts'],
  'routes.ts': [...LEAVES, ...ADAPTERS, 'state'],
  features: BELOW_FEATURES,
  ...Object.fromEntries(screenDirectories.map((directory) => [directory, BELOW_SCREENS])),
  navigation: [...BELOW_SCREENS, 'screens'],
};

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([layer, otherPaths]) => {
  const allowedPaths = [...new Set([layer, ...otherPaths])];
  return {
    target: path.join(SOURCE_DIRECTORY, layer),
    from: SOURCE_DIRECTORY,
    except: allowedPaths,
    message: `${layer} may import only: ${allowedPaths.join(', ')}.`,
  };
});

const productionZone = {
  target: path.join(__dirname, 'app'),
  from: [path.join(__dirname, 'dev'), path.join(SOURCE_DIRECTORY, 'testing')],
  message: 'Production code may not import dev/ or app/src/testing/.',
};

// The zones do not see through workspace package names.
const workspacePattern = { regex: '^@corridor/', message: 'App code uses relative imports.' };

const TEST_FILES = ['**/*.test.{ts,tsx}', 'app/src/testing/**'];

module.exports = defineConfig([
  globalIgnores([
    '**/.expo/',
    '**/dist/',
    '{app,dev}/{android,ios}/',
    'app/src/api/generated/',
    'dev/public/',
    'playwright-report/',
    'server/',
    'test-results/',
  ]),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: { 'import/no-cycle': ['error', { ignoreExternal: true }] },
  },
  {
    // Node code, whose environment variables Expo does not inline.
    files: ['*.{js,ts,mts}', 'bench/**', 'dev/{scripts,upstream}/**', 'e2e/**'],
    languageOptions: { globals: globals.node },
    rules: { 'expo/no-dynamic-env-var': 'off', 'expo/no-env-var-destructuring': 'off' },
  },
  {
    files: ['app/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...layerZones, productionZone] }],
      'no-restricted-imports': ['error', { patterns: [workspacePattern] }],
    },
  },
  {
    files: ['app/src/engine/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            workspacePattern,
            {
              regex: '^(@?react|@?expo|@shopify|axios|jotai|node:)',
              message: 'The engine is pure: it imports no React and does no I/O.',
            },
          ],
        },
      ],
    },
  },
]);
