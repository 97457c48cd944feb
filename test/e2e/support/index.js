import { expect, test as base } from '@playwright/test';

export * from '../../../dev/browser/driver.js';
export { expect };

/** Any uncaught error in the page fails the test. */
export const test = base.extend({
  async page({ page }, runTest) {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.stack));
    await runTest(page);
    expect(errors).toEqual([]);
  },
});

/** Runs in the page: every byte in its files, IndexedDB and web storage, one character to a byte. */
async function readAllStorage() {
  const asText = (bytes) => Array.from(bytes, (byte) => String.fromCharCode(byte)).join('');
  const settled = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));

  async function flatten(value) {
    if (value instanceof Blob) return asText(await value.bytes());
    if (value instanceof ArrayBuffer || ArrayBuffer.isView(value)) return flatten(new Blob([value]));
    if (value instanceof FileSystemFileHandle) return flatten(await value.getFile());
    if (value instanceof FileSystemDirectoryHandle) return flatten(await Array.fromAsync(value.values()));
    if (value && typeof value === 'object')
      return (await Promise.all(Object.entries(value).flat().map(flatten))).join('\n');
    return flatten(new Blob([String(value)]));
  }

  const stored = [await navigator.storage.getDirectory(), { ...localStorage }, { ...sessionStorage }];
  for (const { name } of await indexedDB.databases()) {
    const database = await settled(indexedDB.open(name));
    for (const store of database.objectStoreNames)
      stored.push(await settled(database.transaction(store).objectStore(store).getAll()));
    database.close();
  }
  return flatten(stored);
}

/** Asserts that none of the secrets (text or bytes) is anywhere in what the browser has stored. */
export async function expectNothingInTheClear(page, secrets) {
  const stored = await page.evaluate(readAllStorage);
  expect(stored.includes('SQLite format 3'), 'the database was among what was read').toBe(true);
  for (const secret of secrets) {
    const bytes = Buffer.from(secret);
    // Base64 spells the same bytes in three ways, by where they start.
    const inBase64 = [0, 1, 2]
      .map((skip) => bytes.subarray(skip).toString('base64').slice(0, -4))
      .filter(({ length }) => length >= 8);
    const spellings = [bytes.toString('latin1'), ...inBase64];
    expect(
      spellings.filter((spelling) => stored.includes(spelling)),
      `${secret} is stored in the clear`,
    ).toEqual([]);
  }
}
