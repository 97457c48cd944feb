import { readFileSync } from 'node:fs';

import { groupBy } from '../../mobile-app/utils/collections.js';

const readJson = (path) => JSON.parse(readFileSync(new URL(`../../${path}`, import.meta.url)));
const manifestIn = (folder) => readJson(`${folder}/package.json`);

it('Settings has a licence for each of the app’s packages, or else dev/scripts/listLicences.js must be run', () => {
  const listed = readJson('mobile-app/features/settings/licences.generated.json').flatMap(({ names }) => names);
  const unlisted = Object.keys(manifestIn('mobile-app').dependencies).filter((name) => !listed.includes(name));
  // This one only builds the iOS project.
  expect(unlisted).toEqual(['@bacons/apple-targets']);
});

// With two ranges npm may install two copies, and tests would then drive one that the app does not use.
it('every package.json that lists a package asks for the same versions of it', () => {
  const listed = ['.', ...manifestIn('.').workspaces]
    .map(manifestIn)
    .flatMap(({ dependencies, devDependencies }) => Object.entries({ ...dependencies, ...devDependencies }));
  const byName = [...groupBy(listed, ([name]) => name).values()];
  expect(byName.filter((entries) => new Set(entries.map(([, range]) => range)).size > 1)).toEqual([]);
});
