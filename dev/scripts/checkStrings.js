// Fails when the app asks for a string that does not exist, or holds one that it never asks for.
// A key that is built at run time must be a template that starts with its group: `common.hues.${hue}`.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { projectPath } from './expo.js';

const STRINGS = projectPath('mobile-app/i18n/en');
const SOURCE_FOLDERS = ['app', 'components', 'context', 'features', 'hooks', 'services', 'utils'];
const PLURAL_SUFFIX = /(_ordinal)?_(zero|one|two|few|many|other)$/;

const keysOf = (value, path) =>
  typeof value === 'string'
    ? [path.replace(PLURAL_SUFFIX, '')]
    : Object.entries(value).flatMap(([name, inner]) => keysOf(inner, `${path}.${name}`));

const groups = readdirSync(STRINGS)
  .filter((file) => file.endsWith('.json'))
  .map((file) => file.replace('.json', ''));
const defined = new Set(
  groups.flatMap((group) => keysOf(JSON.parse(readFileSync(join(STRINGS, `${group}.json`))), group)),
);

const source = SOURCE_FOLDERS.map((folder) => projectPath(`mobile-app/${folder}`))
  .flatMap((folder) => readdirSync(folder, { recursive: true }).map((file) => join(folder, file)))
  .filter((file) => /\.jsx?$/.test(file))
  .map((file) => readFileSync(file, 'utf8'))
  .join('\n');

const found = (pattern) => [...new Set([...source.matchAll(new RegExp(pattern, 'g'))].map(([, key]) => key))];
const wholeKeys = found(`['"]((?:${groups.join('|')})\\.[\\w.]+)['"]`);
const prefixes = found(`\`((?:${groups.join('|')})\\.[\\w.]+)\\$\\{`);

const problems = [
  ...wholeKeys.filter((key) => !defined.has(key)).map((key) => `missing: ${key}`),
  ...prefixes
    .filter((prefix) => ![...defined].some((key) => key.startsWith(prefix)))
    .map((prefix) => `missing: ${prefix}*`),
  ...[...defined]
    .filter((key) => !wholeKeys.includes(key) && !prefixes.some((prefix) => key.startsWith(prefix)))
    .map((key) => `unused: ${key}`),
];

console.log(problems.join('\n') || `All ${defined.size} strings are defined and used.`);
process.exitCode = problems.length > 0 ? 1 : 0;
