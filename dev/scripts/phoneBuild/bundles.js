import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { runExpo } from '../expo.js';
import { checkWebViewPages } from './webViewPages.js';

// Hermes's compiler has no build for Linux on Arm.
const HAS_COMPILER = !(process.platform === 'linux' && process.arch === 'arm64');
const ONLY_FOR_WEB_VIEWS = /node_modules\/(@tiptap\/|prosemirror-view\/|pdfjs-dist\/legacy\/|react-dom\/)/;

const isDevOrTest = (source) => !source.includes('node_modules') && /(^|\/)(dev|test)\//.test(source);

/** Bundles as Xcode and Gradle do for a release. @returns {Promise<string[]>} The bundle's source files. */
async function embed(platform, folder) {
  const options = {
    platform,
    dev: false,
    minify: false,
    bytecode: HAS_COMPILER,
    'bundle-output': join(folder, 'main.bundle'),
    'sourcemap-output': join(folder, 'main.map'),
    'assets-dest': folder,
  };
  const flags = Object.entries(options).flatMap(([name, value]) => [`--${name}`, String(value)]);
  await runExpo('mobile-app', ['export:embed', ...flags]);
  return JSON.parse(readFileSync(options['sourcemap-output'])).sources;
}

/** Makes both bundles, and checks what is in them and beside them. */
export async function checkBundles(output) {
  for (const platform of ['ios', 'android']) {
    const sources = await embed(platform, join(output, platform));
    const strays = sources.filter((source) => isDevOrTest(source) || ONLY_FOR_WEB_VIEWS.test(source));
    assert(
      sources.some((source) => source.endsWith('createApp.jsx')),
      `The ${platform} bundle lacks the app`,
    );
    assert(strays.length === 0, `The ${platform} bundle holds:\n${strays.join('\n')}`);
    console.log(`${platform}: ${sources.length} modules, and none from dev/, test/ or a WebView's libraries.`);
    await checkWebViewPages(join(output, platform, 'www.bundle'));
  }
}
