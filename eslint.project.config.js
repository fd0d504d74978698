import { defineConfig, globalIgnores } from 'eslint/config';
import fileConfig, { TEST_FILES } from './eslint.config.js';

// Rules whose result for a file depends on other files, so ESLint's cache cannot hold it.
export default defineConfig(
  fileConfig.map(({ rules, ...pluginsAndSettings }) =>
    rules ? { ...pluginsAndSettings, rules: {} } : pluginsAndSettings,
  ),
  globalIgnores([...TEST_FILES, '**/*.{js,cjs,mjs}']),
  {
    languageOptions: {
      parserOptions: {
        project: ['{core,server,mobile,dev/backend,dev/preview}/tsconfig.json', 'tsconfig.json'],
        tsconfigRootDir: import.meta.dirname,
      },
    },
    linterOptions: { reportUnusedDisableDirectives: 'off' },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
);
