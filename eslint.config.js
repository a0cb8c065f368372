import { readdirSync } from 'node:fs';
import { builtinModules } from 'node:module';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const APP = 'apps/mobile/src';
const TESTS = ['**/*.test.*', '**/*.fixture.*'];

/** The workspace packages that each package may import. */
const PACKAGES = {
  rules: [],
  audio: [],
  scripture: ['rules'],
  store: ['rules'],
  sync: ['rules', 'store', 'audio', 'scripture'],
};

/** The app's folders that each of its folders may import. */
const LAYERS = {
  i18n: [],
  platform: [],
  ui: ['i18n'],
  data: ['i18n', 'platform', 'ui'],
  shared: ['i18n', 'platform', 'ui', 'data'],
  features: ['i18n', 'platform', 'ui', 'data', 'shared'],
};

const DEVICE_MODULES = {
  regex:
    '^(expo-(audio|background-task|camera|crypto|document-picker|file-system|haptics|keep-awake|localization|network|secure-store|sharing|speech|sqlite|task-manager)|idb|mediabunny|@mediabunny)',
  message: 'Only src/platform touches a device module. Put it there, behind a type that the browser shares.',
};
const SERVER = {
  regex: '^@obt/(server|mobile|store)',
  message: 'The app reaches its database and the server through @obt/sync.',
};

const WORD = '/[A-Za-z]{2}/';
const SHOWN = '/^(aria-label|detail|error|hint|invalid|label|placeholder|subtitle|text|title)$/';
const BARE_WORDS = [
  `JSXText[value=${WORD}]`,
  `JSXAttribute[name.name=${SHOWN}] > Literal[value=${WORD}]`,
  ...[
    `JSXAttribute[name.name=${SHOWN}] > JSXExpressionContainer`,
    'JSXElement > JSXExpressionContainer',
    `CallExpression[callee.name='toast'] Property[key.name=${SHOWN}]`,
  ].flatMap((place) => [
    `${place} > Literal[value=${WORD}]`,
    `${place} > :matches(ConditionalExpression, LogicalExpression) > Literal[value=${WORD}]`,
    `${place} > TemplateLiteral > TemplateElement[value.raw=${WORD}]`,
  ]),
];

const forbid = (files, ...patterns) => ({
  files,
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

const zone = (target, from, except, message) => ({ target, from, except, message });
const features = readdirSync(`${import.meta.dirname}/${APP}/features`);

export default defineConfig(
  globalIgnores(['**/dist', '**/dist.new', '**/.expo', 'data', 'test-results', 'apps/mobile/{android,ios}']),
  expo,
  { files: ['**/*.{ts,tsx}'], rules: Object.assign({}, ...typescript.configs.recommended.map(({ rules }) => rules)) },
  {
    settings: { 'import/resolver': { typescript: { project: `${import.meta.dirname}/apps/mobile/tsconfig.json` } } },
    rules: {
      // TypeScript checks these better.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }] },
  },
  {
    files: ['apps/mobile/jest/**', '*.js', 'apps/mobile/*.js', 'scripts/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    files: ['apps/**', 'packages/**'],
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [
            ...Object.entries(PACKAGES).map(([name, allowed]) =>
              zone(
                `packages/${name}`,
                'packages',
                [name, ...allowed],
                'Imports point one way: sync to store to rules.',
              ),
            ),
            zone('packages', 'apps', [], 'A package knows nothing of the apps. Pass what it needs as an argument.'),
            zone('apps/server', 'apps/mobile', [], 'What both apps need belongs in a package.'),
            zone('apps/mobile', 'apps/server', [], 'What both apps need belongs in a package.'),
            ...Object.entries(LAYERS).map(([name, allowed]) =>
              zone(
                `${APP}/${name}`,
                APP,
                [name, ...allowed],
                `src/${name} may import only: ${allowed.join(', ') || 'packages'}.`,
              ),
            ),
            ...features.map((name) =>
              zone(
                `${APP}/features/${name}`,
                `${APP}/features`,
                [name],
                "Features don't import each other. Move it to src/shared.",
              ),
            ),
          ],
        },
      ],
    },
  },
  {
    files: [`${APP}/**/*.tsx`],
    ignores: TESTS,
    rules: {
      'no-restricted-syntax': [
        'error',
        ...BARE_WORDS.map((selector) => ({ selector, message: 'Words that people see belong in src/i18n.' })),
      ],
    },
  },
  forbid(['packages/**'], {
    regex: `^(node:|react|expo|(${builtinModules.join('|')})$)`,
    message: 'Packages run on the phone and on the server. Take this as an argument.',
  }),
  forbid([`${APP}/**`], DEVICE_MODULES, SERVER),
  forbid([`${APP}/platform/**`], SERVER),
  forbid([`${APP}/ui/**`], DEVICE_MODULES, {
    regex: '^@obt/(?!rules$)',
    message: 'The kit knows no data. Pass it in as props.',
  }),
);
