// node dev/scripts/listLicences.js
// Gathers the licences of the app's packages for Settings. Run it when its dependencies change.
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';

import { groupBy, sortBy } from '../../mobile-app/utils/collections.js';
import { projectPath } from './expo.js';

/** Dependencies of the app's packages that run only while it is built. */
const BUILD_TOOLS = [
  /^@(types|bacons|napi-rs)\//,
  /^@babel\/(?!runtime)/,
  /^@expo\/(?!metro-runtime|dom-webview)/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)/,
  /^(babel-|hermes-|metro-source-map|expo-modules-autolinking|chalk|commander|glob|yargs)/,
];

/** What has a licence of its own, apart from that of any package. */
const PARTS = {
  Inter: 'mobile-app/assets/fonts/OFL.txt',
  'Adobe character maps': 'node_modules/pdfjs-dist/cmaps/LICENSE',
  'PDFium standard fonts': 'node_modules/pdfjs-dist/standard_fonts/LICENSE_FOXIT',
  'PDFium JBIG2 decoder': 'node_modules/pdfjs-dist/wasm/LICENSE_JBIG2',
  OpenJPEG: 'node_modules/pdfjs-dist/wasm/LICENSE_OPENJPEG',
};

const manifestIn = (folder) => JSON.parse(readFileSync(join(folder, 'package.json')));

/** Each paragraph on one line, for a phone to wrap. Of jszip's choice of MIT or GPL, we take the first. */
const textOf = (file) =>
  readFileSync(file, 'utf8')
    .split(/^GPL version 3\s+=+/m)[0]
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean)
    .join('\n\n');

function dependenciesOf(folder) {
  const { resolve } = createRequire(join(folder, 'package.json'));
  // With a slash, a package that is named like one of Node's own modules has paths too.
  const folderOf = (name) =>
    resolve
      .paths(`${name}/`)
      .map((path) => join(path, name))
      .find(existsSync);
  return Object.keys(manifestIn(folder).dependencies ?? {})
    .filter((name) => !BUILD_TOOLS.some((pattern) => pattern.test(name)))
    .map(folderOf);
}

function licenceIn(folder) {
  const { name, license, author } = manifestIn(folder);
  const files = readdirSync(folder).filter((file) => /^(licen[sc]e|notice)/i.test(file));
  if (files.length > 0) return { name, text: files.map((file) => textOf(join(folder, file))).join('\n\n') };
  const [by] = (author?.name ?? author ?? 'its authors').split(/ [<(]/);
  return { name, text: `Published by ${by} under the ${license} licence.` };
}

const folders = new Set(dependenciesOf(projectPath('mobile-app')));
for (const folder of folders) for (const dependency of dependenciesOf(folder)) folders.add(dependency);

const parts = Object.entries(PARTS).map(([name, file]) => ({ name, text: textOf(projectPath(file)) }));
const byName = new Map([...[...folders].map(licenceIn), ...parts].map((each) => [each.name, each]));
const byText = groupBy(
  sortBy(byName.values(), ({ name }) => name),
  ({ text }) => text,
);
const lines = [...byText].map(([text, some]) => JSON.stringify({ names: some.map(({ name }) => name), text }));
writeFileSync(projectPath('mobile-app/features/settings/licences.generated.json'), `[\n${lines.join(',\n')}\n]\n`);
