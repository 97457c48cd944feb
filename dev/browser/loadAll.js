import { readdirSync } from 'node:fs';

/** `[name, default export]` for each module in a folder, or for those named in `only`. */
export async function loadAll(folderUrl, only = []) {
  const names = readdirSync(folderUrl)
    .filter((file) => file.endsWith('.js'))
    .map((file) => file.slice(0, -3));
  const wanted = names.filter((name) => only.length === 0 || only.includes(name));
  return Promise.all(wanted.map(async (name) => [name, (await import(new URL(`${name}.js`, folderUrl))).default]));
}
