const reactNativeConfig = require('@react-native/eslint-config/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

// Metro does not tree-shake, so a barrel import would bundle the whole package.
const barrelImports = ['lucide-react-native', 'date-fns'].map((name) => ({
  name,
  message: `Import one file of ${name}, not its barrel.`,
  allowTypeImports: true,
}));

const toolingImports = ['**/dev/*', '**/test/*', '@test/*'];
const screenImports = ['@screens/*'];
const interfaceImports = [...screenImports, '@components/*', '@hooks/*', '@navigation/*'];

const restrictImports = (files, group) => ({
  files,
  rules: {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      { paths: barrelImports, patterns: [{ group: [...toolingImports, ...group] }] },
    ],
  },
});

const nativeImports = ['@services/native/*', '@notifee/*'];

module.exports = defineConfig(
  globalIgnores(['android', 'ios', 'build', 'coverage']),
  reactNativeConfig,
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: {
      parserOptions: {
        projectService: {
          allowDefaultProject: ['playwright.config.ts'],
          defaultProject: 'e2e/tsconfig.json',
        },
        tsconfigRootDir: __dirname,
      },
    },
    rules: {
      'no-void': ['error', { allowAsStatement: true }],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
    },
  },
  restrictImports(['App.tsx', 'src/**'], nativeImports),
  restrictImports(['src/components/**', 'src/hooks/**'], [...nativeImports, ...screenImports]),
  restrictImports(
    ['src/components/ui/**'],
    [...nativeImports, ...screenImports, '@domain/*', '@store/*'],
  ),
  restrictImports(['src/store/**'], [...nativeImports, ...interfaceImports]),
  restrictImports(['src/services/**'], [...screenImports, '@navigation/*', '@store/*']),
  restrictImports(
    ['src/domain/**'],
    [...interfaceImports, 'react', 'react-native*', '@store/*', '@services/*', '@i18n/*'],
  ),
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "MemberExpression[object.name='Date'][property.name='now'], NewExpression[callee.name='Date'][arguments.length=0]",
          message: 'The domain layer takes the current time as a parameter.',
        },
      ],
    },
  },
);
