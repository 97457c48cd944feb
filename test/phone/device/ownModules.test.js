// Nothing compiles our JavaScript against our Swift and Kotlin, so here each module offers only what its source declares.
import { readdirSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { Platform } from 'react-native';

const MODULES = join(dirname(require.resolve('../../../mobile-app/package.json')), 'modules');
const FUNCTION = /Function(?:<.*>)?\("(\w+)"\)(?: Coroutine)? \{ ?\(?((?:\w+: [\w<>]+(?:, )?)*)/g;
const JS_TYPES = { String: 'String', Float: 'Number', 'List<String>': 'Array' };

const matches = (text, pattern) => [...text.matchAll(pattern)].map(([, found]) => found);

/** A module's functions and events, each as a signature such as "publish(String,String)". */
function declaredIn(source) {
  const functions = [...source.matchAll(FUNCTION)].map(
    ([, name, parameters]) => `${name}(${matches(parameters, /: ([\w<>]+)/g).map((type) => JS_TYPES[type])})`,
  );
  return [...functions, ...matches(source, /Events\("(\w+)"\)/g).map((event) => `addListener(${event})`)];
}

function standInFor(source) {
  const declared = declaredIn(source);
  const module = { declared: new Set(declared), used: new Set() };
  for (const [name] of declared.map((signature) => signature.split('('))) {
    module[name] = async (...values) => void module.used.add(`${name}(${values.map((each) => each.constructor.name)})`);
  }
  return { ...module, addListener: (event) => module.used.add(`addListener(${event})`) };
}

const mockModules = Object.fromEntries(
  readdirSync(MODULES, { recursive: true })
    .filter((file) => file.endsWith(Platform.select({ ios: 'Module.swift', android: 'Module.kt' })))
    .map((file) => readFileSync(join(MODULES, file), 'utf8'))
    .map((source) => [matches(source, /Name\("(\w+)"\)/g), standInFor(source)]),
);

jest.mock('expo', () => ({
  requireNativeModule: (name) => mockModules[name],
  requireOptionalNativeModule: (name) => mockModules[name],
}));

const onBoth = [
  ['StorePurchase', () => require('../../../mobile-app/services/device/billing.js').billing],
  ['HomeWidgets', () => require('../../../mobile-app/services/device/widgets.js').widgets],
];
const onAndroid = [
  ['GeminiNano', () => require('../../../mobile-app/services/device/aiEngine.js').aiEngine],
  ['BankNotifications', () => require('../../../mobile-app/services/device/bankNotifications.js').bankNotifications],
];
const ARGUMENTS = { publish: ['sealed', 'key'], run: ['prompt'], watch: [['bank']], forget: [['id']] };

it.each(Platform.select({ ios: onBoth, android: [...onBoth, ...onAndroid] }))(
  '%s declares exactly what its service uses',
  async (name, loadService) => {
    for (const [method, call] of Object.entries(loadService())) {
      if (typeof call === 'function') await call(...(ARGUMENTS[method] ?? []));
    }
    expect(mockModules[name].used).toEqual(mockModules[name].declared);
  },
);
