import { createMailSender } from './services/mailSender.js';
import { serveUntilStopped } from './server.js';
import { readSettings } from './settings.js';

const { settings, problems } = readSettings(process.env);

if (problems) {
  console.error(problems.join('\n'));
  process.exitCode = 1;
} else {
  await serveUntilStopped({ ...settings, sender: createMailSender(settings) });
}
