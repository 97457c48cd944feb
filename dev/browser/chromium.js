import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const candidates = process.env.PATH.split(delimiter).flatMap((folder) => NAMES.map((name) => join(folder, name)));
  const found = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!found)
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to a Chromium or Chrome program.');
  return found;
}

export const launchOptions = () => ({
  executablePath: findChromium(),
  args: ['--use-fake-device-for-media-stream', '--use-fake-ui-for-media-stream', '--disable-gpu', '--disable-quic'],
});

export const PHONE = { viewport: { width: 390, height: 844 }, locale: 'en-US', timezoneId: 'America/New_York' };
