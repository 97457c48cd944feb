import { readdirSync, readFileSync } from 'node:fs';

import { createInstance } from 'i18next';

import { createFormats } from '../../mobile-app/utils/formats.js';

const folder = new URL('../../mobile-app/i18n/en/', import.meta.url);
const groups = readdirSync(folder)
  .filter((file) => file.endsWith('.json'))
  .map((file) => [file.replace('.json', ''), JSON.parse(readFileSync(new URL(file, folder)))]);

const t = await createInstance().init({
  lng: 'en',
  resources: { en: { translation: Object.fromEntries(groups) } },
  showSupportNotice: false,
  interpolation: { escapeValue: false },
});

/** The app's real strings, and an American phone's formats. */
export const wording = { t, formats: createFormats({ tag: 'en-US' }, t) };
