import { addMessage, loadChat, makeEntryFromChat } from '../../../mobile-app/features/journalAi/services/index.js';
import { moveToTrash } from '../../../mobile-app/features/trash/services/index.js';
import { createTestVault } from '../../support/testVault.js';

const CHAT = { id: 'evening', day: '2027-03-09' };

it('offers a message for an entry only once, unless that entry is deleted', async () => {
  const { vault, clock } = await createTestVault();
  await addMessage(vault, CHAT, 'user', 'Tiled the wall');
  const entryId = await makeEntryFromChat(vault, await loadChat(vault, CHAT), 'I tiled the wall.', clock.now());
  await addMessage(vault, CHAT, 'user', 'Then it rained');
  expect(await loadChat(vault, CHAT)).toMatchObject({ entryId, unused: [{ text: 'Then it rained' }] });

  await moveToTrash(vault, 'entry', entryId, clock.now());
  expect(await loadChat(vault, CHAT)).toMatchObject({ entryId: null, unused: { length: 2 } });
});
