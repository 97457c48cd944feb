// Builds and checks all of the phone app that needs no platform SDK. Everything goes into build/phone.
import { rmSync } from 'node:fs';

import { projectPath } from './expo.js';
import { checkBundles } from './phoneBuild/bundles.js';
import { checkNativeProjects } from './phoneBuild/nativeProjects.js';

rmSync(projectPath('build/phone'), { recursive: true, force: true });
await checkNativeProjects('build/phone/app');
await checkBundles(projectPath('build/phone/bundles'));
