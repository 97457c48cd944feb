// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import { createInstance } from 'i18next';

import { en } from './en/index.js';

/** The words are English. Their figures, such as `{{count, number}}`, follow the phone's `localeTag`. */
export function createTranslator(localeTag = 'en') {
  const i18n = createInstance();
  i18n.init({
    lng: 'en',
    resources: { en: { translation: en } },
    initAsync: false,
    showSupportNotice: false,
    // Strings are only ever drawn as text, where escaping would show.
    interpolation: { escapeValue: false, defaultVariables: { locale: localeTag } },
  });
  return i18n;
}
