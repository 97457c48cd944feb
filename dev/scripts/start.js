import { runExpo } from './expo.js';

await runExpo('dev', ['start', '--localhost', '--port', process.env.APP_PORT ?? '8081']);
