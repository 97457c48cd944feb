// Steps that browser tests, pictures and benchmarks share.

const START_TIMEOUT_MS = 300_000;

/**
 * Opens the app. `sample: null` is a fresh install, `only` names the areas to fill, and `now`
 * (such as "2027-03-10T09:30") starts the clock there, in the browser's own time zone.
 */
export async function openApp(page, { sample = 'empty', now, premium, ...rest } = {}) {
  if (now) await startClockAt(page, now);
  const query = Object.entries({ sample, premium: premium && 1, ...rest }).filter(([, value]) => value);
  await page.goto(`${process.env.APP_URL}/?${new URLSearchParams(query)}`, { timeout: START_TIMEOUT_MS });
  await phone(page).getByRole('heading').first().waitFor({ timeout: START_TIMEOUT_MS });
}

/** The clock runs on from there, through reloads. `page.clock.fastForward` moves it. */
async function startClockAt(page, moment) {
  await page.clock.install({ time: await page.evaluate((text) => new Date(text).getTime(), moment) });
}

/** The app, without the panel beside it. */
export const phone = (page) => page.locator('main.phone');

/** `scope` is the page or a part of it. A string must match the whole name. */
export const button = (scope, name) => scope.getByRole('button', { name, exact: true });

export const field = (scope, name) => scope.getByRole('textbox', { name, exact: true });

export const option = (scope, name) => scope.getByRole('radio', { name, exact: true });

/** Text that is in front. Plain getByText also finds that of covered screens and closing sheets. */
export function shown(scope, text) {
  const page = scope.page?.() ?? scope;
  return scope.getByText(text, { exact: true }).and(page.locator(':not([inert] *):visible'));
}

export const sheet = (page) => page.getByRole('dialog');

export const tap = (scope, name) => button(scope, name).click();

export const openTab = (page, name) => page.getByRole('tab', { name, exact: true }).click();

export async function openFromDrawer(page, name) {
  await tap(page, 'Open menu');
  await tap(page.getByRole('navigation'), name);
}

/** Drags from an element's middle. `holdMs` is for what must be picked up with a long press. */
export async function drag(page, locator, { x = 0, y = 0, holdMs = 0 }) {
  await locator.hover();
  const box = await locator.boundingBox();
  await page.mouse.down();
  await page.waitForTimeout(holdMs);
  await page.mouse.move(box.x + box.width / 2 + x, box.y + box.height / 2 + y, { steps: 12 });
  await page.mouse.up();
}

/** Answers the file chooser that `open()` brings up. */
export async function chooseFiles(page, open, files) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), open()]);
  await chooser.setFiles(files);
}
