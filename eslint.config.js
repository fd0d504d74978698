import { builtinModules } from 'node:module';
import path from 'node:path';
import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';
import { importBoundaries } from './scripts/eslint/importBoundaries.js';

export const TEST_FILES = ['**/__tests__/**', 'e2e/**', 'mobile/jest.setup.ts'];

const generatedFileIgnores = globalIgnores([
  '**/{dist,.expo,.cache}/',
  '**/expo-env.d.ts',
  'mobile/{ios,android}/',
  '{test-results,playwright-report}/',
]);

const lucideBarrel = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: "Import 'lucide-react-native/icons/<name>': the barrel bundles every icon.",
};

const toolkitBarrel = {
  name: 'es-toolkit',
  message: "Import 'es-toolkit/<category>/<name>': the barrel bundles every function.",
};

function disableExpoRules(namePattern) {
  const ruleNames = expoConfig.flatMap((config) => Object.keys(config.rules ?? {}));
  return Object.fromEntries(
    ruleNames.filter((name) => namePattern.test(name)).map((name) => [name, 'off']),
  );
}

// Rules that read one file, whose results can be cached. eslint.project.config.js has the rest.
export default defineConfig(
  generatedFileIgnores,
  expoConfig,
  {
    settings: {
      'import/ignore': ['node_modules'],
      'import/resolver': {
        node: { preserveSymlinks: false },
        typescript: { project: path.join(import.meta.dirname, 'mobile/tsconfig.json') },
      },
    },
    rules: {
      // These parse every imported package to repeat checks that tsc makes.
      ...disableExpoRules(/^import\/(named|namespace|export|no-named-as-default|no-unresolved)/),
      'no-empty': 'error',
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Pass development behaviour in from an entry point in dev/.' },
      ],
      'no-restricted-imports': ['error', { paths: [lucideBarrel, toolkitBarrel] }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommended],
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    name: 'code without React',
    ignores: ['mobile/**', 'dev/{preview,fakes}/**'],
    rules: disableExpoRules(/^(react|react-hooks|expo)\//),
  },
  {
    files: ['{mobile,dev/preview}/**/*.js'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
  },
  {
    name: 'source',
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': ['error', importBoundaries],
    },
  },
  {
    name: 'a core module is evaluated on first use',
    files: ['core/src/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'ExportAllDeclaration',
          message: 'Name each export: `export *` defeats inline requires and loads zod at launch.',
        },
      ],
    },
  },
  {
    name: 'core has no React and no I/O',
    files: ['core/src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [...builtinModules, toolkitBarrel],
          patterns: [{ regex: '^(node:|@?react|@?expo|@?fastify|zustand|drizzle-orm|pg$)' }],
        },
      ],
    },
  },
);
