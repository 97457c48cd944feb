import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

/** Both hemispheres, a half-hour clock change, a change at midnight, and both sides of the date line. */
export const TIME_ZONES = [
  'America/New_York',
  'Europe/Berlin',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];

/**
 * Runs `work(module, input)` in a Node process of that time zone, which Jest cannot change for
 * itself. `work` travels as source, so it can use only its arguments, and JSON comes back.
 * @param {string} modulePath From the project's root.
 */
export async function inTimeZone(timeZone, modulePath, work, input = null) {
  const url = new URL(`../../${modulePath}`, import.meta.url);
  const source = `console.log(JSON.stringify(await (${work})(await import(${JSON.stringify(url)}), ${JSON.stringify(input)})))`;
  const options = { env: { ...process.env, TZ: timeZone }, maxBuffer: 1e8 };
  const { stdout } = await promisify(execFile)(process.execPath, ['--input-type=module', '--eval', source], options);
  return JSON.parse(stdout);
}
