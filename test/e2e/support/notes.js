import { button, expect, field, openApp, openTab, tap } from './index.js';

export const noteText = (page) => field(page, 'Note text');

export async function openNotes(page, options) {
  await openApp(page, { now: '2027-03-10T09:30', only: 'notes', ...options });
  await openTab(page, 'Notes');
}

/** Leaves the caret in the text. */
export async function beginNote(page, title, text = '') {
  await tap(page, 'New note');
  await expect(field(page, 'Title')).toBeFocused();
  await field(page, 'Title').fill(title);
  await page.keyboard.press('Enter');
  await expect(noteText(page)).toBeFocused();
  await page.keyboard.type(text);
}

export async function backToList(page) {
  await tap(page, 'Back');
  await expect(button(page, 'New note')).toBeVisible();
}

export async function reopenAfterReload(page, title) {
  await backToList(page);
  await page.reload();
  await openTab(page, 'Notes');
  await tap(page, title);
  await expect(noteText(page)).toBeVisible();
}

/** @param {Object<string, string>} contents By their types. */
export const paste = (page, contents) =>
  noteText(page).evaluate((element, entries) => {
    const clipboardData = new DataTransfer();
    for (const entry of entries) clipboardData.setData(...entry);
    element.dispatchEvent(new ClipboardEvent('paste', { clipboardData, bubbles: true, cancelable: true }));
  }, Object.entries(contents));

export async function fromMenu(page, action) {
  await tap(page, 'More');
  await tap(page.getByRole('dialog'), action);
}
