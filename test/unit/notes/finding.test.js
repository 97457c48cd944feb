import { findTaggedNotes, loadDirectory, searchNotes } from '../../../mobile-app/features/notes/services/index.js';
import { ensureTags } from '../../../mobile-app/features/tags/services/index.js';
import { createNotebook } from './support.js';

const titlesOf = (hits) => hits.map(({ title }) => title);

test('a quoted phrase must stand as it is written, in the title or the text', async () => {
  const { vault, add } = await createNotebook();
  await add('Beds', 'A rain garden by the gate');
  await add('Weather', 'The garden needs rain');
  await add('Rain garden');
  expect(titlesOf(await searchNotes(vault, '"rain garden"', { limit: 9 }))).toEqual(['Rain garden', 'Beds']);
});

test('a link with an alias means the note before the bar, unless a title has the bar too', async () => {
  const { vault, add } = await createNotebook();
  const ids = [await add('Plans'), await add('Plans | 2027')];
  await add('', 'Untitled');
  const { titled } = await loadDirectory(vault);
  expect(['Plans|what is next', 'Plans | 2027', '|x'].map((title) => titled(title)?.id)).toEqual([...ids, undefined]);
});

test('a note is found by its tag, and by the tag’s name', async () => {
  const { vault, add } = await createNotebook();
  const tagIds = await ensureTags(vault, ['Recipes']);
  await add('Dal', 'Red lentils', { tagIds });
  await add('Shopping', 'Red lentils');
  expect(titlesOf(await searchNotes(vault, 'recipe lentils', { limit: 9 }))).toEqual(['Dal']);
  expect(await findTaggedNotes(vault, tagIds[0], { limit: 9 })).toMatchObject([{ snippet: { text: 'Red lentils' } }]);
});
