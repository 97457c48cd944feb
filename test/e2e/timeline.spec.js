import { button, drag, expect, openApp, openFromDrawer, option, sheet, shown, tap, test } from './support/index.js';
import { addItems, chooseTime, saveSentence, sectionTitles, undo } from './support/planner.js';

const now = '2027-03-10T08:00';

async function openTimeline(page, ...sentences) {
  await openApp(page, { now, premium: true });
  await addItems(page, ...sentences);
  await option(page, 'Timeline').click();
}

test('check 5: events at 09–10 and 13–15 leave 13 h free', async ({ page }) => {
  await openTimeline(page, 'Standup today 9am-10am', 'Workshop today 1pm-3pm', 'Call Priya today at 11am');
  await expect(sectionTitles(page)).toHaveText('13 h free');

  await openFromDrawer(page, 'Settings');
  await tap(page, /^Day ends/);
  await chooseTime(page, '9:30 PM');
  await tap(page, 'Back');
  await expect(sectionTitles(page)).toHaveText('11 h 30 min free');
});

test('a free user sees what the timeline offers, and after buying the app opens on it', async ({ page }) => {
  await openApp(page, { now });
  await addItems(page, 'Dentist Friday at 3pm for 45 min');
  await option(page, 'Timeline').click();
  await tap(page, 'See Premium');
  await tap(page, /^Unlock for/);
  await tap(page, 'Continue');
  await expect(button(page, 'Plan my day')).toBeVisible();
  await page.reload();
  await tap(page, /^Friday, March 12/);
  await expect(button(page, /^Dentist, 3:00 – 3:45\sPM/)).toBeInViewport();
});

test('the day opens at the now-line, which moves, and a night shows on both of its days', async ({ page }) => {
  await openTimeline(page, 'Sleeper train today at 10pm for 10 hours');
  const line = page.getByRole('img', { name: /^Now/ });
  await expect(line).toBeInViewport();
  const before = await line.boundingBox();
  await page.clock.fastForward('01:00:00');
  await expect(line).toHaveAccessibleName(/^Now, 9:0/);
  expect((await line.boundingBox()).y).toBeGreaterThan(before.y + 90);

  await expect(button(page, /^Sleeper train/)).toBeAttached();
  await tap(page, /^Thursday, March 11/);
  await expect(line).toBeHidden();
  await expect(button(page, /^Sleeper train/)).toBeInViewport();
  await expect(sectionTitles(page)).toHaveText('15 h free');
});

test('tapping a free gap adds something at that time, and the “+” adds to the day in view', async ({ page }) => {
  await openTimeline(page, 'Standup today 9am-10:15am', 'Review today 11am-12pm');
  await tap(page, /^45 min free/);
  await saveSentence(page, 'Walk Juniper');
  await expect(button(page, /^Walk Juniper, 10:15/)).toBeVisible();

  await drag(page, button(page, /^Friday, March 12/), { x: -150 });
  await expect(button(page, /^Wednesday, March 17/)).toHaveAttribute('aria-pressed', 'true');
  await addItems(page, 'Brunch 9-10am');
  await expect(button(page, /^Brunch, 9:00/)).toBeVisible();
});

test('dragging moves an event, resizes it, and gives an untimed task a time', async ({ page }) => {
  await openTimeline(page, 'Standup today 9am-10am', 'Post the parcel today');
  const standup = button(page, /^Standup/);
  const hour = (await standup.boundingBox()).height;

  await drag(page, standup, { y: hour * 0.58, holdMs: 600 });
  await expect(standup).toHaveAccessibleName(/9:35 – 10:35/);

  await standup.hover({ position: { x: 100, y: hour - 6 } });
  const { x, y } = await standup.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + 100, y + hour * 1.25 - 6, { steps: 8 });
  await page.mouse.up();
  await expect(standup).toHaveAccessibleName(/9:35 – 10:50/);

  const task = button(page, /^Post the parcel/);
  const chip = await task.boundingBox();
  await drag(page, task, { y: y + (hour * 95) / 60 - chip.y - chip.height / 2 });
  await expect(task).toHaveAccessibleName(/11:00 – 11:30/);
});

test('yesterday’s task waits in today’s row, and is tall enough for a thumb once it has a time', async ({ page }) => {
  await openTimeline(page, 'Post the parcel today for 10 min');
  await page.clock.fastForward('24:00:00');
  await drag(page, button(page, 'Post the parcel · Overdue'), { y: 300 });
  const block = button(page, /^Post the parcel, \d/);
  await expect(block).toBeVisible();
  expect((await block.boundingBox()).height).toBeGreaterThanOrEqual(44);
});

test.describe('with a finger', () => {
  test.use({ hasTouch: true });

  test('a block lifts once it is held, and a repeat asks which should move', async ({ page }) => {
    await openTimeline(page, 'Standup every day 9am-10am');
    const devTools = await page.context().newCDPSession(page);
    await expect(button(page, /^Standup/)).toBeInViewport();
    const { x, y, height } = await button(page, /^Standup/).boundingBox();
    const touch = (type, ...hours) =>
      devTools.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: hours.map((hour) => ({ x: x + 50, y: y + 20 + hour * height })),
      });

    await touch('touchStart', 0);
    await expect(page.getByRole('img', { name: /^9:00/ })).toBeVisible();
    for (const hours of [0.5, 1, 1.5, 2]) await touch('touchMove', hours);
    await expect(page.getByRole('img', { name: /^11:00/ })).toBeVisible();
    await touch('touchEnd');
    await tap(page, 'Only this one');
    await expect(button(page, /^Standup, 11:00/)).toBeVisible();
    await tap(page, /^Thursday, March 11/);
    await expect(button(page, /^Standup, 9:00/)).toBeVisible();
  });
});

test('Plan my day fills the gaps ahead, names what does not fit, and can be adjusted and undone', async ({ page }) => {
  await openTimeline(page, 'Site visit today 7am-10am', 'Conference today 11am-10:45pm');
  await addItems(page, 'Order bulbs today', 'Send the invoice today !1', 'Tidy the shed today');
  await expect(button(page, 'Tidy the shed')).toBeAttached();
  await tap(page, 'Plan my day');
  await tap(page, 'Accept');
  await undo(page, '2 tasks planned');
  const waiting = page.getByRole('group', { name: 'To do' }).getByRole('button');
  await expect(waiting).toHaveCount(3);

  await tap(page, 'Plan my day');
  await expect(button(page, /^Send the invoice, 10:00 – 10:30\sAM, proposed/)).toBeVisible();
  await expect(shown(page, 'No room for: Tidy the shed')).toBeVisible();

  await tap(page, /^Order bulbs, 10:30 – 11:00\sAM, proposed/);
  await chooseTime(page, '12:00 PM');
  await expect(sheet(page)).toBeHidden();
  await tap(page, 'Accept');
  await expect(button(page, /^Order bulbs, 12:00 – 12:30\sPM$/)).toBeAttached();
  await expect(waiting).toHaveText(['Tidy the shed']);
});

test('a holiday shows in the list and on the timeline, and takes no free time', async ({ page }) => {
  await openApp(page, { now: '2027-11-25T08:00', premium: true });
  await addItems(page, 'Bake the pie today');
  await expect(shown(page, /^Thanksgiving/)).toBeVisible();
  await option(page, 'Timeline').click();
  await expect(page.getByRole('group', { name: 'All day' })).toContainText('Thanksgiving');
  await expect(sectionTitles(page)).toHaveText('16 h free');
});
