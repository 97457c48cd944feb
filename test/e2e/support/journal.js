import { expect, field, openApp, openTab, tap } from './index.js';

/** A Wednesday evening. */
const JOURNAL_NOW = '2027-03-10T19:00';

export const entryText = (page) => field(page, 'Entry text');

export async function openJournal(page, options) {
  await openApp(page, { now: JOURNAL_NOW, only: 'journal', ...options });
  await openTab(page, 'Journal');
}

export async function startEntry(page, text = '') {
  await tap(page, 'New entry');
  await expect(entryText(page)).toBeFocused();
  await page.keyboard.type(text);
}
