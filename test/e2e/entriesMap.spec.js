import {
  button,
  drag,
  expect,
  expectNothingInTheClear,
  field,
  openApp,
  openTab,
  option,
  shown,
  tap,
  test,
} from './support/index.js';

const setLocationPermission = (page, status) =>
  page.evaluate((value) => window.standIns.permissions.knobs.location.set(value), status);

async function startEntry(page, text) {
  await openTab(page, 'Journal');
  await tap(page, 'New entry');
  await field(page, 'Entry text').fill(text);
}

test('a cluster zooms in, a pin leads to its entry, and coming back keeps the view', async ({ page }) => {
  await openApp(page, { sample: 'week', only: 'journal', now: '2027-03-10T20:00' });
  await openTab(page, 'Journal');
  await option(page, 'Map').click();
  await tap(page, /^2 entries around/);
  const pin = button(page, /^1 entry at Alfama/);
  await pin.click();
  const before = await pin.boundingBox();
  await tap(page, /^Lisbon, at last/);
  await expect(field(page, 'Entry text')).toContainText('Lisbon, at last');
  await tap(page, 'Back');
  await expect(button(page, /^Lisbon, at last/)).toBeVisible();
  expect((await pin.boundingBox()).x).toBeCloseTo(before.x, -1);
});

test('the map lists what is in view, and follows a search to somewhere else', async ({ page }) => {
  await openApp(page, { sample: 'week', only: 'journal', now: '2027-03-10T20:00' });
  await openTab(page, 'Journal');
  await option(page, 'Map').click();
  await tap(page, /^2 entries around/);
  await tap(page, '2 entries here');
  await expect(button(page, /^Ferns taller than Theo/)).toBeVisible();
  await tap(page, 'Close');
  await tap(page, 'Show every pin');
  await tap(page, /^2 entries around/);
  await field(page, 'Search your journal').fill('sunrise');
  await expect(button(page, '1 entry at Forest Park')).toBeVisible();
});

test('a place that was named on an unmoved world map gets no pin, and its entry is counted', async ({ page }) => {
  await openApp(page);
  await setLocationPermission(page, 'denied');
  await startEntry(page, 'Sunday lunch');
  await tap(page, 'Add a place');
  await tap(page, 'Drop a pin');
  await field(page, 'Place name').fill('Gran’s');
  await tap(page, 'Save place');
  await expect(button(page, 'Place: Gran’s')).toBeVisible();
  await tap(page, 'Back');
  await option(page, 'Map').click();
  await tap(page, '1 without a place');
  await expect(button(page, /^Sunday lunch/)).toBeVisible();
});

test('with location denied, a dropped pin still gives an entry a named place', async ({ page }) => {
  await openApp(page);
  await setLocationPermission(page, 'denied');
  await startEntry(page, 'Dunes as far as we could see');
  await tap(page, 'Add a place');
  await expect(button(page, 'Open settings')).toBeVisible();
  await expect(button(page, 'Current location')).toBeHidden();
  await tap(page, 'Drop a pin');
  await field(page, 'Place name').fill('The night camp');
  await expect(button(page, 'Zoom in')).toBeVisible();
  await drag(page, page.getByRole('dialog'), { x: 80, y: -120 });
  await expect(shown(page, /°S .*°W$/)).toBeVisible();
  await tap(page, 'Save place');
  await expect(button(page, 'Place: The night camp')).toBeVisible();
  await tap(page, 'Back');
  await expect(button(page, /^Dunes as far/)).toBeVisible();

  await page.reload();
  await openTab(page, 'Journal');
  await option(page, 'Map').click();
  await expect(button(page, '1 entry at The night camp')).toBeVisible();
  await expectNothingInTheClear(page, ['The night camp']);
});

test('a template takes the place and weather of a spot never visited', async ({ page }) => {
  await openApp(page);
  await setLocationPermission(page, 'granted');
  await openTab(page, 'Journal');
  await tap(page, 'Template');
  await option(page, 'Travel day').click();
  await tap(page, 'Use this template');
  await expect(field(page, 'Entry text')).toContainText('45.52°N 122.68°W · Partly cloudy');
});

test('a new entry gets the place and weather of here and now, and loses them when backdated', async ({ page }) => {
  await openApp(page, { now: '2027-03-10T20:00' });
  await setLocationPermission(page, 'granted');
  await startEntry(page, 'Rain at last');
  await expect(button(page, 'Weather: Partly cloudy, 57°F')).toBeVisible();
  await expect(button(page, 'Place: 45.52°N 122.68°W')).toBeVisible();
  await tap(page, /^Date:/);
  await tap(page, 'Yesterday');
  await expect(button(page, 'Add a place')).toBeVisible();

  await tap(page, 'Weather');
  await option(page, 'Rain').click();
  await tap(page, 'Done');
  await tap(page, 'Steps and sleep');
  await expect(button(page, 'Weather: Rain, 59°F')).toBeVisible();
  await expect(button(page, /^[\d,]+ steps$/)).toBeVisible();
});
