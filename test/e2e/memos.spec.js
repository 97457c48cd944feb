import { openEntry, recordMemo, recordUntil } from '../../dev/browser/mediaSteps.js';
import { m4aOf } from '../../mobile-app/utils/audio/index.js';
import { sourceOfBytes } from '../../mobile-app/utils/bytes.js';
import { adtsOf, SILENT_FRAME } from '../support/adts.js';
import { button, expect, expectNothingInTheClear, field, openApp, openTab, shown, tap, test } from './support/index.js';

const slider = (page, title) => page.getByRole('slider', { name: `Position in ${title}` });
const secondsOf = (page, title, which) => async () =>
  Number(await slider(page, title).getAttribute(`aria-value${which}`));
const setCall = (page, isOn) => page.evaluate((value) => window.standIns.recorder.isOnCall.set(value), isOn);

test('a memo goes on through a pause, a call and writing, and plays after a reload, encrypted', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Journal');
  await tap(page, 'Voice');
  await recordUntil(page, 2);
  await tap(page, 'Pause');
  await tap(page, 'Resume');
  await setCall(page, true);
  await expect(shown(page, 'Paused for a call')).toBeVisible();
  await setCall(page, false);
  await tap(page, 'Resume');
  await recordUntil(page, 5);
  await tap(page, 'Keep writing');
  await field(page, 'Entry text').fill('Dawn chorus');
  await expect(shown(page, /2 words · Saved/)).toBeVisible();
  await tap(page, 'Voice memo: Recording');
  await tap(page, 'Done');
  await tap(page, 'Rename Voice memo');
  await field(page, 'Title').fill('Blackbird in the quince');
  await tap(page, 'Save');
  await expect(button(page, /^Play Blackbird/)).toBeVisible();

  await page.reload();
  await openEntry(page, /^Dawn chorus/);
  await tap(page, /^Play Blackbird/);
  await expect.poll(secondsOf(page, 'Blackbird', 'now'), { intervals: [100] }).toBeGreaterThan(0);
  await expectNothingInTheClear(page, ['Blackbird in the quince', 'OpusHead']);
});

test('a recording cut short by a crash is in its entry at the next launch', async ({ page }) => {
  await openApp(page);
  await openEntry(page);
  await field(page, 'Entry text').fill('Dawn chorus');
  await expect(shown(page, /2 words · Saved/)).toBeVisible();
  await tap(page, 'Record a memo');
  await recordUntil(page, 5);
  await page.reload();
  await openEntry(page, /^Dawn chorus/);
  await expect.poll(secondsOf(page, 'Voice memo', 'max')).toBeGreaterThanOrEqual(1);
});

test('playback is scrubbed, skipped and sped up, keeps its place, and plays one at a time', async ({ page }) => {
  await openApp(page, { sample: 'week', only: 'journal' });
  await openEntry(page, /^The tiles came/);
  await recordMemo(page, 2);
  const position = secondsOf(page, 'Theo', 'now');
  await slider(page, 'Theo').click();
  await expect.poll(position).toBeGreaterThan(19);
  const middle = await position();
  await tap(page, 'Back 15 seconds');
  await expect.poll(position).toBe(middle - 15);
  for (const speed of ['1', '1.5', '2']) await tap(page, `Speed: ${speed}×`);

  await tap(page, /^Play Theo/);
  await expect.poll(position).toBeGreaterThan(middle - 15);
  await tap(page, 'Play Voice memo 2');
  await expect(button(page, /^Play Theo/)).toBeVisible();
  const stoppedAt = await position();
  await tap(page, 'Back');
  await openEntry(page, /^The tiles came/);
  await expect.poll(position).toBe(stoppedAt);
});

test('a real decoder reads the M4A made from a phone’s cut-off recording', async ({ page }) => {
  test.skip(
    !(await page.evaluate(() => new Audio().canPlayType('audio/mp4; codecs="mp4a.40.2"'))),
    'This Chromium has no AAC',
  );
  const m4a = await m4aOf(sourceOfBytes(adtsOf(Array(432).fill(SILENT_FRAME)).slice(0, -2)));
  const duration = await page.evaluate(
    async (bytes) =>
      (await new OfflineAudioContext(1, 1, 44100).decodeAudioData(Uint8Array.from(bytes).buffer)).duration,
    [...(await m4a.read(0, m4a.size))],
  );
  expect(duration).toBeCloseTo(m4a.durationSec, 0);
});
