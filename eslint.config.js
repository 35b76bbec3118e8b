import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', 'e2e/**', '**/testing/**'];
const TOOL_CONFIG = ['**/*.{js,cjs}', '**/*.config.ts'];

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '.data', 'apps/mobile/{android,ios}', 'test-results']),
  js.configs.recommended,
  tseslint.configs.strict,
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TESTS, ...TOOL_CONFIG],
    extends: [tseslint.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  { files: ['apps/{mobile,console}/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['apps/mobile/src/**/*.{ts,tsx}'],
    ignores: [...TESTS, '**/ui/legend-list.tsx'],
    rules: {
      // Each of these would add a tenth or more to the app's first load.
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: [
            { name: '@naira/contract', allowTypeImports: true, message: 'Use @naira/contract/client.' },
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message: 'Use lucide-react-native/icons/<name>.',
            },
            {
              name: '@legendapp/list/react-native',
              allowTypeImports: true,
              message: 'Use LegendList from ui.',
            },
          ],
        },
      ],
    },
  },
  { files: TESTS, rules: { '@typescript-eslint/no-non-null-assertion': 'off' } },
  { files: ['**/*.cjs', 'apps/mobile/*.js'], languageOptions: { sourceType: 'commonjs' } },
);
