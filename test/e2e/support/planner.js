import { button, expect, field, option, sheet, tap } from './index.js';

/** Adds each sentence through Quick Add. */
export async function addItems(page, ...sentences) {
  for (const sentence of sentences) {
    await tap(page, 'Quick Add');
    await saveSentence(page, sentence);
  }
}

export async function saveSentence(page, sentence) {
  await field(page, 'What’s the plan?').fill(sentence);
  await tap(sheet(page), 'Save');
  await expect(sheet(page)).toBeHidden();
}

/** Taps Undo on the toast that says this, and not on an earlier one. */
export const undo = (page, message) => tap(page.getByRole('status').filter({ hasText: message }), 'Undo');

export const checkbox = (page, name) => page.getByRole('checkbox', { name, exact: true });

export const sectionTitles = (page) => page.getByRole('heading', { level: 2 });

/** Answers an open time picker with a time such as "3:15 PM". */
export async function chooseTime(page, time) {
  const [hour, minute, half] = time.split(/[: ]/);
  await option(page, half).click();
  await option(page.getByRole('radiogroup', { name: 'Hour' }), hour).click();
  await option(page.getByRole('radiogroup', { name: 'Minute' }), minute).click();
  await button(sheet(page), 'Done').click();
}
