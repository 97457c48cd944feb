import { createTranslator } from '../../mobile-app/i18n/index.js';

test.each([
  ['en-US', '1,234 selected'],
  ['de-DE', '1.234 selected'],
])('in %s, English words carry the phone’s own figures', (localeTag, words) => {
  expect(createTranslator(localeTag).t('common.selection.count', { count: 1234 })).toBe(words);
});
