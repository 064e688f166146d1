import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', 'test/**'];
const APP = 'apps/mobile/src';
const SERVER = 'apps/server/src';

/**
 * Each folder may import itself, the layers after its own, and the base, so features cannot form a
 * cycle. Folders of the base may import one another.
 */
function layered(root, { layers, base }) {
  const zone = (folder, allowed) => ({
    target: `${root}/${folder}`,
    from: root,
    except: [...new Set([folder, ...allowed])],
    message: `${folder}/ may import only ${allowed.join(', ')}.`,
  });
  return [
    ...layers.flatMap((layer, index) =>
      layer.map(folder => zone(folder, [...layers.slice(index + 1).flat(), ...base]))
    ),
    ...base.map(folder => zone(folder, base)),
  ];
}

const importZones = [
  ...layered(SERVER, {
    layers: [
      ['moderation', 'legal'],
      ['ai'],
      ['meet'],
      ['pulses', 'polls', 'calls', 'groups'],
      ['search'],
      ['tips', 'hosts', 'photos'],
      ['conversations'],
      ['blocks'],
      ['auth'],
      ['people'],
      ['service'],
      ['realtime', 'pages'],
      ['http', 'bus'],
      ['platform'],
      ['db'],
    ],
    base: [],
  }),
  ...layered(APP, {
    layers: [
      ['navigation'],
      ['wiring'],
      ['screens'],
      ['search', 'meet', 'background'],
      ['polls', 'calls'],
      ['pulses', 'ai'],
      ['location'],
      ['settings', 'groups'],
      ['chat'],
      ['people'],
      ['auth'],
      ['core/startup'],
      ['core/ui'],
      ['core/services'],
      ['core/queries'],
      ['core/storage', 'core/feedback'],
      ['core/text', 'core/timing'],
      ['api', 'i18n', 'routes'],
    ],
    base: ['native'],
  }),
  {
    target: [`${APP}/*.*`, `${APP}/!(native)/**`, `${APP}/native/*.*`, 'dev'],
    from: `${APP}/native/adapters`,
    message: 'Only index.js reaches the adapters. Use the Device that it hands in.',
  },
  {
    target: [`${SERVER}/*.*`, `${SERVER}/!(conversations)/**`],
    from: `${SERVER}/conversations`,
    except: ['index.ts'],
    message: 'Import the engine from conversations/index.ts.',
  },
  {
    target: ['apps', 'packages'],
    from: ['dev', 'test', 'bench'],
    message: 'The product must work with dev/, test/ and bench/ deleted.',
  },
  { target: 'packages', from: 'apps' },
  { target: 'packages/contracts', from: 'packages/design' },
  { target: 'apps/server', from: 'packages/design', except: ['src/tokens'] },
  { target: 'apps/server', from: 'apps/mobile' },
  { target: 'apps/mobile', from: 'apps/server' },
];

const COLOUR = String.raw`/^(#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})$|(rgb|hsl)a?\()/i`;

const outsideTheTokens = [
  `Literal[value=${COLOUR}]`,
  `TemplateElement[value.raw=${COLOUR}]`,
  'Property[key.name=/color$/i] > Literal[value=/^(white|black|red|green|blue|gr[ae]y)$/]',
  'Property[key.name=/^font(Size|Family)$/] > Literal',
].map(selector => ({ selector, message: 'Take colours and type from @hereabouts/design.' }));

// Prettier turns a stray space into one of these, which the browser draws as nothing.
const bareSpace = {
  selector:
    ':matches(JSXFragment, JSXElement[openingElement.name.name!="Text"]) > JSXExpressionContainer > Literal[value=" "]',
  message: 'On a phone, a string outside a Text is an error.',
};

const swallowsFirstTap = {
  selector:
    'JSXOpeningElement[name.name="ScrollView"]:not(:has(> JSXAttribute[name.name="keyboardShouldPersistTaps"]))',
  message: 'Set keyboardShouldPersistTaps, or on a phone the first tap only closes the keyboard.',
};

const bareLiveRegion = {
  selector: 'JSXAttribute[name.name="aria-live"]',
  message: 'VoiceOver ignores aria-live. Use useLiveRegion.',
};

const brokenOnPhones = [bareSpace, swallowsFirstTap, bareLiveRegion];

const outsideTheTables = {
  selector: 'BinaryExpression > Literal[value=/^(direct|group|pulse|meet|text|poll|call|system)$/]',
  message: 'Ask kindPolicies or contentTraits instead of comparing kinds or types.',
};

const anotherFeaturesName = {
  selector: ':not(TSLiteralType) > Literal[value=/^(pulse|meet|poll|call)$/]',
  message: 'chat/ names no feature. Ask kindPolicies, contentTraits or a ChatExtension.',
};

const missingFromHermes = [
  ...['toHuman', 'toRelative', 'toRelativeCalendar'].map(property => ({ property })),
  ...['DisplayNames', 'ListFormat', 'Locale', 'RelativeTimeFormat', 'Segmenter'].map(property => ({
    object: 'Intl',
    property,
  })),
  ...['randomUUID', 'subtle'].map(property => ({ object: 'crypto', property })),
  { object: 'Array', property: 'fromAsync' },
].map(use => ({ ...use, message: "Hermes, the phone's engine, lacks what this needs." }));

export default defineConfig(
  globalIgnores(['**/dist/', 'test-results/', 'apps/mobile/android/', 'apps/mobile/ios/']),
  js.configs.recommended,
  { files: ['**/*.{js,cjs,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['apps/mobile/index.js'],
    languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [tseslint.configs.strict],
    rules: {
      '@typescript-eslint/no-invalid-void-type': 'off',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      eqeqeq: ['error', 'smart'],
      'max-lines': ['error', 300],
      // A Playwright fixture that needs no other must still destructure its first argument.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      'no-restricted-properties': [
        'error',
        { object: 'vi', property: 'mock', message: 'Hand the stand-in in as an argument.' },
      ],
    },
  },
  { files: TESTS, rules: { '@typescript-eslint/no-non-null-assertion': 'off' } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    languageOptions: {
      parserOptions: {
        project: ['apps/mobile/tsconfig.json', 'tsconfig.json', 'dev/preview/tsconfig.json'],
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/await-thenable': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}', 'apps/mobile/index.js'],
    ignores: TESTS,
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: importZones },
      ],
    },
  },
  {
    files: [`{${APP},packages/design,dev/preview}/**/*.{ts,tsx}`],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: [`${APP}/**/*.{ts,tsx}`],
    ignores: TESTS,
    rules: { 'no-restricted-syntax': ['error', ...outsideTheTokens, ...brokenOnPhones] },
  },
  {
    files: [`${APP}/chat/**/*.{ts,tsx}`],
    ignores: TESTS,
    rules: {
      'no-restricted-syntax': [
        'error',
        ...outsideTheTokens,
        ...brokenOnPhones,
        anotherFeaturesName,
      ],
    },
  },
  {
    files: [`${SERVER}/{conversations,blocks}/**/*.ts`],
    ignores: TESTS,
    rules: { 'no-restricted-syntax': ['error', outsideTheTables] },
  },
  {
    files: [`{${APP},packages}/**/*.{ts,tsx}`],
    ignores: TESTS,
    rules: { 'no-restricted-properties': ['error', ...missingFromHermes] },
  }
);
