import { button, drag, expect, openApp, sheet, shown, tap, test } from './support/index.js';
import { addItems } from './support/planner.js';

test.use({ hasTouch: true });

test('a message swipes away, and a held row’s menu outlasts the finger', async ({ page, context }) => {
  await openApp(page, { now: '2027-03-10T09:30' });
  await addItems(page, 'Water the ferns today');
  await drag(page, shown(page, /^Task added/), { x: 120 });
  // Sooner than it would go by itself.
  await expect(shown(page, /^Task added/)).toBeHidden({ timeout: 5000 });

  const { x, y } = await button(page, /^Water the ferns/).boundingBox();
  const finger = await context.newCDPSession(page);
  await finger.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x: x + 20, y: y + 20 }] });
  await expect(sheet(page)).toBeVisible();
  await finger.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await tap(sheet(page), 'Duplicate');
  await expect(button(page, /^Water the ferns/)).toHaveCount(2);
});

test('a form’s complaint does not follow the person out of it', async ({ page }) => {
  await openApp(page);
  for (const step of ['Quick Add', 'Edit details']) await tap(page, step);
  await expect(sheet(page)).toBeHidden();
  await tap(page, 'Save');
  await expect(shown(page, /^Not saved yet/)).toBeVisible();
  await tap(page, 'Back');
  await expect(shown(page, /^Not saved yet/)).toBeHidden({ timeout: 5000 });
});

test('a long sheet keeps Done in view on a small phone with large text', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await openApp(page);
  await page.evaluate(() => window.standIns.textScale.set(2));
  await tap(page, 'Quick Add');
  await sheet(page).getByRole('textbox').fill('Yoga every Friday at 6pm');
  for (const name of ['Time', 'Repeat']) {
    await tap(page, new RegExp(`^${name}: `));
    const done = button(page.getByRole('dialog', { name }), 'Done');
    await expect(done).toBeInViewport({ ratio: 1 });
    await done.click();
  }
});
