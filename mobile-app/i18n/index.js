// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import { createInstance } from 'i18next';

import { en } from './en/index.js';

export function createTranslator() {
  const i18n = createInstance();
  i18n.init({
    lng: 'en',
    resources: { en: { translation: en } },
    initAsync: false,
    showSupportNotice: false,
    // Strings are only ever drawn as text, where escaping would show.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
