import { button, expect, expectNothingInTheClear, field, openApp, openTab, shown, tap, test } from './support/index.js';

const promptsSent = (page) => page.evaluate(() => window.standIns.aiEngine.prompts.length);
const setAi = (page, state) => page.evaluate((value) => window.standIns.aiEngine.state.set(value), state);
const allowance = (page, left) => shown(page, `${left} of 10 free AI actions left today`);

async function say(page, text) {
  await field(page, 'Message').fill(text);
  await tap(page, 'Send');
}

async function askAboutEntry(page, action) {
  await tap(page, 'Writing companion');
  await tap(page, action);
}

test.beforeEach(async ({ page }) => {
  await openApp(page, { now: '2027-03-10T20:00' });
  await openTab(page, 'Journal');
});

test('check 6: a free user’s eleventh AI action shows the quota message and runs nothing', async ({ page }) => {
  await tap(page, 'Daily Chat');
  for (let action = 1; action <= 10; action += 1) {
    await say(page, `Thought number ${action}`);
    await expect(allowance(page, 10 - action)).toBeVisible();
  }
  await say(page, 'And a last one');
  await expect(shown(page, /You’ve used today’s 10 free AI actions/)).toBeVisible();
  await tap(page, 'Not now');

  await say(page, 'Or two');
  await expect(page.getByRole('log')).toContainText('Or two');
  await field(page, 'Message').fill('Never sent');
  await tap(page, 'Make entry');
  await expect(field(page, 'Entry text')).toContainText(/Thought number 1.*And a last one.*Or two.*Never sent/);
  await expect(field(page, 'Entry text').locator('p')).toHaveCount(13);
  await tap(page, 'Weather');
  await tap(page, 'Use my location');
  await expect(button(page, /^Weather: Partly cloudy/)).toBeVisible();
  await tap(page, 'Made from a chat');
  await expect(button(page, 'Open its entry')).toBeVisible();
  expect(await promptsSent(page)).toBe(10);
});

test('a chat is saved as it goes, encrypted, and resumes after a reload', async ({ page }) => {
  await tap(page, 'Daily Chat');
  await say(page, 'We found chanterelles');
  await expect(shown(page, /stayed with you most/)).toBeVisible();
  await page.reload();
  await openTab(page, 'Journal');
  await tap(page, 'Daily Chat');
  await expect(page.getByRole('log')).toContainText(/We found chanterelles.*stayed with you most/);
  await expect(allowance(page, 9)).toBeVisible();
  await expectNothingInTheClear(page, ['We found chanterelles']);
});

test('the writer keeps a question and discards a reflection, and a cancelled action is free', async ({ page }) => {
  await tap(page, 'New entry');
  await field(page, 'Entry text').fill('Walked to the weir.');
  await tap(page, 'Ask me more about this');
  await button(page, 'Add to entry').evaluate((keep) => [keep.click(), keep.click()]);
  await expect(field(page, 'Entry text').locator('blockquote')).toHaveText(
    'What part of that has stayed with you most?',
  );
  await expect(field(page, 'Entry text')).toBeFocused();
  await page.keyboard.type('The heron.');
  await expect(field(page, 'Entry text').locator('blockquote + p')).toHaveText('The heron.');
  await askAboutEntry(page, 'Reflect on this entry');
  await tap(page, 'Discard');
  await expect(field(page, 'Entry text')).not.toContainText('You notice');

  await setAi(page, 'slow');
  await askAboutEntry(page, 'Summarise this entry');
  await tap(page, 'Cancel');
  await tap(page, 'Writing companion');
  await expect(allowance(page, 8)).toBeVisible();
});

test('on a phone without AI the buttons say so', async ({ page }) => {
  await setAi(page, 'absent');
  await tap(page, 'New entry');
  await tap(page, 'Writing companion');
  await expect(button(page, /^Ask me more.*not available on this phone/)).toBeDisabled();
});
