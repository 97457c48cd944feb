import { readdirSync } from 'node:fs';

import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';

const app = (folders) => folders.map((folder) => `./mobile-app/${folder}`);

// Each layer may import only from those after it.
const LAYERS = [['app'], ['features'], ['components', 'context', 'hooks'], ['services'], ['utils', 'constants']];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: app(layer),
  from: app(LAYERS.slice(0, index + 1).flat()),
  message: 'Imports run app → features → components, context, hooks → services → utils.',
}));

const featureNames = readdirSync(new URL('./mobile-app/features', import.meta.url));
const featureZones = featureNames.map((name) => ({
  target: `./mobile-app/features/${name}`,
  from: './mobile-app/features',
  except: [
    `./${name}`,
    ...featureNames.flatMap((other) => [
      `./${other}/index.js`,
      `./${other}/model/index.js`,
      `./${other}/services/index.js`,
    ]),
  ],
  message: 'Reach another feature through its index.js (or, from plain code, its model/index.js or services/index.js).',
}));

const productZone = {
  target: ['./mobile-app', './backend'],
  from: ['./dev', './test'],
  message: 'The product never imports stand-ins or tests.',
};

const NOT_ON_HERMES = [
  {
    selector: 'MemberExpression[property.name=/^(toSorted|formatToParts|formatRange)$/]',
    message: 'Hermes lacks this.',
  },
  {
    selector: 'MemberExpression[object.name=/^(Object|Map)$/][property.name="groupBy"]',
    message: 'Hermes lacks this: use groupBy.',
  },
  { selector: 'MemberExpression[object.name="Array"][property.name="fromAsync"]', message: 'Hermes lacks this.' },
  {
    selector: 'MemberExpression[object.name="Intl"]:not([property.name=/^(Collator|NumberFormat|DateTimeFormat)$/])',
    message: 'Hermes lacks this part of Intl.',
  },
  { selector: 'MemberExpression[object.name=/^(WebAssembly|crypto|Buffer)$/]', message: 'Hermes lacks this.' },
];
const THEME_ONLY = [
  {
    selector: 'Literal[value=/^(#([0-9a-f]{3}|[0-9a-f]{6}|[0-9a-f]{8})$|rgba?\\(|hsla?\\()/i]',
    message: 'Colours live in constants/theme.js.',
  },
  { selector: 'Property[key.name="fontSize"] > Literal.value', message: 'Text sizes live in constants/theme.js.' },
];
const TRANSLATED = [
  { selector: 'JSXText[value=/[a-z]/i]', message: 'Every string goes through i18next.' },
  {
    selector: 'JSXAttribute[name.name=/^(label|title|placeholder|message|aria-label)$/] > Literal[value=/[a-z]/i]',
    message: 'Every string goes through i18next.',
  },
];

export default [
  { ignores: ['build/', '*/dist/', '**/.expo/', 'mobile-app/android/', 'mobile-app/ios/', '**/*.generated.*'] },
  ...expo,
  {
    languageOptions: { ecmaVersion: 'latest' },
    settings: { 'import/ignore': ['node_modules', '\\.(json|css|ttf|wasm)$'] },
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: [...layerZones, ...featureZones, productZone] },
      ],
      'import/extensions': ['error', 'ignorePackages'],
      'import/named': 'error',
      'import/no-extraneous-dependencies': 'error',
      'no-nested-ternary': 'error',
      'prefer-const': 'error',
      'max-lines': ['error', { max: 300 }],
    },
  },
  {
    files: ['mobile-app/**/*.{js,jsx}'],
    ignores: ['mobile-app/constants/theme.js'],
    rules: {
      'no-restricted-syntax': ['error', ...NOT_ON_HERMES, ...THEME_ONLY, ...TRANSLATED],
      'no-restricted-imports': [
        'error',
        { name: 'lucide-react-native', message: 'Import icons one by one: lucide-react-native/icons/name.' },
        {
          name: 'react-native',
          importNames: ['Alert', 'Modal', 'TouchableOpacity', 'useWindowDimensions'],
          message: 'Use useDialogs, Sheet, Tappable and useFrame.',
        },
      ],
    },
  },
  {
    files: ['mobile-app/features/*/{model,services}/**', 'mobile-app/{utils,services}/**'],
    ignores: ['mobile-app/services/device/**', '**/*.json'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(react|expo)($|-)|\\.jsx$', message: 'Rules and services load in plain Node.' }] },
      ],
    },
  },
  { files: ['{backend,dev,test}/**/*.{js,jsx}', '**/*.cjs'], languageOptions: { globals: globals.node } },
  { files: ['test/**/*.{js,jsx}'], ignores: ['test/e2e/**'], languageOptions: { globals: globals.jest } },
];
