import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

export const projectPath = (path) => fileURLToPath(new URL(`../../${path}`, import.meta.url));

const EXPO = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs Expo's command line in a workspace, offline and without telemetry. */
export async function runExpo(workspace, parameters) {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  // An export lists hundreds of assets. Its errors still show.
  const stdio = ['inherit', parameters[0].startsWith('export') ? 'ignore' : 'inherit', 'inherit'];
  const child = spawn(process.execPath, [EXPO, ...parameters], { cwd: projectPath(workspace), env, stdio });
  process.once('exit', () => child.kill());
  const [code] = await once(child, 'exit');
  if (code) throw new Error(`expo ${parameters[0]} failed`);
}
