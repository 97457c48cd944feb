import { sortBy } from '../../../utils/collections.js';
import { blankEntry } from '../../journal/model/index.js';
import { saveEntry } from '../../journal/services/index.js';
import { paragraphsOf } from '../model/index.js';

/** Every chat as `{ id, day, opening, hasEntry }`, newest first. */
export async function loadChatRows(vault) {
  const rows = [...(await vault.digest('chat', 'row')).values()].flatMap(Object.entries);
  return sortBy(
    rows.map(([id, row]) => ({ id, ...row })),
    ({ day }) => day,
  ).reverse();
}

/** A chat, which need not be stored yet. While its entry exists, only the messages since then are `unused`. */
export async function loadChat(vault, { id, day }) {
  const chat = (await vault.get('chat', id)) ?? { id, day, messages: [], entryId: null };
  const entry = chat.entryId && (await vault.get('entry', chat.entryId));
  return entry && !entry.trashedAt
    ? { ...chat, unused: chat.messages.slice(chat.usedCount) }
    : { ...chat, entryId: null, unused: chat.messages };
}

/** Adds to a chat as it is stored, which this creates if need be. */
export const addMessage = (vault, { id, day }, role, text) =>
  vault.write(async (transaction) => {
    const { messages = [] } = (await transaction.get('chat', id)) ?? {};
    return transaction.save('chat', { id, day, messages: [...messages, { role, text }] });
  });

/** Stores `text` as an entry on the chat's day, links the two, and gives the entry's id. */
export async function makeEntryFromChat(vault, chat, text, now) {
  const id = vault.newId();
  await vault.write(async (transaction) => {
    await saveEntry(transaction, {
      ...blankEntry({ id, now, day: chat.day }),
      body: { type: 'doc', content: paragraphsOf(text) },
      chatId: chat.id,
    });
    await transaction.update('chat', chat.id, { entryId: id, usedCount: chat.messages.length });
  });
  return id;
}
