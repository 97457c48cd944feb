// Builds all of the phone app that needs no platform SDK: both bundles and both native projects.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { projectPath, runExpo } from './expo.js';

const OUTPUT = projectPath('mobile-app/dist');

// Hermes's compiler has no build for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
await runExpo('mobile-app', [
  'export',
  '-p',
  'ios',
  '-p',
  'android',
  '--source-maps',
  '--output-dir',
  OUTPUT,
  ...bytecode,
]);

const sources = readdirSync(OUTPUT, { recursive: true })
  .filter((file) => file.endsWith('.map'))
  .flatMap((file) => JSON.parse(readFileSync(join(OUTPUT, file))).sources)
  .filter((source) => !source.includes('node_modules'));

if (!sources.some((source) => source.endsWith('createApp.jsx'))) throw new Error('The source maps do not list the app');
const strays = sources.filter((source) => /(^|\/)(dev|test)\//.test(source));
if (strays.length > 0) throw new Error(`A phone bundle holds:\n${strays.join('\n')}`);
console.log(`None of the ${new Set(sources).size} project files in the phone bundles is from dev/ or test/.`);

await runExpo('mobile-app', ['prebuild', '--no-install']);
