// Steps that the sync tests and the sync tour share.
import { field, openFromDrawer, tap } from './driver.js';

export const syncKeyCard = (page) => page.getByRole('group', { name: 'Sync key' });

export const syncState = (page, name) => page.getByRole('heading', { name, exact: true });

export async function openSyncSetUp(page) {
  await openFromDrawer(page, 'Settings');
  await tap(page, /^Set up sync/);
}

export async function askForCode(page, server, email) {
  await field(page, 'Server address').fill(server.address);
  await field(page, 'Email').fill(email);
  await tap(page, 'Send me a code');
  await field(page, 'Code').waitFor();
}

export const enterCode = (page, code) => field(page, 'Code').fill(code);

export async function signIn(page, server, email) {
  await askForCode(page, server, email);
  await enterCode(page, server.codeFor(email));
}

export async function turnOnSync(page, phoneName) {
  await field(page, 'Name for this phone').fill(phoneName);
  await tap(page, 'Turn on sync');
}

/** Gives the new key, having said that it is written down. */
export async function writeDownKey(page) {
  await page.getByRole('switch', { name: 'I’ve written it down' }).click();
  return syncKeyCard(page).innerText();
}
