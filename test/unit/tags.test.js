import { createTagDirectory } from '../../mobile-app/features/tags/model/index.js';
import { deleteTag, ensureTags, loadTags, mergeTag, renameTag } from '../../mobile-app/features/tags/services/index.js';
import { createTestVault } from '../support/testVault.js';

const namesOf = async (vault, ids) => (await loadTags(vault)).of(ids).map(({ name }) => name);

it('makes one tag of a name however it is typed', async () => {
  const { vault } = await createTestVault();
  expect(await ensureTags(vault, ['Café', '#CAFE\u0301 ', '#', ''])).toHaveLength(1);
});

it('carries a merge, a rename and a deletion to whatever holds the old ids', async () => {
  const { vault } = await createTestVault();
  const [yard, garden, work] = await ensureTags(vault, ['yard', 'garden', 'work']);
  await mergeTag(vault, yard, garden);
  await renameTag(vault, garden, 'outdoors');
  expect(await namesOf(vault, [yard, garden, work])).toEqual(['outdoors', 'work']);
  const { undo } = await deleteTag(vault, garden);
  expect(await namesOf(vault, [yard, work])).toEqual(['work']);
  await undo();
  expect(await namesOf(vault, [yard])).toEqual(['outdoors']);
});

it('shows as one the tags that two phones named alike, or merged into each other', () => {
  const tags = createTagDirectory([
    { id: 'a', name: 'Home' },
    { id: 'b', name: 'home' },
    { id: 'c', name: 'yard', mergedInto: 'd' },
    { id: 'd', name: 'garden', mergedInto: 'c' },
  ]);
  expect(tags.all.map(({ name }) => name)).toEqual(['Home', 'yard']);
  expect([tags.has(['b'], 'a'), tags.has(['d'], 'c'), tags.has(['a'], 'c')]).toEqual([true, true, false]);
});
