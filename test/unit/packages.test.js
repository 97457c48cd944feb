import { readFileSync } from 'node:fs';

import { groupBy } from '../../mobile-app/utils/collections.js';

const manifestIn = (folder) => JSON.parse(readFileSync(new URL(`../../${folder}/package.json`, import.meta.url)));

// With two ranges npm may install two copies, and tests would then drive one that the app does not use.
it('every package.json that lists a package asks for the same versions of it', () => {
  const listed = ['.', ...manifestIn('.').workspaces]
    .map(manifestIn)
    .flatMap(({ dependencies, devDependencies }) => Object.entries({ ...dependencies, ...devDependencies }));
  const byName = [...groupBy(listed, ([name]) => name).values()];
  expect(byName.filter((entries) => new Set(entries.map(([, range]) => range)).size > 1)).toEqual([]);
});
