import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { runExpo } from '../expo.js';

// Hermes's compiler has no build for Linux on Arm.
const BYTECODE = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
const ONLY_FOR_WEB_VIEWS = /node_modules\/(@tiptap\/|prosemirror-view\/|pdfjs-dist\/legacy\/|react-dom\/)/;

const isDevOrTest = (source) => !source.includes('node_modules') && /(^|\/)(dev|test)\//.test(source);

/** Exports both bundles, and checks what is in them. */
export async function checkBundles(output) {
  await runExpo('mobile-app', ['export', '--source-maps', '--output-dir', output, ...BYTECODE]);

  for (const platform of ['ios', 'android']) {
    const folder = join(output, '_expo/static/js', platform);
    const sources = readdirSync(folder)
      .filter((file) => file.endsWith('.map'))
      .flatMap((file) => JSON.parse(readFileSync(join(folder, file))).sources);
    const strays = sources.filter((source) => isDevOrTest(source) || ONLY_FOR_WEB_VIEWS.test(source));
    assert(
      sources.some((source) => source.endsWith('createApp.jsx')),
      `The ${platform} bundle lacks the app`,
    );
    assert(strays.length === 0, `The ${platform} bundle holds:\n${strays.join('\n')}`);
    console.log(`${platform}: ${sources.length} modules, and none from dev/, test/ or a WebView's libraries.`);
  }
}
