// No compiler for either language runs without a platform SDK, so this checks their grammar only.
import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { setFlagsFromString } from 'node:v8';

// V8 would go on optimising the grammars long after the tests, and keep the process from exiting.
setFlagsFromString('--liftoff-only');

const require = createRequire(import.meta.url);
const { Language, Parser } = require('web-tree-sitter');

const APP = new URL('../../../mobile-app/', import.meta.url);
const nativeFiles = ['modules/', 'targets/'].flatMap((folder) =>
  readdirSync(new URL(folder, APP), { recursive: true }).map((file) => folder + file),
);

function faultsIn(node) {
  if (node.isError || node.isMissing) return [`Line ${node.startPosition.row + 1}: ${node.text || node.type}`];
  return node.hasError ? node.children.flatMap(faultsIn) : [];
}

describe.each([
  ['swift', '.swift', 'func broken( { }'],
  ['kotlin', '.kt', 'fun broken( { }'],
])('%s', (language, extension, brokenCode) => {
  let parser;
  const faultsOf = (code) => faultsIn(parser.parse(code).rootNode);

  beforeAll(async () => {
    await Parser.init();
    const grammar = readFileSync(require.resolve(`tree-sitter-wasms/out/tree-sitter-${language}.wasm`));
    parser = new Parser().setLanguage(await Language.load(new Uint8Array(grammar)));
  });

  it('notices a mistake', () => expect(faultsOf(brokenCode)).not.toEqual([]));

  it.each(nativeFiles.filter((file) => file.endsWith(extension)))('%s parses', (file) => {
    expect(faultsOf(readFileSync(new URL(file, APP), 'utf8'))).toEqual([]);
  });
});
