import js from '@eslint/js';
import angular from 'angular-eslint';
import { defineConfig } from 'eslint/config';
import typescript from 'typescript-eslint';
import words from './scripts/lint-words.js';

const TESTS = ['**/*.spec.ts', '**/*.fixture.ts', 'e2e/**', 'bench/**'];

/** The one helper that may import each plugin, or each plugin that is part of Capacitor's core. */
const PLUGIN_OWNERS = {
  '@lingui/core': 'words',
  '@capacitor-community/sqlite': 'database/connection',
  'jeep-sqlite': 'database/web-engine',
  '@capacitor-community/text-to-speech': 'device/voices',
  '@capacitor-community/keep-awake': 'device/screen-awake',
  '@capacitor/app': 'device/app-state',
  '@capacitor/camera': 'device/camera',
  '@capacitor/filesystem': 'device/{files,scratch-files}',
  '@capacitor/local-notifications': 'device/notifications',
  '@capacitor/share': 'device/share-sheet',
  jspdf: 'chart/chart-pdf',
  '@independo/capacitor-voice-recorder': 'device/recorder',
  '@capacitor-community/admob': 'online/ads',
  '@revenuecat/purchases-capacitor': 'online/tips',
  '@sentry/(angular|capacitor)': 'online/sentry',
};

const UP = '(\\.\\./)+';
/** es-toolkit is imported by part, since its index would bring what any screen uses into the first. */
const HELPER_PACKAGES = '@angular/core|@capacitor/core|rxjs|es-toolkit/\\w+|fflate';

const NOT_ONLINE = { '(?<!models)(^|/)online/': 'Only grown-up screens may reach a network.' };

const READS_TIME = {
  selector:
    "MemberExpression[object.name='Date'][property.name='now'], NewExpression[callee.name='Date'][arguments.length=0]",
  message: 'Only helpers/clock.ts reads the time.',
};
const USES_RANDOMNESS = {
  selector: "MemberExpression[object.name='Math'][property.name='random']",
  message: 'Randomness reaches a model as an argument.',
};
const USES_SYSTEM_BARS = {
  selector: "ImportSpecifier[imported.name='SystemBars']",
  message: 'helpers/device/status-bar.ts owns SystemBars.',
};

/**
 * A later block replaces a rule's options, so each call states all that holds for its files.
 * `no-restricted-imports` does not see `import()`, so the same patterns also become selectors.
 */
function boundary(files, banned, syntax = [READS_TIME]) {
  const patterns = Object.entries(banned).map(([regex, message]) => ({ regex, message }));
  const dynamic = patterns.map(({ regex, message }) => ({
    selector: `ImportExpression[source.value=/${regex.replaceAll('/', '\\u002F')}/]`,
    message,
  }));
  return {
    files: [files],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': ['error', { patterns }],
      'no-restricted-syntax': ['error', ...dynamic, ...syntax],
    },
  };
}

function helper(files, packages = HELPER_PACKAGES, syntax = [READS_TIME, USES_SYSTEM_BARS]) {
  const banned = {
    [`^(?!\\.|(${packages})($|/))`]: "Helpers import Angular's core, rxjs and the plugin that they own.",
    [`^${UP}app/`]: 'Helpers know nothing of screens.',
    ...NOT_ONLINE,
  };
  return boundary(`src/helpers/${files}`, banned, syntax);
}

function screens(files, banned = {}) {
  return boundary(`src/app/${files}`, {
    '^(?!\\.|@angular/|@ionic/|(rxjs|es-toolkit/\\w+)$)':
      'Screens import models, helpers, Angular and Ionic.',
    'helpers/database/(?!open-failure$)': 'Screens hold no SQL: ask a helper.',
    ...banned,
  });
}

const NOT_GROWN_UP = { '(^|/)grown-up/': 'Grown-up screens load only through their guarded route.' };
const NOT_CHILD = { '(^|/)child/': 'A part that both modes use sits directly under app/.' };

export default defineConfig(
  { ignores: ['www', 'android', 'ios', '.angular', 'out-tsc', 'test-results'] },
  { files: ['**/*.{js,ts}'], extends: [js.configs.recommended] },
  {
    files: ['**/*.ts'],
    extends: [typescript.configs.recommended],
    rules: {
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['src/**/*.ts'],
    ignores: TESTS,
    extends: [typescript.configs.strictTypeChecked, angular.configs.tsRecommended],
    languageOptions: { parserOptions: { project: 'tsconfig.app.json' } },
    processor: angular.processInlineTemplates,
    rules: {
      // Caught errors go to `noteError`, so that crash reports hear of them.
      'no-console': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': 'off',
      '@typescript-eslint/no-extraneous-class': ['error', { allowWithDecorator: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  {
    files: ['src/app/**/*.html'],
    extends: [angular.configs.templateRecommended, angular.configs.templateAccessibility],
  },

  {
    files: ['src/**/*.{ts,html}'],
    ignores: [...TESTS, 'src/index.html'],
    plugins: { words },
    rules: { 'words/translated': 'error' },
  },
  {
    files: ['src/**/*.{spec,fixture}.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '/e2e/', message: 'What both kinds of test use is a fixture in src/.' }] },
      ],
    },
  },

  boundary('src/*/**/*.ts', {}, [
    { selector: 'Program', message: 'Source lives in src/models, src/helpers or src/app.' },
  ]),
  boundary(
    'src/models/**/*.ts',
    {
      '^(?!\\.|(date-fns|es-toolkit/\\w+|valibot|image-meta|@lingui/core)$)|(^|/)(helpers|app)/':
        'Models import only models and pure libraries.',
    },
    [READS_TIME, USES_RANDOMNESS],
  ),
  helper('**/*.ts'),
  helper('clock.ts', HELPER_PACKAGES, [USES_SYSTEM_BARS]),
  helper('device/status-bar.ts', HELPER_PACKAGES, [READS_TIME]),
  Object.entries(PLUGIN_OWNERS).map(([plugin, owner]) =>
    helper(`${owner}.ts`, `${HELPER_PACKAGES}|${plugin}`),
  ),
  screens('**/*.ts', { ...NOT_GROWN_UP, ...NOT_CHILD, ...NOT_ONLINE }),
  screens('child/**/*.ts', { ...NOT_GROWN_UP, ...NOT_ONLINE }),
  screens('after-start.ts', {
    ...NOT_GROWN_UP,
    ...NOT_CHILD,
    '(^|/)online/(?!(crash-reports|left-over-banner)$)': 'Ads and tips start only in grown-up mode.',
  }),
  screens('grown-up/**/*.ts', NOT_CHILD),
  screens('routes.ts', {
    '(^|/)grown-up/(?!routes$)': 'Grown-up screens hang from one lazy route.',
    ...NOT_ONLINE,
  }),
);
