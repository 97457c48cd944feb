import { useAction, useDevice, useScreens, useVault, useVaultQuery } from '../../../hooks/index.js';
import { stopIfCancelled } from '../../../utils/errors.js';
import { useAi } from '../../ai/index.js';
import { INSTRUCTIONS, ownWordsOf, transcriptOf } from '../model/index.js';
import { addMessage, makeEntryFromChat } from '../services/index.js';

/** One conversation, stored message by message. */
export function useChat({ id, day }) {
  const { clock } = useDevice();
  const vault = useVault();
  const act = useAction();
  const screens = useScreens();
  const ai = useAi();
  const query = useVaultQuery(
    ['journalAi', 'chat', id],
    async (store) => (await store.get('chat', id)) ?? { id, day, messages: [] },
  );

  async function reply({ messages }) {
    const { ok, value } = await ai.run(({ ask }) => ask(INSTRUCTIONS.chatReply, transcriptOf(messages)));
    if (ok) await act(() => addMessage(vault, { id, day }, 'ai', value));
  }

  /** True once the message is stored. The reply follows in its own time. */
  async function send(text) {
    const { ok, value } = await act(() => addMessage(vault, { id, day }, 'user', text));
    if (ok && ai.isAvailable) reply(value.result);
    return ok;
  }

  async function makeEntry({ signal }) {
    const ownWords = ownWordsOf(query.data.messages);
    const canUseAi = ai.isAvailable && ai.left > 0;
    // Without the model's help, the person's own messages are the draft.
    const { value: [text] = [ownWords] } = canUseAi
      ? await ai.run(({ askEachOf }) => askEachOf(INSTRUCTIONS.chatEntry, [ownWords]))
      : {};
    stopIfCancelled(signal);
    const { ok, value: entryId } = await act(() => makeEntryFromChat(vault, query.data, text, clock.now()));
    if (ok) screens.replace('EntryEditor', { id: entryId });
  }

  return { query, ai, send, reply: () => reply(query.data), makeEntry };
}
